import * as z from 'zod';
import { idSchema } from './common';
import { findInterval } from './intervals';

export const RESTRICTION_CODES = ['locked_down', 'door_closed'] as const;
type RestrictionCode = (typeof RESTRICTION_CODES)[number];

/** In Unix milliseconds. It includes startMs and excludes endMs. */
const intervalsSchema = z.array(z.object({ startMs: z.number(), endMs: z.number() }));

/** A door's rules as its controller applies them offline, with no time zones or roles left. */
export const controllerRulesSchema = z.object({
  /** A hash of the other fields. It also changes as the API extends the intervals. */
  digest: z.string(),
  rulesVersion: z.int(),
  pulseDurationMs: z.int(),
  hasSensor: z.boolean(),
  /** In order of precedence. */
  restrictions: z.array(
    z.object({
      code: z.enum(RESTRICTION_CODES),
      intervals: intervalsSchema,
      exemptMembershipIds: z.array(idSchema),
    }),
  ),
  holdIntervals: intervalsSchema,
});
export type ControllerRules = z.infer<typeof controllerRulesSchema>;

export function findRestrictionCode(
  { restrictions }: ControllerRules,
  membershipId: string,
  nowMs: number,
): RestrictionCode | null {
  const restriction = restrictions.find(
    ({ intervals, exemptMembershipIds }) =>
      findInterval(intervals, nowMs) && !exemptMembershipIds.includes(membershipId),
  );
  return restriction?.code ?? null;
}
