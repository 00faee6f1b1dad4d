import { expect, it } from 'vitest';
import { createBackup } from '../../support/backups';
import { createTestCommunity, createUnit } from '../../support/factories';
import {
  addResident,
  emailResident,
  joinWithCode,
  moveOut,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

const createStaffInvite = async () =>
  (await manager.post(`${path}/invites`, { role: 'manager' }).expect(201)).body;

it.each([
  ['revoked', 400, ({ id }) => manager.delete(`${path}/invites/${id}`)],
  [
    'used by a person who has left',
    400,
    async ({ inviteCode }) =>
      moveOut(community, { membershipId: (await joinWithCode(api, inviteCode)).body.id }),
  ],
  ['left alone', 201, () => undefined],
])(
  'a code that was %s since the backup gives status %i after a restore',
  async (_title, expectedStatus, changeInvite) => {
    const invite = await createStaffInvite();
    const backup = await createBackup(api);
    await changeInvite(invite);

    await backup.restoreAndRecover();

    expect((await joinWithCode(api, invite.inviteCode)).status).toBe(expectedStatus);
  },
);

it.each([
  ['a new invite', (resident) => emailResident(community, resident)],
  ['the unit’s deletion', (_resident, unit) => manager.delete(`${path}/units/${unit.id}`)],
  ['the person’s removal', (resident) => manager.delete(resident.path)],
])('an email invite that %s has ended stays invalid after a restore', async (_title, endInvite) => {
  const unit = await createUnit(community);
  const resident = await addResident(community, unit);
  const inviteCode = await emailResident(community, resident);
  const backup = await createBackup(api);
  await endInvite(resident, unit);

  await backup.restoreAndRecover();

  expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
});
