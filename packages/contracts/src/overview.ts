import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { pinAlertSchema } from './pin-alerts';
import { unitSchema } from './units';

export const OVERVIEW_DAY_COUNT = 14;

const dailyEntriesSchema = z.object({
  date: z.string().describe('yyyy-MM-dd in the community’s time zone.'),
  entryCount: z.int().describe('Unlocks whose relay pulse the controller confirmed.'),
});
export type DailyEntries = z.infer<typeof dailyEntriesSchema>;

const moveSchema = z.object({
  id: idSchema.describe('The membership, or the listed resident who has not joined.'),
  kind: z.enum(['move_in', 'move_out']),
  displayName: z.string(),
  hasJoined: z.boolean(),
  unit: unitSchema.pick({ id: true, building: true, label: true }),
  at: instantSchema,
});
export type Move = z.infer<typeof moveSchema>;

/** What the office should look at. Devices and roster proposals have routes of their own. */
export const attentionSchema = z
  .object({
    pendingRequestCount: z.int().describe('Household requests that await a decision.'),
    unassignedTicketCount: z.int(),
    pinAlerts: z.array(pinAlertSchema).describe('Those whose photos nobody has recalled.'),
    moves: z.array(moveSchema).describe('Today’s, earliest first.'),
    endingPasses: z.array(
      z.object({ id: idSchema, holderName: z.string(), endsAt: instantSchema }),
    ),
  })
  .meta({ id: 'Attention' });
export type Attention = z.infer<typeof attentionSchema>;

export const overviewSchema = z
  .object({
    unitCount: z.int(),
    joinedUnitCount: z.int().describe('Units with at least one current member.'),
    openTicketCount: z.int(),
    hasResidentInvite: z.boolean(),
    hasEntrance: z.boolean(),
    dailyEntries: z.array(dailyEntriesSchema).describe('Oldest first, ending with today.'),
  })
  .meta({ id: 'Overview' });
export type Overview = z.infer<typeof overviewSchema>;
