import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { PERMISSION_BY_STAFF_ROUTE } from '../src/navigation/staff-routes';
import { createMembership } from './support/factories';
import { createPage } from './support/fake-api';
import { enterText, pressButton } from './support/interactions';
import { renderApp } from './support/render-app';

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
  const routeNames = readdirSync(join(__dirname, '../app/(manager)'), { recursive: true })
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
