import { enterText, pressButton } from '@foyer/mobile/test/support/interactions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderPhone } from './render-phone';
import { backend } from './support/shared-backend';

const DESCRIPTION = 'The kitchen faucet drips';

it('acceptance 10: a request with a photo gets a push and a timeline entry when work starts', async () => {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  const { adapters } = await renderPhone(backend, { user: resident, path: '/maintenance' });
  await pressButton('New request');
  fireEvent.press(await screen.findByRole('radio', { name: 'Plumbing' }));
  await enterText('Description', DESCRIPTION);
  await pressButton('Take photo');
  await pressButton('Send request');
  await pressButton(new RegExp(DESCRIPTION));
  await screen.findByRole('button', { name: 'Open photo 1' });
  const [ticket] = (await community.manager.get(`${community.path}/tickets`)).body.items;

  await community.manager
    .post(`${community.path}/tickets/${ticket.id}/transitions`, { state: 'in_progress' })
    .expect(200);

  expect(await screen.findByText('In progress · Morgan Reyes')).toBeOnTheScreen();
  await waitFor(() =>
    expect(adapters.notifications.shownNotifications).toMatchObject([
      { title: 'Your request is in progress', body: DESCRIPTION },
    ]),
  );
});

it('lets a manager start work on a ticket that arrives while the board is open', async () => {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  await renderPhone(backend, { user: community.manager, path: '/tickets' });
  await screen.findByText('No new requests');
  await resident.post(`${community.path}/tickets`, {
    category: 'plumbing',
    description: DESCRIPTION,
  });

  await pressButton(new RegExp(DESCRIPTION));
  await pressButton('Start work');

  expect(await screen.findByText('In progress · You')).toBeOnTheScreen();
});
