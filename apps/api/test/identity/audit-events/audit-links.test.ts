import { expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
await moveOut(community, await createResident(community));
await moveOut(community, await createResident(community));
await community.manager.post(`${community.path}/units`, { label: '9A', building: 'North' });
await community.manager.patch(community.path, { name: 'Oak Court' });

async function getPage(query) {
  return (await community.manager.get(`${community.path}/audit-events`).query(query)).body;
}

it('counts the matching events on all pages', async () => {
  expect((await getPage({ action: 'member.moved_out', limit: 1 })).totalCount).toBe(2);
});

it('names the actor’s membership', async () => {
  expect((await getPage({})).items[0].actorMembershipId).toBe(community.manager.membershipId);
});

it.each([
  ['member.moved_out', 'member'],
  ['unit.created', 'unit'],
  ['settings.changed', null],
])('gives the subject of %s the kind %s', async (action, expectedKind) => {
  expect((await getPage({ action })).items[0].subjectKind).toBe(expectedKind);
});
