import { DOOR_CONTROLLER_NAMESPACE } from '@foyer/contracts/door-controllers';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { ProvisioningService } from '#identity/provisioning/provisioning.service';
import { AccessLossesService } from '#platform/access-losses/access-losses.service';
import { RestoreRecoveryService } from '#platform/access-losses/restore-recovery.service';
import { FileStorage } from '#platform/adapters/file-storage';
import { createBackup } from '../../support/backups';
import { findTablesContaining } from '../../support/database-search';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk } from '../../support/test-kiosks';
import { connectSocket } from '../../support/test-sockets';

const api = await setUpTestApi();
const storage = api.app.get(FileStorage);
const reapplyLosses = () => api.app.get(RestoreRecoveryService).reapplyLosses();

afterEach(() => {
  expect(api.logLines.filter((line) => line.includes('was not reapplied'))).toEqual([]);
});

async function createFixture() {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  const resident = await createResident(community);
  const southUnit = await createUnit(community, { building: 'South' });
  const { door, controller } = await createOnlineDoor(community, { building: 'North' });
  return {
    community,
    manager,
    resident,
    southUnit,
    door,
    controller,
    doorPath: `${path}/doors/${door.id}`,
    updateMember: ({ membershipId }, changes) =>
      manager.patch(`${path}/memberships/${membershipId}`, changes),
  };
}

describe('after a restore, a resident cannot tap the door', () => {
  it.each([
    ['a move-out', 404, ({ community, resident }) => moveOut(community, resident)],
    ['a sign-out', 401, ({ resident }) => resident.delete('/auth/sessions/current')],
    [
      'a transfer',
      403,
      ({ updateMember, resident, southUnit }) => updateMember(resident, { unitId: southUnit.id }),
    ],
    [
      'a transfer to a unit that the backup lacks',
      404,
      async ({ community, updateMember, resident }) =>
        updateMember(resident, { unitId: (await createUnit(community)).id }),
    ],
    [
      'a narrowed audience',
      403,
      ({ manager, doorPath }) => manager.patch(doorPath, { building: 'South' }),
    ],
    [
      'a lockdown',
      403,
      ({ manager, doorPath }) => manager.put(`${doorPath}/mode`, { mode: 'locked_down' }),
    ],
    ['the door’s retirement', 404, ({ manager, doorPath }) => manager.delete(doorPath)],
  ])('if %s followed the backup', async (_title, expectedStatus, removeAccess) => {
    const fixture = await createFixture();
    const backup = await createBackup(api);
    await removeAccess(fixture);

    await backup.restoreAndRecover();

    expect((await tapDoor(fixture.resident, fixture.door)).status).toBe(expectedStatus);
  });

  it('after a move-out date that was set since the backup', async () => {
    const { resident, door, updateMember } = await createFixture();
    const backup = await createBackup(api);
    await updateMember(resident, { endsAt: new Date(Date.now() + 3_600_000) });

    await backup.restoreAndRecover();

    api.clock.advanceBy({ hours: 2 });
    expect((await tapDoor(resident, door)).status).toBe(404);
  });
});

