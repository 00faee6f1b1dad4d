import { createUnpairedKiosk } from '@foyer/api/test/test-kiosks';
import { expect } from '@playwright/test';
import { confineWebRtc, getInboundStatistic } from '../support/loopback-webrtc';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { getHeading, getStartHeading, openKiosk } from './support/kiosk';
import { openPortal } from './support/portal';

test('pairs with a manager’s code and stays paired after a reload', async ({ backend, page }) => {
  const community = await backend.createCommunity();
  const { pairingCode } = await createUnpairedKiosk(
    community.manager,
    await community.createDoor(),
  );
  await page.goto('/kiosk');
  await page.getByLabel('Pairing code').fill(pairingCode.toLowerCase());
  await clickButton(page, 'Pair kiosk');
  await getStartHeading(page).waitFor();

  await page.reload();

  await expect(getStartHeading(page)).toBeVisible();
});

test('explains a wrong pairing code', async ({ page }) => {
  await page.goto('/kiosk');
  await page.getByLabel('Pairing code').fill('AAAA-AAAA-AAAA');

  await clickButton(page, 'Pair kiosk');

  await expect(page.getByText('That pairing code is wrong, used or expired.')).toBeVisible();
});

test('asks for a code again once it is unpaired', async ({ backend, page }) => {
  const { community, kiosk } = await openKiosk(backend, page);

  await community.manager.delete(`${community.path}/kiosks/${kiosk.id}/device`);

  await expect(getHeading(page, 'Set up this kiosk')).toBeVisible();
});

test('the keypad lists the exact unit first', async ({ backend, page }) => {
  await openKiosk(backend, page);

  for (const digit of '204') await clickButton(page, digit);

  await expect(page.getByRole('listitem')).toHaveText([/North 204/, /East 1204/]);
});

test('search ignores case, accents and punctuation', async ({ backend, page }) => {
  const { updateSettings } = await openKiosk(backend, page);
  await updateSettings({ listedInDirectory: true });
  const expectedUnitByQuery = {
    "jose o'neill": /North 204/,
    'Apt #3b': /North 3-B/,
    Apt1204: /East 1204/,
    'N-204': /North 204/,
  };

  for (const [query, expectedUnit] of Object.entries(expectedUnitByQuery)) {
    await page.getByLabel('Who are you visiting?').fill(query);

    await expect(page.getByRole('listitem')).toHaveText([expectedUnit]);
  }
});

test('the directory has no axe violation', async ({ backend, page }) => {
  await openKiosk(backend, page);

  expect(await findAxeViolations(page)).toEqual([]);
});

test('the calling screen has no axe violation', async ({ backend, page }) => {
  await openKiosk(backend, page);

  await clickButton(page, 'Call North 204');
  await getHeading(page, 'Calling North 204').waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('the PIN screen fits a display of 360 × 640', async ({ backend, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openKiosk(backend, page);

  await clickButton(page, 'I have a PIN');

  await expect(page.getByRole('button', { name: 'Open door' })).toBeInViewport({ ratio: 1 });
});

test('a call has video before Accept, and audio both ways after it', async ({
  backend,
  page,
  openPhone,
}) => {
  const { resident } = await openKiosk(backend, page);
  const phone = await openPhone(resident);
  await phone.evaluate(confineWebRtc);

  await clickButton(page, 'Call North 204');

  await expect.poll(() => getInboundStatistic(phone, 'video', 'framesDecoded')).toBeGreaterThan(5);
  await expect(phone.locator('video')).toBeVisible();
  expect(await getInboundStatistic(page, 'audio', 'packetsReceived')).toBe(0);
  expect(await getInboundStatistic(phone, 'audio', 'packetsReceived')).toBe(0);

  await clickButton(phone, 'Accept');

  await expect(getHeading(page, 'Connected to North 204')).toBeVisible();
  await expect
    .poll(() => getInboundStatistic(page, 'audio', 'totalAudioEnergy'))
    .toBeGreaterThan(0);
  await expect
    .poll(() => getInboundStatistic(phone, 'audio', 'totalAudioEnergy'))
    .toBeGreaterThan(0);
  expect(await getInboundStatistic(page, 'video', 'packetsReceived')).toBe(0);
});

test('a visitor is let in although the camera has failed', async ({ backend, page, openPhone }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('No device'));
  });
  const { resident, door } = await openKiosk(backend, page);
  const phone = await openPhone(resident);
  await phone.evaluate(confineWebRtc);
  await clickButton(page, 'Call North 204');

  await clickButton(phone, 'Open door');

  await expect(getHeading(page, 'The door is open')).toBeVisible();
  expect(await door.getPulseCount()).toBe(1);
});

