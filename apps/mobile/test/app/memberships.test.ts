import { screen, waitFor } from '@testing-library/react-native';
import { createCommunity, createDoor, createMembership } from '../support/factories';
import { createErrorReply, createPage } from '../support/fake-api';
import { createFakeQrScanner, scanQrCode } from '../support/fake-qr-scanner';
import { enterText, pressButton, simulateAppState } from '../support/interactions';
import { relaunchApp, waitForTabs } from '../support/launch-app';
import { renderApp } from '../support/render-app';

const INVITE_LINK = 'https://foyer.test/join#ABCD-2345-WXYZ';
const JOIN_ROUTE = 'POST /memberships';
const BIRCH_LOFTS = createCommunity({
  id: '00000000-0000-4000-8000-0000000000b1',
  name: 'Birch Lofts',
});

function waitUntilUnblocked() {
  return waitFor(() =>
    expect(screen.queryAllByTestId('press-blocker', { hidden: true }).length).toBe(0),
  );
}

describe('invite code', () => {
  it('is asked for, from any screen, when the last membership ends', async () => {
    const { api, socket } = await renderApp({ path: '/settings' });
    api.setReply('GET /memberships', createPage([]));

    await socket.simulateEvent('memberships:update');

    expect(await screen.findByText('Ask your manager for an invite code')).toBeOnTheScreen();
  });

  it('joins with a code in any case and spacing', async () => {
    const { api } = await renderApp({
      memberships: [],
      replies: { [JOIN_ROUTE]: createMembership() },
    });

    await enterText('Invite code', 'abcd-efgh 2345');
    await pressButton('Join');

    expect(await screen.findByText('North 4B · Alder Court')).toBeOnTheScreen();
    expect(api.getRequests(JOIN_ROUTE)[0].body).toEqual({
      inviteCode: 'ABCDEFGH2345',
      acceptsPrivacyPolicy: true,
    });
  });

  it('blocks the door tiles that appear under a second tap on Join', async () => {
    await renderApp({ memberships: [], replies: { [JOIN_ROUTE]: createMembership() } });
    await enterText('Invite code', 'ABCD-EFGH-JKMN');
    await waitUntilUnblocked();
    jest.useFakeTimers();

    await pressButton('Join');
    await waitForTabs();

    expect(screen.queryAllByTestId('press-blocker')).not.toHaveLength(0);
  });

  it('shows that a join waits for approval', async () => {
    const reply = createErrorReply(409, {
      code: 'approval_required',
      reason: 'A manager was asked',
    });
    await renderApp({ memberships: [], replies: { [JOIN_ROUTE]: reply } });
    await enterText('Invite code', 'ABCD-EFGH-JKMN');

    await pressButton('Join');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });
});

describe('an invite’s link or QR code', () => {
  function renderInviteScreen(adapters?) {
    return renderApp({ memberships: [], replies: { [JOIN_ROUTE]: createMembership() }, adapters });
  }

  it('joins once with a scanned invite link', async () => {
    const { api } = await renderInviteScreen();

    await pressButton('Scan QR code');
    await scanQrCode(INVITE_LINK);

    await waitForTabs();
    expect(api.getRequests(JOIN_ROUTE)).toMatchObject([{ body: { inviteCode: 'ABCD2345WXYZ' } }]);
  });

  it('keeps scanning after a QR code of another kind', async () => {
    await renderInviteScreen();

    await pressButton('Scan QR code');
    await scanQrCode('https://example.com/menu');

    expect(screen.getByText('That QR code isn’t a Foyer invite.')).toBeOnTheScreen();
    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });

  it('extracts the code of a pasted invite link', async () => {
    await renderInviteScreen();

    await enterText('Invite code', INVITE_LINK);

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD-2345-WXYZ');
  });

  it('starts the camera once a denied permission is granted in Settings', async () => {
    const qrScanner = createFakeQrScanner({ isPermissionGranted: false });
    await renderInviteScreen({ qrScanner });
    await pressButton('Scan QR code');
    await screen.findByText('Camera access is off');

    qrScanner.isPermissionGranted = true;
    await simulateAppState('active');

    expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
  });
});

