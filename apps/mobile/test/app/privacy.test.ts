import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createMembership } from '../support/factories';
import { createPage } from '../support/fake-api';
import { enterText, pressAlertButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';

const { communityId } = createMembership();
const BANNER_TITLE = 'How your data is used';
const POLICY = {
  communityId,
  communityName: 'Alder Court',
  address: '100 Alder Street',
  privacyContact: '',
  accessLogRetentionDays: 30,
  hasKiosk: true,
  hasApiKey: false,
  outsideServices: ['email'],
};

it('a member who was never asked reads and accepts the privacy page from Home', async () => {
  const membership = createMembership({ privacyAcceptedAt: null });
  await renderApp({
    memberships: [membership],
    replies: {
      'GET /privacy-policy': POLICY,
      'PUT /communities/{communityId}/membership/privacy-acceptance': createMembership({
        ...membership,
        privacyAcceptedAt: '2027-01-08T18:00:00.000Z',
      }),
    },
  });
  await screen.findByText(BANNER_TITLE);

  await pressButton('Read it');
  await screen.findByText(/^After 30 days/);
  await pressButton('Accept');

  expect(await screen.findByText(/^You accepted this on/)).toBeOnTheScreen();
  expect(screen.queryByText(BANNER_TITLE, { includeHiddenElements: true })).toBeNull();
});

it('the privacy page opens before joining', async () => {
  await renderApp({ memberships: [], replies: { 'POST /privacy-policy/lookup': POLICY } });
  await enterText('Invite code', 'ABCD-EFGH-2345');

  await pressButton('Read the privacy page');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(`https://foyer.test/privacy#${communityId}`),
  );
});

it('a former resident downloads their data as a file', async () => {
  const dataExport = { account: { email: 'ana@example.com' } };
  const { adapters } = await renderApp({
    memberships: [],
    replies: { 'GET /users/me/export': dataExport },
  });

  await pressButton(/^Download my data/);

  await waitFor(() =>
    expect(adapters.fileSharer.shareFile).toHaveBeenCalledWith({
      fileName: 'foyer-data.json',
      mimeType: 'application/json',
      content: expect.stringContaining('"email": "ana@example.com"'),
    }),
  );
});

it('leaving the only community leads to the invite code', async () => {
  const { api } = await renderApp({
    path: '/settings',
    replies: { 'DELETE /communities/{communityId}/membership': undefined },
  });
  await pressButton('Leave this community');
  api.setReply('GET /memberships', createPage([]));

  await pressAlertButton('Leave');

  expect(await screen.findByText('Join your community')).toBeOnTheScreen();
});

it('signing out clears the smart-home page’s cookies', async () => {
  const { adapters } = await renderApp({ path: '/settings' });

  await pressButton('Sign out');
  await pressAlertButton('Sign out');

  await waitFor(() => expect(adapters.cookieStore.clearCookies).toHaveBeenCalledTimes(1));
});

it('signing out deletes the copies of picked photos and videos', async () => {
  const { adapters } = await renderApp({ path: '/settings' });

  await pressButton('Sign out');
  await pressAlertButton('Sign out');

  await waitFor(() => expect(adapters.mediaPicker.deletePickedFiles).toHaveBeenCalledTimes(1));
});
