import { screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { createManagerMembership, createMembership, createUser } from '../support/factories';
import { createErrorReply } from '../support/fake-api';
import { enterText, pressAlertButton, pressButton, toggleSwitch } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { MEMBERSHIP_ROUTE, renderHome } from '../support/render-home';

describe('adding a phone number', () => {
  const CONFIRM_ROUTE = 'POST /users/me/contact-changes/change-1/confirm';

  async function requestCodes(confirmReply) {
    const app = await renderApp({
      path: '/settings',
      replies: {
        'POST /users/me/contact-changes': {
          id: 'change-1',
          identifier: '+14155550134',
          approvingIdentifier: 'ana@example.com',
        },
        [CONFIRM_ROUTE]: confirmReply,
      },
    });
    await pressButton(/^Phone number/);
    await enterText('New mobile number', '415 555 0134');
    await pressButton('Send codes');
    return app;
  }

  async function enterCodes() {
    await enterText('Code sent to +14155550134', '111111');
    await enterText('Code sent to ana@example.com', '222222');
    await pressButton('Confirm');
  }

  it('shows the number in Settings after both codes', async () => {
    const changedUser = createUser({ phone: '+14155550134' });
    const { api } = await requestCodes(changedUser);
    api.setReply('GET /users/me', changedUser);

    await enterCodes();

    expect(await screen.findByText('+14155550134')).toBeOnTheScreen();
    expect(Alert.alert).not.toHaveBeenCalled();
  });

  it('keeps the right code when the other is wrong', async () => {
    const fieldErrors = { approvalCode: 'That code is wrong.' };
    await requestCodes(
      createErrorReply(400, { code: 'invalid_code', reason: 'Wrong', fieldErrors }),
    );

    await enterCodes();

    expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Code sent to +14155550134')).toHaveDisplayValue('111111');
  });

  it('returns to the typed number, to correct it', async () => {
    await requestCodes(createUser());

    await pressButton('Use a different number');

    expect(await screen.findByLabelText('New mobile number')).toHaveDisplayValue('415 555 0134');
  });
});

describe('profile', () => {
  it('refreshes the profile when Settings opens from Home', async () => {
    const { api } = await renderApp();
    api.setReply('GET /users/me', createUser({ displayName: 'Ana Ortiz' }));

    await pressButton('Settings');

    expect(await screen.findByText('Ana Ortiz')).toBeOnTheScreen();
  });

  it('saves a new name and returns to Settings without a prompt', async () => {
    await renderApp({
      path: '/settings',
      replies: { 'PATCH /users/me': ({ body }) => createUser(body) },
    });
    await pressButton(/^Edit profile/);

    await enterText('Full name', 'Ana Ortiz');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Edit profile, Ana Ortiz' }),
    ).toBeOnTheScreen();
    expect(Alert.alert).not.toHaveBeenCalled();
  });

  it('keeps the typed name when saving is blocked offline', async () => {
    const { socket } = await renderApp({ path: '/edit-profile' });
    await socket.simulateDisconnect();

    await enterText('Full name', 'Ana Ortiz');
    await pressButton('Save');

    expect(await screen.findByText('You’re offline. Reconnect and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ortiz');
  });

  it('saves on a second attempt after a failure', async () => {
    const errorReply = createErrorReply(500, {
      code: 'internal_error',
      reason: 'That didn’t work',
    });
    const { api } = await renderApp({
      path: '/edit-profile',
      replies: { 'PATCH /users/me': errorReply },
    });
    await enterText('Full name', 'Noor Haddad');
    await pressButton('Save');
    await screen.findByText('That didn’t work');
    api.setReply('PATCH /users/me', ({ body }) => createUser(body));

    await pressButton('Save');

    expect(await screen.findByText('Hi, Noor')).toBeOnTheScreen();
  });

  it('keeps a changed form open when the user declines to discard it', async () => {
    await renderApp({ path: '/edit-profile' });
    await enterText('Full name', 'Ana Ortiz');

    await pressButton('Close');
    await pressAlertButton('Keep editing');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ortiz');
  });

  it('closes a changed form when the user discards it', async () => {
    await renderApp({ path: '/edit-profile' });
    await enterText('Full name', 'Noor Haddad');

    await pressButton('Close');
    await pressAlertButton('Discard');

    expect(await screen.findByText('Hi, Ana')).toBeOnTheScreen();
  });
});

it('lists the resident’s name at the kiosk from Settings', async () => {
  const route = 'PATCH /communities/{communityId}/membership';
  const membership = createMembership();
  const { api } = await renderApp({
    path: '/settings',
    memberships: [membership],
    replies: { [route]: membership },
  });

  await toggleSwitch('Show my name');

  expect((await api.waitForRequest(route)).body).toEqual({ listedInDirectory: true });
});

describe('the settings for calls', () => {
  const SETTINGS_PATH = '/communities/{communityId}/ring-settings';

  it('say how the resident is reached', async () => {
    await renderApp({ path: '/settings' });

    expect(await screen.findByText(/When it can’t ring, you get a link/)).toBeOnTheScreen();
    expect(screen.getByText('By text to +15105550101')).toBeOnTheScreen();
  });

  it('warn a resident whom nothing rings', async () => {
    const channels = [{ channel: 'app', isEnabled: false, destination: 'Test phone' }];

    await renderApp({ path: '/settings', replies: { [`GET ${SETTINGS_PATH}`]: { channels } } });

    expect(await screen.findByText(/^Visitors can’t reach you/)).toBeOnTheScreen();
  });

  it('switch a channel off', async () => {
    const route = `PATCH ${SETTINGS_PATH}`;
    const { api } = await renderApp({ path: '/settings', replies: { [route]: { channels: [] } } });

    await toggleSwitch('Send me a link');

    expect((await api.waitForRequest(route)).body).toEqual({ channel: 'link', isEnabled: false });
  });

  it('name the channel on which a test call failed', async () => {
    await renderApp({
      path: '/settings',
      replies: { 'POST /communities/{communityId}/test-calls': { rungChannels: ['app'] } },
    });

    await pressButton(/Place a test call/);

    expect(await screen.findByText('The link couldn’t be sent')).toBeOnTheScreen();
  });
});

describe('Do Not Disturb', () => {
  it('saves the switch', async () => {
    const membership = createMembership();
    const { api } = await renderHome({
      memberships: [membership],
      replies: { [MEMBERSHIP_ROUTE]: { ...membership, dnd: true } },
    });

    await toggleSwitch('Do Not Disturb');

    expect((await api.waitForRequest(MEMBERSHIP_ROUTE)).body).toEqual({ dnd: true });
    expect(await screen.findByText('Kiosk calls won’t ring')).toBeOnTheScreen();
  });

  it('shows the reason and reverts the switch when saving fails', async () => {
    const errorReply = createErrorReply(500, {
      code: 'internal_error',
      reason: 'That didn’t work',
    });
    await renderHome({ replies: { [MEMBERSHIP_ROUTE]: errorReply } });

    await toggleSwitch('Do Not Disturb');

    expect(await screen.findByText('That didn’t work')).toBeOnTheScreen();
    expect(await screen.findByText('Kiosk calls will ring')).toBeOnTheScreen();
  });

  it('is hidden from a manager without a unit', async () => {
    await renderHome({ memberships: [createManagerMembership()] });

    expect(screen.queryByText('Do Not Disturb')).toBeNull();
  });
});
