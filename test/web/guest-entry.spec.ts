import { issueKey } from '@foyer/api/test/key-factories';
import { createPairedKiosk } from '@foyer/api/test/test-kiosks';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';

const MINUTE_MS = 60 * 1000;

/** A key to two online doors: Gate, which has a kiosk, and Lobby. */
async function createGuestKey(backend, input, communityInput = {}) {
  const community = await backend.createCommunity(communityInput);
  const resident = await community.createResident();
  const gate = await community.createOnlineDoor({ name: 'Gate' });
  const lobby = await community.createOnlineDoor({ name: 'Lobby' });
  const kiosk = await createPairedKiosk(community.manager, gate);
  const key = await issueKey(resident, [gate, lobby], input);
  return { community, resident, gate, lobby, kiosk, key };
}

async function enterPinAtKiosk(page, kiosk, pin) {
  await page.goto(`/kiosk#token=${kiosk.token}`);
  await clickButton(page, 'I have a PIN');
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  for (const digit of pin.replace(' ', '')) await clickButton(page, digit);
  await clickButton(page, 'Open door');
}

test('the key page’s PIN opens the kiosk’s door', async ({ backend, page }) => {
  const { gate, kiosk, key } = await createGuestKey(backend);
  await page.goto(key.url);
  const pin = await page.getByText(/^\d{4} \d{4}$/).innerText();

  await enterPinAtKiosk(page, kiosk, pin);

  await expect(page.getByRole('heading', { name: 'The door is open' })).toBeVisible();
  expect(await gate.getPulseCount()).toBe(1);
});

test('a PIN entry stores the camera’s photo', async ({ backend, page }) => {
  const { community, kiosk, key } = await createGuestKey(backend);
  const range = { kioskId: kiosk.id, from: key.startsAt, to: key.endsAt };
  const listPhotos = async () =>
    (await community.manager.get(`${community.path}/entry-photos`).query(range)).body.items;

  await enterPinAtKiosk(page, kiosk, key.pin);

  await expect.poll(listPhotos).toMatchObject([{ openedDoor: true, photoUrl: expect.any(String) }]);
});

test('the start keypad masks a PIN', async ({ backend, page }) => {
  const { kiosk, key } = await createGuestKey(backend);
  await page.goto(`/kiosk#token=${kiosk.token}`);

  for (const digit of key.pin.slice(0, 7)) await clickButton(page, digit);

  await expect(page.getByRole('textbox')).toHaveCSS('-webkit-text-security', 'disc');
});

test('a PIN opens the door although its photo’s upload stalls', async ({ backend, page }) => {
  const { kiosk, key } = await createGuestKey(backend);
  await page.route('**/photo', () => {});
  await page.goto(`/kiosk#token=${kiosk.token}`);

  for (const digit of key.pin) await clickButton(page, digit);

  await expect(page.getByRole('heading', { name: 'The door is open' })).toBeVisible();
});

for (const [screenName, isKeypadOnly] of [
  ['the start screen', false],
  ['a keypad-only kiosk', true],
]) {
  test(`${screenName} takes a PIN from a hardware keyboard`, async ({ backend, page }) => {
    const { community, kiosk, key } = await createGuestKey(backend);
    await community.manager.patch(`${community.path}/kiosks/${kiosk.id}`, { isKeypadOnly });
    await page.goto(`/kiosk#token=${kiosk.token}`);
    await page
      .getByRole('heading', { name: isKeypadOnly ? 'Enter your PIN' : 'Welcome' })
      .waitFor();

    await page.keyboard.type(`${key.pin}\n`);

    await expect(page.getByRole('heading', { name: 'The door is open' })).toBeVisible();
  });
}

test('the kiosk’s denial of a revoked key’s PIN has no axe violation', async ({
  backend,
  page,
}) => {
  const { resident, kiosk, key } = await createGuestKey(backend);
  await resident.post(`${key.path}/revoke`).expect(200);

  await enterPinAtKiosk(page, kiosk, key.pin);
  await page.getByText('That PIN doesn’t open this door right now').waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test.describe('a delivery key that has opened the gate', () => {
  test.beforeEach(async ({ backend, page }) => {
    const { key } = await createGuestKey(backend, { delivery: true });
    await page.goto(key.url);
    await clickButton(page, 'Open Gate');
    await page.getByText(/^Delivery under way/).waitFor();
  });

  test('also opens the lobby', async ({ page }) => {
    await clickButton(page, 'Open Lobby');

    await expect(page.getByText('Lobby is open')).toBeVisible();
  });

  test('ends 15 minutes later', async ({ backend, page }) => {
    await backend.setTime(Date.now() + 15 * MINUTE_MS);

    await page.reload();

    await expect(page.getByRole('heading', { name: 'This key is no longer valid' })).toBeVisible();
  });
});

test.describe('a key for Tuesdays and Thursdays from 12:00 to 14:00', () => {
  async function openKeyAtTime(backend, page, time) {
    await backend.setTime(time);
    const { key } = await createGuestKey(backend, {
      startsAt: '2030-06-01T00:00:00-07:00',
      endsAt: '2030-06-30T00:00:00-07:00',
      weeklyHours: { weekdays: ['tue', 'thu'], startTime: '12:00', endTime: '14:00' },
    });
    await page.goto(key.url);
  }

  test('says when it next works outside those hours', async ({ backend, page }) => {
    await openKeyAtTime(backend, page, '2030-06-04T14:00:00-07:00');

    await expect(page.getByRole('status')).toContainText(
      'This key next worksThu, Jun 6 at 12:00 PM',
    );
    await expect(page.getByRole('button')).toHaveCount(0);
  });

  test('offers its doors within those hours', async ({ backend, page }) => {
    await openKeyAtTime(backend, page, '2030-06-06T12:00:00-07:00');

    await expect(page.getByRole('button', { name: 'Open Gate' })).toBeVisible();
  });
});

test('a weekly key in Vancouver shows UTC-7 times in January 2027', async ({ backend, page }) => {
  await backend.setTime('2027-01-12T15:30:00Z');
  const input = {
    startsAt: '2027-01-12T15:00:00Z',
    endsAt: '2027-01-12T20:00:00Z',
    weeklyHours: { weekdays: ['tue'], startTime: '09:00', endTime: '11:00' },
  };
  const { key } = await createGuestKey(backend, input, { timezone: 'America/Vancouver' });

  await page.goto(key.url);

  await expect(page.getByRole('status')).toContainText('Today at 9:00 AM');
  await expect(page.getByText('Today, 8:00 AM – 1:00 PM')).toBeVisible();
});
