import { screen } from '@testing-library/react-native';
import { createManagerMembership } from './support/factories';
import { createPage } from './support/fake-api';
import { pressButton } from './support/interactions';
import { renderApp } from './support/render-app';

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

it('logs no second recall after a reconnect', async () => {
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
