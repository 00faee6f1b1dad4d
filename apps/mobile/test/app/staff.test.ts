import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { PERMISSION_BY_STAFF_ROUTE } from '../../src/navigation/staff-routes';
import { createDoor, createManagerMembership, createMembership } from '../support/factories';
import { createPage } from '../support/fake-api';
import { enterText, pressAlertButton, pressButton } from '../support/interactions';
import { openRoute } from '../support/launch-app';
import { renderApp } from '../support/render-app';
import { renderHome } from '../support/render-home';

const STAFF_TAB_LABELS = ['Home', 'Tickets', 'Posts', 'Perks', 'Entry photos'];

function createStaffMembership(role, overrides = {}) {
  return createMembership({ role, unit: null, ...overrides });
}

it.each([
  ['manager', ['Home', 'Tickets', 'Posts', 'Perks', 'Entry photos']],
  ['concierge', ['Home', 'Tickets', 'Posts', 'Perks']],
  ['technician', ['Home', 'Tickets']],
])('shows a %s only their tabs', async (role, expectedLabels) => {
  await renderApp({ memberships: [createStaffMembership(role)] });

  expect(STAFF_TAB_LABELS.filter((label) => screen.queryByLabelText(label))).toEqual(
    expectedLabels,
  );
});

it('shows staff who have not started no staff screens', async () => {
  const membership = createStaffMembership('manager', { startsAt: '2036-02-01T08:00:00Z' });

  await renderApp({ memberships: [membership] });

  expect(STAFF_TAB_LABELS.filter((label) => screen.queryByLabelText(label))).toEqual(['Home']);
  expect(screen.queryByText('Lock down doors')).toBeNull();
});

it('shows a concierge the claims, but not the rest of Perks', async () => {
  await renderApp({
    path: '/perks',
    memberships: [createStaffMembership('concierge')],
    replies: { 'GET /communities/{communityId}/redemptions': createPage([]) },
  });

  expect(await screen.findByText('Nothing to hand over')).toBeOnTheScreen();
  expect(screen.queryByText('Coupons')).toBeNull();
});

it('names a permission for every staff route', () => {
  const routeNames = readdirSync(join(__dirname, '../../app/(manager)'), { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.startsWith('(tabs)'))
    .map((path) => path.replace('.tsx', ''));

  expect(Object.keys(PERMISSION_BY_STAFF_ROUTE).sort()).toEqual(routeNames.sort());
});

it('closes an open screen that the new role may not use', async () => {
  const membership = createStaffMembership('manager');
  const { api, socket } = await renderApp({ path: '/coupons/new', memberships: [membership] });
  await screen.findByLabelText('Business');
  api.setReply('GET /memberships', createPage([{ ...membership, role: 'technician' }]));

  await socket.simulateEvent('memberships:update');

  await waitFor(() => expect(screen.queryByLabelText('Business')).toBeNull());
});

it('leads from a required authenticator to its recovery codes', async () => {
  await renderApp({
    memberships: [createStaffMembership('technician', { needsAuthenticator: true })],
    replies: {
      'GET /users/me/authenticator': { isEnabled: false, recoveryCodeCount: 0 },
      'POST /users/me/authenticator/setup': { secret: 'JBSWY3DP', uri: 'otpauth://totp/Foyer' },
      'PUT /users/me/authenticator': { recoveryCodes: ['ABCD-2345-WXYZ'] },
    },
  });
  await pressButton('Set one up');
  await pressButton('Set up');

  await enterText('6-digit code', '123456');
  await pressButton('Turn on');

  expect(await screen.findByText('ABCD-2345-WXYZ')).toBeOnTheScreen();
});

describe('the choice of view', () => {
  it('lets a manager who has a unit switch to the resident’s tabs', async () => {
    await renderApp({ path: '/settings', memberships: [createMembership({ role: 'manager' })] });

    await pressButton(/Switch to resident view/);

    expect(await screen.findByText('Welcome home')).toBeOnTheScreen();
  });

  it('offers a resident no other view', async () => {
    await renderApp({ path: '/settings' });

    expect(await screen.findByText('Communities')).toBeOnTheScreen();
    expect(screen.queryByText(/Switch to/)).toBeNull();
  });

  it('keeps a resident away from the manager’s routes', async () => {
    await renderApp();

    await openRoute('/(manager)/settings');

    expect(screen.getByText('Welcome home')).toBeOnTheScreen();
  });
});

describe('a lockdown', () => {
  it('covers all doors, with a note', async () => {
    const lockdownRoute = 'PUT /communities/{communityId}/lockdown';
    const { api } = await renderHome({
      memberships: [createManagerMembership()],
      replies: { [lockdownRoute]: createPage([]) },
    });
    await pressButton(/Lock down doors/);
    await enterText('Note', 'Police on site');

    await pressButton('Lock down all doors');
    await pressAlertButton('Lock down');

    expect((await api.waitForRequest(lockdownRoute)).body).toEqual({ note: 'Police on site' });
  });

  it('names a door that has not received the lockdown', async () => {
    const lockdown = { endsAt: null, note: null };
    const controller = { online: false, hasCurrentRules: false };
    await renderHome({
      memberships: [createManagerMembership()],
      doors: [createDoor({ mode: 'locked_down', lockdown, controller })],
    });

    await pressButton('Manage lockdown');

    expect(await screen.findByText(/has not received the lockdown/)).toBeOnTheScreen();
  });
});

describe('a photo recall', () => {
  const PHOTOS_ROUTE = 'GET /communities/{communityId}/entry-photos';
  const PAGE_SIZE = 24;

  function createEntryPhoto(label, photoUrl) {
    return {
      id: label,
      photoUrl,
      thumbnailUrl: photoUrl,
      unit: { label, building: 'South' },
      callState: 'missed',
      openedDoor: false,
      startedAt: '2027-01-05T18:00:00.000Z',
    };
  }

  /** Only the first visit of each page has a photo. */
  function renderRecall() {
    const firstPage = Array.from({ length: PAGE_SIZE }, (_item, index) =>
      createEntryPhoto(String(101 + index), index === 0 ? '/files/first' : null),
    );
    return renderApp({
      path: '/recalled-photos?kioskId=kiosk-1&from=2027-01-05T00:00:00Z&to=2027-01-06T00:00:00Z',
      memberships: [createManagerMembership()],
      replies: {
        [PHOTOS_ROUTE]: ({ query }) =>
          query.cursor
            ? createPage([createEntryPhoto('201', '/files/second')])
            : createPage(firstPage, 'page-2'),
      },
    });
  }

  it('is not repeated after a reconnect', async () => {
    const { api, socket } = await renderRecall();
    await screen.findByRole('button', { name: /South 101/ });

    await socket.simulateDisconnect();
    await socket.simulateConnect();

    expect(api.getRequests(PHOTOS_ROUTE).filter(({ query }) => !query.cursor)).toHaveLength(1);
  });

  it('continues in the viewer past the first page', async () => {
    await renderRecall();
    await pressButton(/South 101/);

    await pressButton('Next photo');

    expect(await screen.findByText(/South 201 · No answer/)).toBeOnTheScreen();
  });
});
