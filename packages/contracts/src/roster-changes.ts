import * as z from 'zod';

/** As many ids as fit in an upload's `options` field. */
export const MAX_ACCEPTED_CHANGES = 2500;
export const CHANGE_ID_LENGTH = 8;
export const OUTDATED_CHANGES_CODE = 'changes_outdated';

export const changeIdsSchema = z.array(z.string().regex(/^[\w-]{1,64}$/)).max(MAX_ACCEPTED_CHANGES);

const rosterChangeSchema = z
  .object({
    id: z.string().describe('The same for as long as the file and the person’s record are.'),
    kind: z.enum(['move_out', 'transfer', 'contact_change']),
    displayName: z.string(),
    building: z.string(),
    unitLabel: z.string().describe('The person’s unit in Foyer.'),
    basis: z.enum([
      'marked_past',
      'move_out_date',
      'absent',
      'absent_from_household',
      'staff_member',
      'listed_elsewhere',
      'new_details',
    ]),
    evidence: z.string().describe('What the file says, as a sentence.'),
    effect: z.string().describe('What accepting the change does, as a sentence.'),
    isPreselected: z.boolean().describe('Whether the portal ticks it. Never for an absence.'),
  })
  .meta({ id: 'RosterChange' });
export type RosterChange = z.infer<typeof rosterChangeSchema>;

export const rosterChangeListSchema = z.object({
  changes: z.array(rosterChangeSchema),
  removalWarning: z.string().nullable().describe('Set when a large share would be moved out.'),
});
export type RosterChangeList = z.infer<typeof rosterChangeListSchema>;

export const rosterDecisionSchema = z.object({
  acceptedChangeIds: changeIdsSchema.optional(),
  dismissedChangeIds: changeIdsSchema.optional(),
});
export type RosterDecision = z.infer<typeof rosterDecisionSchema>;
