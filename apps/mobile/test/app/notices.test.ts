import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { selectDateTime } from '../support/date-time-picker';
import { COMMUNITY_ID, createManagerMembership, createMembership } from '../support/factories';
import { createErrorReply, createPage } from '../support/fake-api';
import {
  enterText,
  pressAlertButton,
  pressButton,
  pressControl,
  toggleSwitch,
} from '../support/interactions';
import { createNotice, NOTICE_ID } from '../support/notice-factories';
import { renderApp } from '../support/render-app';

const LIST_PATH = '/communities/{communityId}/notices';
const NOTICE_PATH = `${LIST_PATH}/{noticeId}`;
const EVENT = createNotice({
  kind: 'event',
  title: 'Potluck',
  startsAt: '2040-03-06T02:00:00.000Z',
});

const NOT_FOUND_REPLY = createErrorReply(404, {
  code: 'not_found',
  reason: 'This post could not be found',
});

const REPLIES = {
  [`GET ${LIST_PATH}`]: ({ query }) =>
    createPage([query.section === 'upcoming_events' ? EVENT : createNotice()]),
  [`POST ${LIST_PATH}`]: ({ body }) => createNotice(body),
  [`GET ${NOTICE_PATH}`]: createNotice(),
  [`PATCH ${NOTICE_PATH}`]: ({ body }) => createNotice(body),
  [`DELETE ${NOTICE_PATH}`]: undefined,
  [`POST ${NOTICE_PATH}/cancel`]: EVENT,
  [`GET ${NOTICE_PATH}/reach`]: { householdCount: 221, sentCount: 7, readCount: 3, queuedCount: 0 },
  'GET /communities/{communityId}/buildings': {
    buildings: ['North', 'South'].map((name) => ({ id: name, name, unitCount: 10 })),
  },
};

function renderAsManager(path) {
  return renderApp({
    path,
    replies: REPLIES,
    memberships: [createManagerMembership()],
  });
}

function renderNoticeBody(body) {
  const replies = { [`GET ${NOTICE_PATH}`]: createNotice({ body }) };
  return renderApp({ path: `/notices/${NOTICE_ID}`, replies });
}

async function writePost() {
  await enterText('Title', 'Potluck');
  await enterText('Message', 'Bring a dish.');
}

