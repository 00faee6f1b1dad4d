import { describe, expect, it } from 'vitest';
import { addAuthenticator, requireAuthenticator } from '../../support/authenticator-factories';
import { issueBleCredential } from '../../support/ble-credentials';
import { createManager, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();

describe('a community’s requirement', () => {
  it('cannot be turned on by a manager who has no authenticator', async () => {
    const { manager, path } = await createTestCommunity(api);

    const response = await manager.patch(path, { requiresAuthenticator: true });

    expect(response.body.code).toBe('own_authenticator_required');
  });

  it('keeps staff from removing their authenticator', async () => {
    const community = await createTestCommunity(api);
    const { recoveryCodes } = await requireAuthenticator(community);

    const response = await community.manager.post('/users/me/authenticator/remove', {
      authenticatorCode: recoveryCodes[0],
    });

    expect(response.body.code).toBe('authenticator_in_use');
  });

  it('suspends the role of staff who have none', async () => {
    const community = await createTestCommunity(api);
    const colleague = await createManager(community);

    await requireAuthenticator(community);

    expect((await colleague.get(`${community.path}/managers`)).body.code).toBe(
      'authenticator_required',
    );
  });

  it('restores the role of staff who add one', async () => {
    const community = await createTestCommunity(api);
    const colleague = await createManager(community);
    await requireAuthenticator(community);

    await addAuthenticator(colleague);

    expect((await colleague.get(`${community.path}/managers`)).status).toBe(200);
  });

  it('revokes the Bluetooth credentials of staff who have none', async () => {
    const community = await createTestCommunity(api);
    const colleague = await createManager(community);
    const credential = await issueBleCredential(
      colleague,
      community,
      await createOnlineDoor(community),
    );

    await requireAuthenticator(community);

    expect(await credential.isRevoked()).toBe(true);
  });

  it('sends no staff notification to staff who have none', async () => {
    const community = await createTestCommunity(api);
    await createManager(community);
    await requireAuthenticator(community);

    const ticket = await createTicket(community, await createResident(community));

    expect(
      await api.runQuery('select membership_id from notifications where subject_id = $1', [
        ticket.id,
      ]),
    ).toEqual([{ membership_id: community.manager.membershipId }]);
  });
});
