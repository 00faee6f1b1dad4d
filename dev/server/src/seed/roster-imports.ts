import { ApiKeysService } from '@foyer/api/identity/api-keys/api-keys.service';
import {
  type CurrentResident,
  selectCurrentResidents,
} from '@foyer/api/occupancy/roster-imports/comparison/current-residents.repository';
import { RosterImportsService } from '@foyer/api/occupancy/roster-imports/roster-imports.service';
import { Database } from '@foyer/api/platform/database/database';
import type { SeedContext } from './seed-context';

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

/** Sends a roster with an API key, so that proposals wait for the manager. */
export async function seedRosterImports({
  app,
  clock,
  community,
  members,
}: SeedContext): Promise<void> {
  const { id: apiKeyId } = await app.get(ApiKeysService).createApiKey(members.manager, API_KEY);
  const residents = await selectCurrentResidents(app.get(Database), community.id, clock.getNow());
  const bytes = Buffer.from([TITLES, ...residents.map(createLine)].join('\n'));
  await app
    .get(RosterImportsService)
    .importRoster({ ...API_KEY, apiKeyId, communityId: community.id }, { bytes, options: {} });
}