describe('a resident', () => {
  it('sees upcoming events apart from notices, in the community’s time zone', async () => {
    await renderApp({ path: '/community', replies: REPLIES });
    await screen.findByText('Water off');

    await pressControl('tab', 'Events');

    expect(await screen.findByText('Mar 5, 2040 at 6:00 PM')).toBeOnTheScreen();
    expect(screen.queryByText('Water off')).not.toBeOnTheScreen();
  });

  it('reports a notice opened from Home as read, even without a notification', async () => {
    const readRoute = 'POST /communities/{communityId}/notifications/read';
    const home = { latestNotice: createNotice(), unreadNotificationCount: 0 };
    const { api } = await renderApp({
      replies: { ...REPLIES, 'GET /communities/{communityId}/home': home, [readRoute]: undefined },
    });

    await pressButton(/Water off/);

    expect((await api.waitForRequest(readRoute)).query).toEqual({ subjectId: NOTICE_ID });
  });

  it('sees the new building’s notices after a transfer', async () => {
    const membership = createMembership();
    const { api, socket } = await renderApp({
      path: '/community',
      memberships: [membership],
      replies: REPLIES,
    });
    await screen.findByText('Water off');
    api.setReply('GET /memberships', createPage([{ ...membership, unitId: 'other-unit' }]));
    api.setReply(`GET ${LIST_PATH}`, createPage([createNotice({ title: 'Lift repair' })]));

    await socket.simulateEvent('memberships:update');

    expect(await screen.findByText('Lift repair')).toBeOnTheScreen();
  });

  it('adds an event to the calendar', async () => {
    const event = { ...EVENT, endsAt: '2040-03-06T04:00:00.000Z', location: 'Courtyard' };
    const { adapters } = await renderApp({
      path: `/notices/${NOTICE_ID}`,
      replies: { [`GET ${NOTICE_PATH}`]: event },
    });

    await pressButton('Add to calendar');

    expect(adapters.calendar.openEventEditor).toHaveBeenCalledWith({
      title: 'Potluck',
      notes: 'From nine until noon.',
      location: expect.stringMatching(/^Courtyard, /),
      startDate: new Date('2040-03-06T02:00:00Z'),
      endDate: new Date('2040-03-06T04:00:00Z'),
    });
  });

  it('opens a link in a notice', async () => {
    await renderNoticeBody('Sign up at example.com/potluck.');

    await pressControl('link', 'example.com/potluck');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/potluck');
  });

  it('gets no link for an address with another scheme', async () => {
    await renderNoticeBody('Open ftp://example.com/menu');

    await screen.findByText('Open ftp://example.com/menu');
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('is told when the open notice is deleted', async () => {
    const { api, socket } = await renderApp({ path: `/notices/${NOTICE_ID}`, replies: REPLIES });
    await screen.findByText('Water off');
    api.setReply(`GET ${NOTICE_PATH}`, NOT_FOUND_REPLY);

    await socket.simulateEvent('notices:update', { communityId: COMMUNITY_ID });

    expect(await screen.findByText('This post was removed')).toBeOnTheScreen();
  });
});

describe('a manager', () => {
  it('posts an event with its start time', async () => {
    const { api } = await renderAsManager('/posts');
    await pressButton('New notice');
    await writePost();

    await pressControl('radio', 'Event');
    selectDateTime('Starts', '2040-03-05T18:00');
    await pressButton('Post');

    expect((await api.waitForRequest(`POST ${LIST_PATH}`)).body).toMatchObject({
      kind: 'event',
      title: 'Potluck',
      body: 'Bring a dish.',
      startsAt: '2040-03-06T02:00:00.000Z',
    });
  });

  it('keeps an event’s length when its start moves', async () => {
    const { api } = await renderAsManager('/new-post?kind=event');
    await writePost();
    await toggleSwitch('Add an end time');

    selectDateTime('Starts', '2040-03-05T18:00');
    await pressButton('Post');

    expect((await api.waitForRequest(`POST ${LIST_PATH}`)).body.endsAt).toBe(
      '2040-03-06T04:00:00.000Z',
    );
  });

  it('posts an urgent notice to one building', async () => {
    const { api } = await renderAsManager('/new-post');
    await writePost();

    await toggleSwitch('South');
    await toggleSwitch('Urgent');
    await pressButton('Post');

    expect((await api.waitForRequest(`POST ${LIST_PATH}`)).body).toMatchObject({
      buildings: ['South'],
      isUrgent: true,
    });
  });

  it('is told when an earlier attempt was posted without the urgency', async () => {
    const { api } = await renderAsManager('/new-post');
    api.setReply(`POST ${LIST_PATH}`, ({ body }) => createNotice({ ...body, isUrgent: false }));
    await writePost();
    await toggleSwitch('Urgent');

    await pressButton('Post');

    expect(await screen.findByText(/Your earlier attempt went through/)).toBeOnTheScreen();
  });

  it('sees how many households a post has not reached', async () => {
    await renderAsManager(`/notices/${NOTICE_ID}`);

    expect(await screen.findByText('214')).toBeOnTheScreen();
  });

  it('cancels an event after a confirmation', async () => {
    const { api } = await renderApp({
      path: `/notices/${NOTICE_ID}`,
      replies: { ...REPLIES, [`GET ${NOTICE_PATH}`]: EVENT },
      memberships: [createManagerMembership()],
    });

    await pressButton('Mark as cancelled');
    await pressAlertButton('Tell residents');

    expect(api.getRequests(`POST ${NOTICE_PATH}/cancel`)).toHaveLength(1);
  });

  it('saves a correction when an earlier attempt turns out to have been posted', async () => {
    const { api } = await renderAsManager('/new-post');
    api.setReply(`POST ${LIST_PATH}`, ({ body }) => createNotice({ ...body, title: 'Potluk' }));
    await writePost();

    await pressButton('Post');

    expect((await api.waitForRequest(`PATCH ${NOTICE_PATH}`)).body).toMatchObject({
      title: 'Potluck',
    });
  });

  it('sends only the edited field of a post', async () => {
    const { api } = await renderAsManager(`/notices/${NOTICE_ID}`);
    await pressButton('Edit post');

    await enterText('Title', 'Water off on Monday');
    await pressButton('Save');

    expect((await api.waitForRequest(`PATCH ${NOTICE_PATH}`)).body).toEqual({
      title: 'Water off on Monday',
    });
  });

  it('closes an unedited post without a request', async () => {
    const { api } = await renderAsManager(`/notices/${NOTICE_ID}`);
    await pressButton('Edit post');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit post' });
    expect(api.getRequests(`PATCH ${NOTICE_PATH}`)).toEqual([]);
  });

  it.each([
    ['Delete', 1],
    ['Cancel', 0],
  ])(
    'answers %s to the deletion prompt, which sends %i requests',
    async (answer, expectedCount) => {
      const { api } = await renderAsManager(`/notices/${NOTICE_ID}`);

      await pressButton('Delete post');
      await pressAlertButton(answer);

      expect(api.getRequests(`DELETE ${NOTICE_PATH}`)).toHaveLength(expectedCount);
    },
  );

  it('leaves a deleted post whose notices:update arrives before the response', async () => {
    const { api, socket } = await renderAsManager(`/notices/${NOTICE_ID}`);
    let sendResponse = () => {};
    api.setReply(
      `DELETE ${NOTICE_PATH}`,
      () =>
        new Promise((resolve) => {
          sendResponse = resolve;
        }),
    );
    await pressButton('Delete post');
    await pressAlertButton('Delete');
    api.setReply(`GET ${NOTICE_PATH}`, NOT_FOUND_REPLY);
    await socket.simulateEvent('notices:update', { communityId: COMMUNITY_ID });
    await screen.findByText('This post was removed');

    await act(async () => sendResponse());

    await screen.findByText('Post deleted');
    expect(screen.queryByText('This post was removed')).toBeNull();
  });
});