describe('before the move-in', () => {
  const memberships = [createMembership({ startsAt: '2036-02-01T08:00:00Z' })];

  it('Home says when access starts', async () => {
    await renderApp({ memberships, doors: [] });

    expect(
      screen.getByText('Your access starts on Friday, February 1, 2036 at 12:00 AM.'),
    ).toBeOnTheScreen();
  });

  it('there is no Keys tab', async () => {
    await renderApp({ memberships, doors: [] });

    expect(screen.queryByRole('tab', { name: 'Keys' })).toBeNull();
  });
});

it('shows a scheduled move-out on Home', async () => {
  await renderApp({ memberships: [createMembership({ endsAt: '2036-01-31T20:00:00Z' })] });

  expect(screen.getByText(/end on Thursday, January 31, 2036 at 12:00 PM/)).toBeOnTheScreen();
});

describe('communities', () => {
  function renderWithBirchLofts(overrides = {}, path = '/settings') {
    return renderApp({
      path,
      memberships: [createMembership(), createMembership({ community: BIRCH_LOFTS, ...overrides })],
      doors: [createDoor(), createDoor({ communityId: BIRCH_LOFTS.id, name: 'Loft lobby' })],
    });
  }

  it('shows only the doors of the selected community', async () => {
    await renderWithBirchLofts();

    await pressButton(/Birch Lofts/);

    expect(await screen.findByText('Loft lobby')).toBeOnTheScreen();
    expect(screen.queryByText('Main entrance')).toBeNull();
  });

  it('shows the manager’s Home in a community that the user manages', async () => {
    await renderWithBirchLofts({ role: 'manager', unit: null });

    await pressButton(/Birch Lofts/);

    expect(await screen.findByText('Manager · Birch Lofts')).toBeOnTheScreen();
  });

  it('remembers the selected community across a restart', async () => {
    const { adapters } = await renderWithBirchLofts();
    await pressButton(/Birch Lofts/);

    await relaunchApp(adapters);

    expect(await screen.findByText('North 4B · Birch Lofts')).toBeOnTheScreen();
  });

  it('switches community from Home’s header', async () => {
    await renderWithBirchLofts({}, '/');

    await pressButton('North 4B · Alder Court, Switch community');
    await pressButton(/Birch Lofts/);

    expect(await screen.findByText('Loft lobby')).toBeOnTheScreen();
  });

  it('blocks the door tiles for a moment after a switch', async () => {
    await renderWithBirchLofts();
    await waitUntilUnblocked();
    jest.useFakeTimers();

    await pressButton(/Birch Lofts/);

    expect(await screen.findAllByTestId('press-blocker')).not.toHaveLength(0);
  });

  it('shows the doors of a community that is first opened offline', async () => {
    const { api, socket } = await renderWithBirchLofts();
    await api.waitForRequest(`GET /communities/${BIRCH_LOFTS.id}/doors`);
    api.isReachable = false;
    await socket.simulateDisconnect();

    await pressButton(/Birch Lofts/);

    expect(await screen.findByText('Loft lobby')).toBeOnTheScreen();
  });

  it('closes an open form after a move-out from its community', async () => {
    const { api, socket } = await renderWithBirchLofts({}, '/edit-directions');
    await enterText('Steps to your door', 'Second door on the left');
    api.setReply('GET /memberships', createPage([createMembership({ community: BIRCH_LOFTS })]));

    await socket.simulateEvent('memberships:update');

    await screen.findByText('Loft lobby');
    expect(screen.queryByText('Save', { hidden: true })).toBeNull();
  });

  it.each([
    ['another community remains', [createMembership({ community: BIRCH_LOFTS })]],
    ['no community remains', []],
  ])('explains a move-out when %s', async (_description, remainingMemberships) => {
    const { api, socket } = await renderWithBirchLofts();
    api.setReply('GET /memberships', createPage(remainingMemberships));

    await socket.simulateEvent('memberships:update');

    expect(await screen.findByText('Your access to Alder Court has ended')).toBeOnTheScreen();
  });

  it('joins another community and switches to it', async () => {
    await renderApp({
      path: '/settings',
      replies: { [JOIN_ROUTE]: createMembership({ community: BIRCH_LOFTS }) },
    });
    await pressButton('Join another community');

    await enterText('Invite code', 'ABCD-EFGH-2345');
    await pressButton('Join');

    expect(await screen.findByText('North 4B · Birch Lofts')).toBeOnTheScreen();
  });
});
