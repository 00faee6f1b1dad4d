import { idSchema } from '@foyer/contracts/common';
import * as z from 'zod';
import type { AccessLossKind } from '#platform/access-losses/access-losses.service';

// A hold takes no access away. It is carried over a restore because retention would erase its records.

const holdReferenceSchema = z.object({ id: idSchema, communityId: idSchema });

/** Omits `reason`, which can name a person. */
export const savedHoldSchema = holdReferenceSchema.extend({
  doorId: idSchema,
  rangeStart: z.coerce.date(),
  rangeEnd: z.coerce.date(),
  endsAt: z.coerce.date(),
  createdAt: z.coerce.date(),
});
export type SavedHold = z.infer<typeof savedHoldSchema>;

export const HOLD_SAVED: AccessLossKind<SavedHold> = {
  name: 'incident_hold_saved',
  payloadSchema: savedHoldSchema,
};

export const HOLD_ENDED: AccessLossKind<z.infer<typeof holdReferenceSchema>> = {
  name: 'incident_hold_ended',
  payloadSchema: holdReferenceSchema,
};
