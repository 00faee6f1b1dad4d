import { connectKiosk, createPairedKiosk, enterPin, placeCall } from '@foyer/api/test/test-kiosks';
import { formatLocalTime } from '@foyer/contracts/local-time';
import { selectDateTime } from '@foyer/mobile/test/support/date-time-picker';
import { pressButton, pressControl } from '@foyer/mobile/test/support/interactions';
import { openRoute } from '@foyer/mobile/test/support/launch-app';
import { screen } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { renderPhone } from '../support/render-phone';

const TIME_ZONE = 'America/Los_Angeles';
const HOUR_MS = 3_600_000;
const VISIT_AGE_HOURS_BY_UNIT = { 101: 1, 102: 30, 103: 90, 104: 100 };

function getHoursAgo(hours) {
  return new Date(Date.now() - hours * HOUR_MS).toISOString();
}

async function createCommunityWithVisits() {
  const community = await backend.createCommunity({ timezone: TIME_ZONE });
  const kiosk = await createPairedKiosk(community.manager, await community.createDoor());
  const socket = await connectKiosk(kiosk);
  for (const [label, ageHours] of Object.entries(VISIT_AGE_HOURS_BY_UNIT)) {
    const unit = await community.createUnit({ label });
    const { body } = await placeCall(kiosk, unit.id);
    await backend.runQuery('update visits set started_at = $1 where id = $2', [
      getHoursAgo(ageHours),
      body.visitId,
    ]);
  }
  socket.close();
  return { community, kiosk };
}

async function openEntryPhotosAsManager() {
  const { community } = await createCommunityWithVisits();
  await renderPhone(backend, { user: community.manager });
  await pressControl('tab', 'Entry photos');
}

async function chooseRange(startTime, endTime) {
  await pressControl('radio', 'Choose dates');
  selectDateTime('From', formatLocalTime(startTime, TIME_ZONE));
  selectDateTime('To', formatLocalTime(endTime, TIME_ZONE));
}

it('acceptance 7: a resident’s app does not open Entry photos', async () => {
  const community = await backend.createCommunity();
  await renderPhone(backend, { user: await community.createResident() });

  await openRoute('/entry-photos');

  expect(screen.queryAllByText('Entry photos')).toEqual([]);
});

it('acceptance 7: the API refuses entry photos to a resident', async () => {
  const { community, kiosk } = await createCommunityWithVisits();
  const resident = await community.createResident();

  const response = await resident
    .get(`${community.path}/entry-photos`)
    .query({ kioskId: kiosk.id, from: getHoursAgo(72), to: getHoursAgo(0) });

  expect(response.status).toBe(403);
});

it('acceptance 7: a manager who requests 3 days sees only the photos of that range', async () => {
  await openEntryPhotosAsManager();

  await chooseRange(getHoursAgo(96), getHoursAgo(24));
  await pressButton('Show photos');

  const tiles = await screen.findAllByRole('button', { name: /North 10\d/ });
  expect(tiles).toHaveLength(2);
  expect(tiles[0]).toHaveAccessibleName(/North 102/);
  expect(tiles[1]).toHaveAccessibleName(/North 103/);
});

it('shows the time, unit, outcome and kiosk in the full view', async () => {
  await openEntryPhotosAsManager();
  await pressButton('Show photos');

  await pressButton(/North 101/);

  expect(
    await screen.findByText(/at \d+:\d\d [AP]M\sNorth 101 · No answer\sFront gate · /),
  ).toBeOnTheScreen();
});

it('opens the photos of a wrong-PIN alert', async () => {
  const community = await backend.createCommunity();
  await createPairedKiosk(community.manager, await community.createDoor());
  const kiosk = await createPairedKiosk(community.manager, await community.createDoor(), 'Garage');
  for (let index = 0; index < 5; index++) await enterPin(kiosk, '00000000').expect(403);
  await renderPhone(backend, { user: community.manager });
  await openRoute('/notifications');

  await pressButton(/Wrong PINs at Garage/);

  expect(await screen.findAllByRole('button', { name: /Keypad · Wrong PIN/ })).toHaveLength(5);
});

it('lists a recall in the log', async () => {
  await openEntryPhotosAsManager();
  await pressButton('Show photos');
  await screen.findByRole('button', { name: /North 101/ });

  await openRoute('/recall-log');

  expect(await screen.findByText('Morgan Reyes')).toBeOnTheScreen();
});

it('refuses a range of more than 7 days in the form', async () => {
  await openEntryPhotosAsManager();

  await chooseRange(getHoursAgo(200), getHoursAgo(0));

  expect(screen.getByText('Choose a range of at most 7 days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show photos' })).toBeDisabled();
});
