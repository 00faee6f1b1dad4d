import { enterText, pressButton, pressControl } from '@foyer/mobile/test/support/interactions';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { renderPhone, submitWithLostResponse } from '../support/render-phone';

const DESCRIPTION = 'The kitchen faucet drips';
const TICKET_INPUT = { category: 'plumbing', description: DESCRIPTION };

async function fillTicketForm() {
  await pressControl('radio', 'Plumbing');
  await enterText('Description', DESCRIPTION);
  await pressButton('Take photo');
}

it('acceptance 10: a request with a photo gets a push and a timeline entry when work starts', async () => {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  const { adapters } = await renderPhone(backend, { user: resident, path: '/maintenance' });
  await pressButton('New request');
  await fillTicketForm();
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
  await resident.post(`${community.path}/tickets`, TICKET_INPUT);

  await pressButton(new RegExp(DESCRIPTION));
  await pressButton('Start work');

  expect(await screen.findByText('In progress · You')).toBeOnTheScreen();
});

describe('a retry after a lost response', () => {
  async function sendTicketWithLostResponse() {
    const community = await backend.createCommunity();
    const resident = await community.createResident();
    const { adapters } = await renderPhone(backend, { user: resident, path: '/new-request' });
    await fillTicketForm();
    await submitWithLostResponse(adapters, 'Send request');
    return community;
  }

  it('creates one ticket', async () => {
    const { manager, path } = await sendTicketWithLostResponse();

    await pressButton('Send request');

    await screen.findByText('Request sent');
    expect((await manager.get(`${path}/tickets`)).body.items).toHaveLength(1);
  });

  it('says that a photo which was added meanwhile was not saved', async () => {
    await sendTicketWithLostResponse();
    await pressButton('Take photo');

    await pressButton('Send request');

    expect(await screen.findByText(/^Your earlier attempt went through/)).toBeOnTheScreen();
  });

  it('says that the edit of a comment was not saved', async () => {
    const community = await backend.createCommunity();
    const resident = await community.createResident();
    const ticket = (await resident.post(`${community.path}/tickets`, TICKET_INPUT)).body;
    const { adapters } = await renderPhone(backend, {
      user: resident,
      path: `/tickets/${ticket.id}`,
    });
    await enterText('Comment', 'Come on Monday');
    await submitWithLostResponse(adapters, 'Send comment');
    await enterText('Comment', 'Come on Tuesday');

    await pressButton('Send comment');

    expect(await screen.findByText(/^Your earlier attempt went through/)).toBeOnTheScreen();
  });
});
