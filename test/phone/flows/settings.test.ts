import {
  enterText,
  pressAlertButton,
  pressButton,
  toggleSwitch,
} from '@foyer/mobile/test/support/interactions';
import { relaunchApp, waitForTabs } from '@foyer/mobile/test/support/launch-app';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { renderPhone } from '../support/render-phone';

function waitForInviteCode(email) {
  return waitFor(async () => {
    const [message] = await backend.listMessages(email);
    return message.text.match(/invite code: (\S+)/)[1];
  });
}

describe('a partner moving in', () => {
  it('is requested by the resident, who sees the approval arrive', async () => {
    const { manager, path, createResident } = await backend.createCommunity();
    await renderPhone(backend, { user: await createResident(), path: '/settings' });
    await pressButton(/^Household/);
    await pressButton('Add someone');
    await enterText('Their name', 'Jo Park');
    await enterText('Their email', ' Jo@Example.com ');
    await pressButton('Send request');
    await screen.findByText('Waiting');
    const [request] = (await manager.get(`${path}/household-requests`)).body.items;

    await manager.post(`${path}/household-requests/${request.id}/decision`, { state: 'approved' });

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
  });

  it('is approved from the manager’s notification, and the partner joins the unit', async () => {
    const community = await backend.createCommunity();
    const resident = await community.createResident();
    const partner = await backend.createUser();
    const { adapters } = await renderPhone(backend, { user: community.manager });
    const { shownNotifications, simulateTap } = adapters.notifications;
    await waitFor(async () =>
      expect(
        await backend.runQuery('select 1 from push_tokens where user_id = $1', [
          community.manager.userId,
        ]),
      ).toHaveLength(1),
    );
    await resident.post(`${community.path}/household-requests`, {
      displayName: 'Jo Park',
      email: partner.email,
    });
    await waitFor(() => expect(shownNotifications).toHaveLength(1));

    await simulateTap(shownNotifications[0]);
    await pressButton('Approve and invite');

    await screen.findByText('Invited');
    const inviteCode = await waitForInviteCode(partner.email);
    expect((await partner.post('/memberships', { inviteCode })).body.unitId).toBe(resident.unit.id);
  });
});

it('signs out a lost phone from Settings', async () => {
  const resident = await (await backend.createCommunity()).createResident();
  const lostPhone = await backend.createUser({ email: resident.email });
  await renderPhone(backend, { user: resident, path: '/settings' });
  await pressButton(/^Signed-in devices/);

  await pressButton('Sign out Test phone');
  await pressAlertButton('Sign out');

  await screen.findByText('Test phone was signed out');
  expect((await lostPhone.get('/users/me')).status).toBe(401);
});

describe('Delete account', () => {
  async function confirmDeletion() {
    await pressButton('Delete my account');
    await pressAlertButton('Delete');
  }

  function findUsers({ email }) {
    return backend.runQuery('select id from users where email = $1', [email]);
  }

  it('works from Settings', async () => {
    const resident = await (await backend.createCommunity()).createResident();
    await renderPhone(backend, { user: resident, path: '/settings' });
    await pressButton('Delete account');

    await confirmDeletion();

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(await findUsers(resident)).toEqual([]);
  });

  it('works after a move-out, when Settings is gone', async () => {
    const community = await backend.createCommunity();
    const resident = await community.createResident();
    await renderPhone(backend, { user: resident });
    await community.manager.delete(`${community.path}/memberships/${resident.membershipId}`);

    await confirmDeletion();

    await screen.findByText('Your account was deleted');
    expect(await findUsers(resident)).toEqual([]);
  });

  it('tells the last manager what to do first', async () => {
    const { manager } = await backend.createCommunity();
    await renderPhone(backend, { user: manager, path: '/delete-account' });

    await confirmDeletion();

    expect(
      await screen.findByText('Maple Court needs at least one manager. Add another manager first.'),
    ).toBeOnTheScreen();
  });
});

describe('the Smart home tab', () => {
  async function createSmartHomeCommunity() {
    const community = await backend.createCommunity();
    const settings = { smartHomeEnabled: true, smartHomeUrl: 'https://home.example.com/' };
    await community.manager.patch(community.path, settings).expect(200);
    return community;
  }

  it('acceptance 11: a manager turns smartHomeEnabled off in Settings', async () => {
    const { manager, path } = await createSmartHomeCommunity();
    await renderPhone(backend, { user: manager, path: '/settings' });

    await pressButton('Smart home tab, On');
    await toggleSwitch('Show the tab');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Smart home tab, Off' });
    expect((await manager.get(path)).body.smartHomeEnabled).toBe(false);
  });

  it('acceptance 11: after a restart, a resident no longer sees the Smart home tab', async () => {
    const community = await createSmartHomeCommunity();
    const { adapters } = await renderPhone(backend, { user: await community.createResident() });
    await screen.findByRole('tab', { name: 'Smart home' });
    // Without the live update, the stored membership still has the flag on at the next launch.
    const { socket } = adapters.apiTransport.createSocketConnection.mock.results.at(-1).value;
    socket.off('memberships:update');

    await community.manager.patch(community.path, { smartHomeEnabled: false }).expect(200);
    await relaunchApp(adapters);

    await waitForTabs();
    await waitFor(() =>
      expect(screen.queryByRole('tab', { name: 'Smart home' })).not.toBeOnTheScreen(),
    );
  });
});
