import { screen } from '@testing-library/react-native';
import {
  createCommunity,
  createManagerMembership,
  createMembership,
  createUser,
} from '../support/factories';
import { createPage } from '../support/fake-api';
import { enterText, fireViewEvent, pressButton, toggleSwitch } from '../support/interactions';
import { openRoute, relaunchApp, waitForTabs } from '../support/launch-app';
import { renderApp } from '../support/render-app';

const SMART_HOME_URL = 'https://home.example.com/alder';
const UPDATE_ROUTE = 'PATCH /communities/{communityId}';

function createMemberships(settings = {}) {
  const defaults = { smartHomeEnabled: true, smartHomeUrl: SMART_HOME_URL };
  return [createMembership({ community: createCommunity({ ...defaults, ...settings }) })];
}

function openSmartHome(settings?) {
  return renderApp({ path: '/smart-home', memberships: createMemberships(settings) });
}

describe('the Smart home tab', () => {
  it('opens exactly the community’s address', async () => {
    await openSmartHome();

    expect(await screen.findByTestId('web-view')).toHaveProp('url', SMART_HOME_URL);
  });

  it('cannot be reached by a link while it is off', async () => {
    await openSmartHome({ smartHomeEnabled: false });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  it('closes when a manager turns it off', async () => {
    const { api, socket } = await openSmartHome();
    api.setReply('GET /memberships', createPage(createMemberships({ smartHomeEnabled: false })));

    await socket.simulateEvent('memberships:update');

    await screen.findByRole('tab', { name: 'Home', selected: true });
    expect(screen.queryByTestId('web-view', { includeHiddenElements: true })).toBeNull();
  });

  it('shows a placeholder until the page has loaded', async () => {
    await openSmartHome();
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();

    await fireViewEvent('web-view', 'load');

    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  it('loads the page again on Retry', async () => {
    await openSmartHome();
    await fireViewEvent('web-view', 'error');
    await screen.findByText('The controls didn’t load');

    await pressButton('Retry');

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  it('goes back in the page’s history', async () => {
    await openSmartHome();
    await fireViewEvent('web-view', 'navigate', { url: SMART_HOME_URL, canGoBack: true });

    await pressButton('Previous page');

    expect(screen.getByTestId('web-view').props.goBack).toHaveBeenCalledTimes(1);
  });

  it('stays open when the page reports an iframe with a malformed address', async () => {
    await openSmartHome();

    await fireViewEvent('web-view', 'frameLoad', 'https://[');

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  it('explains a missing address', async () => {
    await openSmartHome({ smartHomeUrl: null });

    expect(await screen.findByText('Not connected yet')).toBeOnTheScreen();
  });
});

describe('the page’s storage', () => {
  async function visitSignInPage() {
    const app = await openSmartHome();
    await fireViewEvent('web-view', 'navigate', { url: 'https://login.example.com/form' });
    app.adapters.WebStorageEraser.erasedOrigins = [];
    return app;
  }

  async function reopenSmartHome() {
    await waitForTabs();
    await openRoute('/smart-home');
    await screen.findByTestId('web-view');
  }

  async function switchAccount({ adapters, api, socket }) {
    await socket.simulateRejectedToken();
    await relaunchApp(adapters);
    api.setReply('POST /auth/codes', { channel: 'email', identifier: 'marco@example.com' });
    api.setReply('POST /auth/sessions', { token: 'next-token', user: createUser() });
    await enterText('Email or phone number', 'marco@example.com');
    await pressButton('Continue');
    await enterText('6-digit code', '123456');
  }

  it('is erased for the next account, at every visited origin', async () => {
    const app = await visitSignInPage();
    await switchAccount(app);

    await reopenSmartHome();

    expect(app.adapters.WebStorageEraser.erasedOrigins).toEqual([
      'https://home.example.com',
      'https://login.example.com',
    ]);
  });

  it('is erased for the next account at the origin of an iframe', async () => {
    const app = await openSmartHome();
    await fireViewEvent('web-view', 'frameLoad', 'https://locks.example.net/widget');
    await switchAccount(app);

    await reopenSmartHome();

    expect(app.adapters.WebStorageEraser.erasedOrigins).toContain('https://locks.example.net');
  });

  it('is kept for the same account after a restart', async () => {
    const { adapters } = await visitSignInPage();
    await relaunchApp(adapters);

    await reopenSmartHome();

    expect(adapters.WebStorageEraser.erasedOrigins).toEqual([]);
  });

  it('is erased before the page loads', async () => {
    await renderApp({
      path: '/smart-home',
      memberships: createMemberships(),
      adapters: { WebStorageEraser: () => null },
    });

    await screen.findByLabelText('Loading');

    expect(screen.queryByTestId('web-view')).toBeNull();
  });
});

describe('a manager who turns the tab on', () => {
  async function saveAddress(address) {
    const app = await renderApp({
      path: '/smart-home-settings',
      memberships: [createManagerMembership()],
      replies: { [UPDATE_ROUTE]: ({ body }) => createCommunity(body) },
    });
    await toggleSwitch('Show the tab');
    await enterText('Web address', address);
    await pressButton('Save');
    return app;
  }

  it('may leave out https://', async () => {
    const { api } = await saveAddress(' Home.example.com/alder ');

    expect((await api.waitForRequest(UPDATE_ROUTE)).body).toEqual({
      smartHomeEnabled: true,
      smartHomeUrl: 'https://home.example.com/alder',
    });
  });

  it.each([
    ['', 'Enter the address that the tab opens'],
    ['http://home.example.com', 'Enter an address that starts with https://'],
  ])('cannot save the address "%s"', async (address, expectedError) => {
    await saveAddress(address);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });
});
