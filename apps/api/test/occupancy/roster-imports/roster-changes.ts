import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { importRoster, previewRoster } from '../../support/roster-factories';

const TITLES = 'Building,Unit,Name,Email,Status,Move in,Move out';

/** On June 15, 2027, Ada Obi lives in Elm 1. */
export async function createOccupiedCommunity(api) {
  api.clock.setTime('2027-06-15T19:00:00Z');
  const community = await createTestCommunity(api);
  const unit = await createUnit(community, { building: 'Elm', label: '1' });
  return {
    community,
    unit,
    ada: await createResident(community, { unit, displayName: 'Ada Obi' }),
  };
}

export async function getPreview(community, rows, options) {
  return (await previewRoster(community, [TITLES, ...rows], options).expect(200)).body;
}

export async function listChanges(community, rows) {
  return (await getPreview(community, rows)).changes;
}

export function acceptChanges(community, rows, changes) {
  const acceptedChangeIds = changes.map(({ id }) => id);
  return importRoster(community, [TITLES, ...rows], { acceptedChangeIds });
}

export async function acceptAllChanges(community, rows) {
  await acceptChanges(community, rows, await listChanges(community, rows)).expect(201);
}

export const listMemberships = async (member) => (await member.get('/memberships')).body.items;