describe('a restore', () => {
  it.each([
    ['revoked', ({ resident }, key) => resident.post(`${key.path}/revoke`)],
    ['used', ({ door }, key) => unlockWithKey(key, door)],
  ])('leaves a key %s', async (expectedState, endKey) => {
    const fixture = await createFixture();
    const key = await issueKey(fixture.resident, [fixture.door], { singleUse: true });
    const backup = await createBackup(api);
    await endKey(fixture, key);

    await backup.restoreAndRecover();

    expect((await fixture.resident.get(key.path)).body.state).toBe(expectedState);
  });

  it('leaves a controller unpaired', async () => {
    const { manager, controller, doorPath } = await createFixture();
    const backup = await createBackup(api);
    await manager.delete(`${doorPath}/controller`).expect(204);

    await backup.restoreAndRecover();

    await expect(
      connectSocket({ origin: api.url, token: controller.token }, DOOR_CONTROLLER_NAMESPACE),
    ).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  });

  it.each([
    ['unpaired', '/device', [{ isPaired: false }]],
    ['retired', '', []],
  ])('leaves a kiosk %s', async (_title, pathSuffix, expectedKiosks) => {
    const { community, manager, door } = await createFixture();
    const kiosk = await createPairedKiosk(manager, door);
    const backup = await createBackup(api);
    await manager.delete(`${community.path}/kiosks/${kiosk.id}${pathSuffix}`).expect(204);

    await backup.restoreAndRecover();

    expect((await manager.get(`${community.path}/kiosks`)).body.items).toMatchObject(
      expectedKiosks,
    );
  });

  it('erases a deleted account again', async () => {
    const { resident } = await createFixture();
    const backup = await createBackup(api);
    await resident.delete('/users/me').expect(204);

    await backup.restoreAndRecover();

    expect(await findTablesContaining(api, [resident.email])).toEqual([]);
  });

  it.each([[['resident']], [['resident', 'manager']]])(
    'ends with the last of the roles %j',
    async (roles) => {
      const { community, southUnit, updateMember } = await createFixture();
      const member = await createManager(community, { unit: southUnit });
      const backup = await createBackup(api);
      for (const role of roles) await updateMember(member, { role });

      await backup.restoreAndRecover();

      expect((await member.get('/memberships')).body.items).toMatchObject([{ role: roles.at(-1) }]);
    },
  );

  it('removes the backup’s only manager, whom the operator can replace', async () => {
    const { community, manager } = await createFixture();
    const backup = await createBackup(api);
    const { email } = await createManager(community);
    await moveOut(community, manager);
    await backup.restoreAndRecover();

    await api.app.get(ProvisioningService).addManager(community.id, email);

    const successor = await createUser(api, { email });
    const responses = await Promise.all(
      [manager, successor].map((user) => user.get(community.path)),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 200]);
  });

  it('leaves everyone else’s access alone', async () => {
    const { community, resident, door } = await createFixture();
    const backup = await createBackup(api);
    await (await createResident(community)).delete('/users/me').expect(204);

    await backup.restoreAndRecover();

    expect((await tapDoor(resident, door)).status).toBe(200);
  });

  it('reapplies a loss only once', async () => {
    const { manager, resident, door, doorPath } = await createFixture();
    const backup = await createBackup(api);
    await manager.patch(doorPath, { audience: 'managers' });
    await backup.restoreAndRecover();
    await manager.patch(doorPath, { audience: 'all_residents' });

    await reapplyLosses();

    expect((await tapDoor(resident, door)).status).toBe(200);
  });
});

describe('a move-out is still reapplied', () => {
  it('if storage was down when it happened', async () => {
    const { community, resident, door } = await createFixture();
    const backup = await createBackup(api);
    const writeFile = vi.spyOn(storage, 'writeFile').mockRejectedValue(new Error('EIO'));
    await moveOut(community, resident);
    await api.app.get(AccessLossesService).copyLosses();
    writeFile.mockRestore();

    await backup.restoreAndRecover();

    expect((await tapDoor(resident, door)).status).toBe(404);
  });

  it('if storage was down at the first start after the restore', async () => {
    const { community, resident, door } = await createFixture();
    const backup = await createBackup(api);
    await moveOut(community, resident);
    vi.spyOn(storage, 'listKeys').mockRejectedValueOnce(new Error('EIO'));
    await backup.restoreAndRecover();

    await reapplyLosses();

    expect((await tapDoor(resident, door)).status).toBe(404);
  });

  it('if another file is damaged', async () => {
    const { community, resident, door } = await createFixture();
    const backup = await createBackup(api);
    await storage.writeFile('access-losses/9999', Buffer.from('damaged'));
    await moveOut(community, resident);

    await backup.restoreAndRecover();

    expect((await tapDoor(resident, door)).status).toBe(404);
  });
});
