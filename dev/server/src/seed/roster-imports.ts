import { randomUUID } from 'node:crypto';
import { ApiKeysService } from '@foyer/api/identity/api-keys/api-keys.service';
import {
  type CurrentResident,
  selectCurrentResidents,
} from '@foyer/api/occupancy/roster-imports/comparison/current-residents.repository';
import { RosterComparisonService } from '@foyer/api/occupancy/roster-imports/comparison/roster-comparison.service';
import { toRosterDate } from '@foyer/api/occupancy/roster-imports/comparison/roster-dates';
import { parseRoster } from '@foyer/api/occupancy/roster-imports/parsing/parse-roster';
import { RosterProposalsService } from '@foyer/api/occupancy/roster-imports/proposals/roster-proposals.service';
import { Database } from '@foyer/api/platform/database/database';
import type { SeedContext } from './seed-context';
import { getUnit } from './units';

const API_KEY = { name: 'Leasing system', role: 'manager' } as const;
const TITLES = 'Building,Unit,Name,Email,Status';
const CHANGED_LINE_BY_NAME: Record<string, string> = {
  'Aiko Mori': 'Birch,402,Aiko Mori,aiko@example.com,Current',
  'Chidi Okafor': 'Alder,101,Chidi Okafor,chidi.okafor@example.com,Current',
  'Harold Finch': 'Birch,304,Harold Finch,,Past',
  'Rosa Delgado': 'Alder,104,,,Vacant',
};

function createLine({ building, unitLabel, displayName }: CurrentResident): string {
  return CHANGED_LINE_BY_NAME[displayName] ?? `${building},${unitLabel},${displayName},,Current`;
}

/** Leaves an API key's proposals waiting. Parsing in this process avoids starting the worker. */
export async function seedRosterImports({
  app,
  clock,
  community,
  members,
  units,
}: SeedContext): Promise<void> {
  const { id: apiKeyId } = await app.get(ApiKeysService).createApiKey(members.manager, API_KEY);
  const residents = await selectCurrentResidents(app.get(Database), community.id, clock.getNow());
  const bytes = Buffer.from([TITLES, ...residents.map(createLine)].join('\n'));
  const today = toRosterDate(clock.getNow(), community.timezone);
  const roster = await parseRoster({ bytes, options: {}, today, defaultCountry: 'US' });
  const apiKey = { ...API_KEY, apiKeyId, communityId: community.id };

  await app.get(Database).runTransaction(async (transaction) => {
    const { changes } = await app
      .get(RosterComparisonService)
      .compareWithCommunity(transaction, community.id, roster, {});
    const resolvedChanges = changes.map((change) => ({
      ...change,
      targetUnitId:
        change.proposal.action.kind === 'transfer' ? getUnit(units, 'Birch 402').id : null,
    }));
    await app
      .get(RosterProposalsService)
      .saveProposals(transaction, apiKey, randomUUID(), resolvedChanges);
  });
}
