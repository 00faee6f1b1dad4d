import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Alert } from 'react-native';
import { createMembership } from '../support/factories';
import { createErrorReply, createPage, withholdReply } from '../support/fake-api';
import { createLocalPhoto } from '../support/fake-media';
import { enterText, pressButton, pressControl, toggleSwitch } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createTicket } from '../support/ticket-factories';

const LIST_ROUTE = 'GET /communities/{communityId}/tickets';
const CREATE_ROUTE = 'POST /communities/{communityId}/tickets';
const UPLOAD_ROUTE = 'POST /communities/{communityId}/photos';
const PHOTO = { url: '/signed/full.jpg' };
const ERROR_REPLY = createErrorReply(503, {
  code: 'unavailable',
  reason: 'Try again in a moment.',
});

async function openForm(replies = {}) {
  const app = await renderApp({
    path: '/maintenance',
    replies: {
      [LIST_ROUTE]: createPage([]),
      [CREATE_ROUTE]: createTicket(),
      [UPLOAD_ROUTE]: PHOTO,
      ...replies,
    },
  });
  await pressButton('New request');
  return app;
}

async function fillForm(replies) {
  const app = await openForm(replies);
  await pressControl('radio', 'Plumbing');
  await enterText('Description', 'The kitchen faucet drips');
  return app;
}

describe('the form', () => {
  it('sends its fields with the uploaded photo', async () => {
    const { api } = await fillForm();
    await pressButton('Take photo');
    await toggleSwitch('Permission to enter');

    await pressButton('Send request');

    expect((await api.waitForRequest(CREATE_ROUTE)).body).toEqual({
      requestId: expect.any(String),
      category: 'plumbing',
      description: 'The kitchen faucet drips',
      photoUrls: ['/signed/full.jpg'],
      permissionToEnter: true,
    });
  });

  it('returns to a list that shows the new ticket', async () => {
    const { api } = await fillForm();
    api.setReply(LIST_ROUTE, createPage([createTicket()]));

    await pressButton('Send request');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  });

  it('names what is missing', async () => {
    await openForm();

    await pressButton('Send request');

    expect(await screen.findByText('Choose a category')).toBeOnTheScreen();
    expect(screen.getByText('Describe the problem in at least 10 characters')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { api } = await fillForm();
    const button = screen.getByRole('button', { name: 'Send request' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Request sent');
    expect(api.getRequests(CREATE_ROUTE)).toHaveLength(1);
  });

  it('repeats the same draft and requestId after a failure, without uploading again', async () => {
    const { api } = await fillForm({ [CREATE_ROUTE]: ERROR_REPLY });
    await pressButton('Choose photos');
    await pressButton('Send request');
    await screen.findByText('Try again in a moment.');
    api.setReply(CREATE_ROUTE, ({ body }) => createTicket(body));

    await pressButton('Send request');

    await screen.findByText('Request sent');
    const [firstRequest, secondRequest] = api.getRequests(CREATE_ROUTE);
    expect(secondRequest.body).toEqual(firstRequest.body);
    expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  it('keeps the draft when sending is blocked offline', async () => {
    const { socket } = await fillForm();
    await socket.simulateDisconnect();

    await pressButton('Send request');

    expect(await screen.findByText('You’re offline. Reconnect and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('The kitchen faucet drips');
  });

  it('asks before discarding a draft that has only a photo', async () => {
    await openForm();
    await pressButton('Take photo');

    await act(async () => router.back());

    await waitFor(() => expect(Alert.alert.mock.lastCall[0]).toBe('Discard changes?'));
  });
});

describe('photos', () => {
  it('show their upload progress', async () => {
    await openForm({ [UPLOAD_ROUTE]: withholdReply });

    await pressButton('Choose photos');

    expect(await screen.findByLabelText('Uploading photo 1')).toHaveAccessibilityValue({ now: 50 });
  });

  it('are awaited by a submit that starts during their upload', async () => {
    let finishUpload = () => {};
    const reply = new Promise((resolve) => {
      finishUpload = () => resolve(PHOTO);
    });
    const { api } = await fillForm({ [UPLOAD_ROUTE]: () => reply });
    await pressButton('Choose photos');
    await pressButton('Send request');

    await act(async () => finishUpload());

    expect((await api.waitForRequest(CREATE_ROUTE)).body.photoUrls).toEqual(['/signed/full.jpg']);
  });

  it('can be retried after a failed upload', async () => {
    const { api } = await openForm({ [UPLOAD_ROUTE]: ERROR_REPLY });
    await pressButton('Choose photos');
    await screen.findByText('A photo didn’t upload. Try again in a moment.');
    api.setReply(UPLOAD_ROUTE, PHOTO);

    await pressButton('Retry photo 1');

    await waitFor(() => expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(2));
    expect(screen.queryByText(/didn’t upload/)).toBeNull();
  });

  it('block the ticket while their upload keeps failing', async () => {
    const { api } = await fillForm({ [UPLOAD_ROUTE]: ERROR_REPLY });
    await pressButton('Choose photos');

    await pressButton('Send request');

    await screen.findByText('Try again in a moment.');
    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('are left out once removed', async () => {
    const { api } = await fillForm();
    await pressButton('Choose photos');

    await pressButton('Remove photo 1');
    await pressButton('Send request');

    expect((await api.waitForRequest(CREATE_ROUTE)).body.photoUrls).toEqual([]);
  });

  it('are limited to three when the picker returns more', async () => {
    const { adapters } = await openForm();
    adapters.mediaPicker.pickPhotos.mockResolvedValue(Array.from({ length: 5 }, createLocalPhoto));

    await pressButton('Choose photos');

    expect(await screen.findAllByRole('button', { name: /^Remove photo/ })).toHaveLength(3);
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  it('explain a denied camera permission', async () => {
    const { adapters } = await openForm();
    adapters.mediaPicker.requestCameraPermission.mockResolvedValue(false);

    await pressButton('Take photo');

    expect(await screen.findByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
    expect(adapters.mediaPicker.takePhoto).not.toHaveBeenCalled();
  });
});

it('lets a concierge file a ticket for a common area', async () => {
  const { api } = await renderApp({
    path: '/tickets',
    memberships: [createMembership({ role: 'concierge', unit: null })],
    replies: { [LIST_ROUTE]: createPage([]), [CREATE_ROUTE]: createTicket() },
  });
  await pressButton('New ticket');
  await enterText('Where (optional)', 'Lobby');
  await pressControl('radio', 'Electrical');
  await enterText('Description', 'A ceiling light flickers');

  await pressButton('Send request');

  expect((await api.waitForRequest(CREATE_ROUTE)).body).toMatchObject({
    unitId: null,
    location: 'Lobby',
  });
});
