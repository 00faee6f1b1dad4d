import { describe, expect, it } from 'vitest';
import { createAccessGroup } from '../../support/access-group-factories';
import { createBackup } from '../../support/backups';
import { createResident, createUser } from '../../support/factories';
import { getFutureInstant, updateMember } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import {
  ACCESS_LOSSES,
  createBleFixture,
  isRevoked,
  issueClaims,
  transferResident,
  updateDoor,
} from './ble-fixture';

const api = await setUpTestApi();

describe('after a restore from a backup', () => {
  function scheduleMoveOut({ community, resident }) {
    return updateMember(community, resident, { endsAt: getFutureInstant(api, 60) }).expect(204);
  }

  async function issueUnrecordedClaims(fixture) {
    const claims = await issueClaims(fixture);
    await api.runQuery('delete from ble_grants where id = $1', [claims.grantId]);
    return claims;
  }

  it.each([
    ...ACCESS_LOSSES,
    ['a transfer', (fixture) => transferResident(fixture, 'South')],
    ['a move-out that is scheduled within a day', scheduleMoveOut],
  ])('%s revokes a grant that the backup lacks', async (_name, applyChange) => {
    const fixture = await createBleFixture(api);
    const claims = await issueUnrecordedClaims(fixture);

    await applyChange(fixture);

    expect(await isRevoked(fixture, claims)).toBe(true);
  });

  it('a removal from a group revokes a grant that the backup lacks', async () => {
    const fixture = await createBleFixture(api);
    const { community, manager, door, resident } = fixture;
    const group = await createAccessGroup(community, [door], [resident]);
    await updateDoor(fixture, { audience: 'managers' });
    const claims = await issueUnrecordedClaims(fixture);

    await manager.delete(`${group.path}/members/${resident.membershipId}`).expect(204);

    expect(await isRevoked(fixture, claims)).toBe(true);
  });

  it.each(ACCESS_LOSSES)(
    '%s still binds a member whom the backup lacks',
    async (_name, applyChange) => {
      const fixture = await createBleFixture(api);
      const backup = await createBackup(api);
      fixture.resident = await createResident(fixture.community);
      fixture.otherDevice = await createUser(api, fixture.resident);
      const claims = await issueClaims(fixture);
      await applyChange(fixture);

      await backup.restoreAndRecover();

      expect(await isRevoked(fixture, claims)).toBe(true);
    },
  );

  it('a revocation covers the refreshes that the backup lacks', async () => {
    const fixture = await createBleFixture(api);
    const backup = await issueClaims(fixture);
    api.clock.advanceBy({ hours: 30 });
    const claims = await issueClaims(fixture);
    await api.runQuery('update ble_grants set serial_number = $2, expires_at = $3 where id = $1', [
      backup.grantId,
      backup.serialNumber,
      new Date(backup.expiresAtMs),
    ]);

    await updateDoor(fixture, { audience: 'managers' });

    expect(await isRevoked(fixture, claims)).toBe(true);
  });
});