test('says "unavailable" for Do Not Disturb, then returns to the start', async ({
  backend,
  page,
}) => {
  await page.clock.install();
  const { updateSettings } = await openKiosk(backend, page);
  await updateSettings({ dnd: true });

  await clickButton(page, 'Call North 204');
  await expect(getHeading(page, 'The resident is unavailable')).toBeVisible();
  await page.clock.fastForward(8000);

  await expect(getStartHeading(page)).toBeVisible();
});

test('says "No answer" after 30 seconds', async ({ backend, page }) => {
  const { listCalls } = await openKiosk(backend, page);
  await clickButton(page, 'Call North 204');
  await expect.poll(listCalls).toMatchObject({ activeCalls: [{}] });

  await backend.setTime(Date.now() + 30_000);

  await expect(getHeading(page, 'No answer')).toBeVisible();
});

test('a call carries the camera’s photo', async ({ backend, page }) => {
  const { listCalls } = await openKiosk(backend, page);
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.5);

  await clickButton(page, 'Call North 204');

  await expect.poll(listCalls).toMatchObject({ activeCalls: [{ photoUrl: expect.any(String) }] });
});

test('a removed camera preview releases the stream', async ({ backend, page }) => {
  await openKiosk(backend, page);
  const preview = await page.locator('video').elementHandle();
  await expect.poll(() => preview.evaluate((video) => video.srcObject !== null)).toBe(true);

  await clickButton(page, 'Call North 204');

  await expect.poll(() => preview.evaluate((video) => video.srcObject)).toBeNull();
});

for (const [action, interruptCall] of Object.entries({
  Cancel: (page) => clickButton(page, 'Cancel call'),
  'a reload': (page) => page.reload(),
})) {
  test(`${action} ends a ringing call as missed`, async ({ backend, page }) => {
    const { listCalls } = await openKiosk(backend, page);
    await clickButton(page, 'Call North 204');
    await expect.poll(listCalls).toMatchObject({ activeCalls: [{}] });

    await interruptCall(page);

    await expect.poll(listCalls).toMatchObject({ activeCalls: [], missedCalls: [{}] });
  });
}

test('a second tap on Cancel call does not reach the start screen', async ({ backend, page }) => {
  await page.clock.install();
  await openKiosk(backend, page);
  const unitButton = await page.getByRole('button', { name: 'Call East 1204' }).boundingBox();
  await clickButton(page, 'Call North 204');
  await page.getByRole('button', { name: 'Cancel call' }).hover();
  await page.clock.pauseAt(Date.now() + 10_000);

  await page.mouse.down();
  await page.mouse.up();
  await getStartHeading(page).waitFor();
  await page.mouse.click(unitButton.x + 50, unitButton.y + 50);

  await expect(getStartHeading(page)).toBeVisible();
});

test('a missing microphone is shown to the visitor and in the portal', async ({
  backend,
  page,
  context,
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('No device'));
  });
  const { community } = await openKiosk(backend, page);
  const portal = await context.newPage();

  await clickButton(page, 'Call North 204');
  await expect(page.getByText('This kiosk’s microphone is off')).toBeVisible();
  await openPortal(portal, community.manager, '/manage/doors');

  await expect(portal.getByText('No microphone')).toBeVisible();
});
