import { describe, expect, it } from 'vitest';
import { AccessLossesService } from '#platform/access-losses/access-losses.service';
import { createAccessGroup } from '../../support/access-group-factories';
import {
  createDoor,
  createMember,
  createResident,
  createTestCommunity,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const PHONE_PUBLIC_KEY = Buffer.alloc(32, 1).toString('base64');

async function createFixture() {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  const { door, controller } = await createOnlineDoor(community, {
    name: 'Garage',
    audience: 'managers',
  });
  const group = await createAccessGroup(community, [door], [resident], 'Parking');
  return {
    community,
    manager: community.manager,
    path: community.path,
    resident,
    door,
    controller,
    group,
  };
}

function removeMember({ manager, group, resident }) {
  return manager.delete(`${group.path}/members/${resident.membershipId}`).expect(204);
}

function removeDoor({ manager, group }) {
  return manager.patch(group.path, { doorIds: [] }).expect(200);
}

describe('a group’s door', () => {
  it('opens for a member, but not for their housemate', async () => {
    const { community, resident, door } = await createFixture();
    const housemate = await createResident(community, { unit: resident.unit });

    await tapDoor(resident, door).expect(200);
    await tapDoor(housemate, door).expect(403);
  });

  it('opens for residents and staff who were added in bulk', async () => {
    const { community, manager, resident, door, group } = await createFixture();
    const members = [
      resident,
      await createResident(community),
      await createMember(community, 'technician'),
    ];

    await manager.post(`${group.path}/members`, {
      membershipIds: members.map(({ membershipId }) => membershipId),
    });

    for (const member of members) await tapDoor(member, door).expect(200);
  });

  it('stays with a member who has it through a second group', async () => {
    const fixture = await createFixture();
    const { community, resident, door } = fixture;
    await createAccessGroup(community, [door], [resident]);

    await removeMember(fixture);

    await tapDoor(resident, door).expect(200);
  });
});

describe.each([
  ['leaving the group', removeMember],
  ['removing the door', removeDoor],
  ['deleting the group', ({ manager, group }) => manager.delete(group.path).expect(204)],
])('%s', (_title, removeAccess) => {
  it('takes the door off shared keys', async () => {
    const fixture = await createFixture();
    const key = await issueKey(fixture.resident, [fixture.door]);
    await unlockWithKey(key, fixture.door).expect(200);

    await removeAccess(fixture);

    await unlockWithKey(key, fixture.door).expect(403);
  });

  it('revokes the BLE credential', async () => {
    const fixture = await createFixture();
    await fixture.resident.post(`${fixture.path}/ble-credentials`, { publicKey: PHONE_PUBLIC_KEY });

    await removeAccess(fixture);

    const { data } = await fixture.controller.socket.emitWithAck('ble:sync', { digest: null });
    expect(data.configuration.revocations).not.toEqual([]);
  });
});

describe('after a restore', () => {
  it.each([
    [
      'a member',
      removeMember,
      ({ manager, group, resident }) =>
        manager.put(`${group.path}/members/${resident.membershipId}`).expect(204),
    ],
    [
      'a door',
      removeDoor,
      ({ manager, group, door }) => manager.patch(group.path, { doorIds: [door.id] }).expect(200),
    ],
  ])('the removal of %s is applied again', async (_title, removeAccess, restoreAccess) => {
    const fixture = await createFixture();
    await removeAccess(fixture);
    const [loss] = await api.runQuery(
      `select * from access_losses where payload ->> 'groupId' = $1`,
      [fixture.group.id],
    );
    await restoreAccess(fixture);

    await api.app.get(AccessLossesService).runHandler(loss);

    await tapDoor(fixture.resident, fixture.door).expect(403);
  });
});

describe('a group', () => {
  it('loses a member who moves out', async () => {
    const { community, manager, path, resident, door } = await createFixture();

    await moveOut(community, resident);

    expect((await manager.get(`${path}/access-groups`)).body.items).toMatchObject([
      { doorIds: [door.id], memberCount: 0 },
    ]);
  });

  it('can be renamed after its door is retired', async () => {
    const { manager, path, door, group } = await createFixture();
    await manager.delete(`${path}/doors/${door.id}`);

    const response = await manager.patch(group.path, { name: 'Bikes' });

    expect(response.body).toMatchObject({ name: 'Bikes', doorIds: [], memberCount: 1 });
  });

  it('cannot share a name with another', async () => {
    const { manager, path } = await createFixture();

    const response = await manager.post(`${path}/access-groups`, { name: ' PARKING', doorIds: [] });

    expect(response.body.code).toBe('duplicate_access_group');
  });

  it('takes no door of another community', async () => {
    const { manager, group } = await createFixture();
    const otherDoor = await createDoor(await createTestCommunity(api));

    expect((await manager.patch(group.path, { doorIds: [otherDoor.id] })).status).toBe(400);
  });

  it('takes no person of another community', async () => {
    const { manager, group } = await createFixture();
    const { membershipId } = await createResident(await createTestCommunity(api));

    expect((await manager.put(`${group.path}/members/${membershipId}`)).status).toBe(404);
  });
});

describe('the list of people', () => {
  async function listNames({ community, manager, path }, query) {
    await createResident(community, { displayName: 'Lucía Herrera' });
    const { items } = (await manager.get(`${path}/access-holders`).query(query)).body;
    return items.map(({ displayName }) => displayName);
  }

  it('is searched without accents', async () => {
    expect(await listNames(await createFixture(), { search: 'north lucia' })).toEqual([
      'Lucía Herrera',
    ]);
  });

  it('is filtered by group', async () => {
    const fixture = await createFixture();

    expect(await listNames(fixture, { groupId: fixture.group.id })).toEqual(['Ana Silva']);
  });

  it('counts the people of all pages', async () => {
    const { manager, path } = await createFixture();

    expect((await manager.get(`${path}/access-holders?limit=1`)).body.totalCount).toBe(2);
  });

  it('continues after a cursor', async () => {
    const fixture = await createFixture();
    const { nextCursor } = (await fixture.manager.get(`${fixture.path}/access-holders?limit=1`))
      .body;

    expect(await listNames(fixture, { cursor: nextCursor })).toEqual([
      'Lucía Herrera',
      'Morgan Reyes',
    ]);
  });
});

it('says which doors a person may open and why', async () => {
  const { community, manager, path, resident } = await createFixture();
  await createDoor(community, { name: 'North lobby', building: 'North' });
  await createDoor(community, { name: 'South lobby', building: 'South' });

  const response = await manager.get(`${path}/memberships/${resident.membershipId}/doors`);

  expect(response.body.items).toMatchObject([
    { name: 'Garage', isByAudience: false, groupNames: ['Parking'] },
    { name: 'North lobby', isByAudience: true, groupNames: [] },
  ]);
});
