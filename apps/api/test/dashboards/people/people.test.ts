import { describe, expect, it } from 'vitest';
import {
  createMember,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const concierge = await createMember(community, 'concierge', { displayName: 'Casey Ford' });
const ana = await createResident(community);
const formerResident = await createResident(community, {
  displayName: 'Lucía Díaz',
  unit: await createUnit(community, { label: '4B' }),
});
await moveOut(community, formerResident);

function listPeople(query, caller = community.manager) {
  return caller.get(`${community.path}/people`).query(query).expect(200);
}

async function listNames(query, caller) {
  return (await listPeople(query, caller)).body.items.map((person) => person.displayName);
}

function getPerson({ membershipId }, caller = community.manager) {
  return caller.get(`${community.path}/people/${membershipId}`);
}

describe('the list', () => {
  it.each([
    [{}, ['Ana Silva', 'Casey Ford', 'Lucía Díaz', 'Morgan Reyes']],
    [{ scope: 'current' }, ['Ana Silva', 'Casey Ford', 'Morgan Reyes']],
    [{ scope: 'former' }, ['Lucía Díaz']],
    [{ search: 'diaz 4b' }, ['Lucía Díaz']],
  ])('for %j is %j', async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('counts the people on all pages', async () => {
    expect((await listPeople({ limit: 1 })).body.totalCount).toBe(4);
  });

  it('continues after the cursor', async () => {
    const { nextCursor } = (await listPeople({ limit: 3 })).body;

    expect(await listNames({ cursor: nextCursor })).toEqual(['Morgan Reyes']);
  });

  it('does not find a former resident by their email address', async () => {
    expect(await listNames({ search: formerResident.email })).toEqual([]);
  });

  it('shows a concierge no staff', async () => {
    expect(await listNames({}, concierge)).toEqual(['Ana Silva', 'Lucía Díaz']);
  });
});

describe('a person', () => {
  it('has their contact details and groups', async () => {
    const groupsPath = `${community.path}/access-groups`;
    const { body: group } = await community.manager.post(groupsPath, { name: 'Gym', doorIds: [] });
    await community.manager.put(`${groupsPath}/${group.id}/members/${ana.membershipId}`);

    expect((await getPerson(ana)).body).toMatchObject({
      email: ana.email,
      endedAt: null,
      groupNames: ['Gym'],
    });
  });

  it('who moved out has their unit and move-out, but no contact details', async () => {
    expect((await getPerson(formerResident)).body).toMatchObject({
      unit: { label: '4B' },
      endedAt: expect.any(String),
      email: null,
    });
  });

  it('who moved in again links to their earlier membership', async () => {
    const otherCommunity = await createTestCommunity(api);
    const resident = await createResident(otherCommunity);
    await moveOut(otherCommunity, resident);
    const { membershipId } = await createResident(otherCommunity, { email: resident.email });

    const { body } = await otherCommunity.manager.get(
      `${otherCommunity.path}/people/${membershipId}`,
    );

    expect(body.otherMemberships).toMatchObject([{ id: resident.membershipId }]);
  });

  it('of another community is not found', async () => {
    const stranger = await createResident(await createTestCommunity(api));

    expect((await getPerson(stranger)).status).toBe(404);
  });

  it('on the staff is not found by a concierge', async () => {
    expect((await getPerson(community.manager, concierge)).status).toBe(404);
  });
});
