import * as z from 'zod';

export const OVERVIEW_DAY_COUNT = 14;

const dailyEntriesSchema = z.object({
  date: z.string().describe('yyyy-MM-dd in the community’s time zone.'),
  entryCount: z.int().describe('Unlocks whose relay pulse the controller confirmed.'),
});
export type DailyEntries = z.infer<typeof dailyEntriesSchema>;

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
