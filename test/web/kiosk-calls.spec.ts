import { expect } from '@playwright/test';
import { confineWebRtc, getInboundStatistic } from '../support/loopback-webrtc';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { getHeading, getStartHeading, openKiosk } from './support/kiosk';
import { openPortal } from './support/portal';

/** `page` is the kiosk, and `phone` is the preview of the app that it rings. */
async function callApp(backend, page, openPhone) {
  const { resident, door } = await openKiosk(backend, page);
  const phone = await openPhone(resident);
  await phone.evaluate(confineWebRtc);
  await clickButton(page, 'Call North 204');
  return { phone, door };
}

function waitForVideoFrames(phone) {
  return expect.poll(() => getInboundStatistic(phone, 'video', 'framesDecoded')).toBeGreaterThan(5);
}

test('a ringing call carries video and no audio', async ({ backend, page, openPhone }) => {
  const { phone } = await callApp(backend, page, openPhone);

  await waitForVideoFrames(phone);

  await expect(phone.locator('video')).toBeVisible();
  for (const peer of [page, phone]) {
    expect(await getInboundStatistic(peer, 'audio', 'packetsReceived')).toBe(0);
  }
});

test('Accept adds only audio, in both directions', async ({ backend, page, openPhone }) => {
  const { phone } = await callApp(backend, page, openPhone);
  await waitForVideoFrames(phone);

  await clickButton(phone, 'Accept');
  await getHeading(page, 'Connected to North 204').waitFor();

  for (const peer of [page, phone]) {
    await expect
      .poll(() => getInboundStatistic(peer, 'audio', 'totalAudioEnergy'))
      .toBeGreaterThan(0);
  }
  expect(await getInboundStatistic(page, 'video', 'packetsReceived')).toBe(0);
});

test.describe('without a camera and a microphone', () => {
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('No device'));
    }),
  );

  test('a visitor is still let in', async ({ backend, page, openPhone }) => {
    const { phone, door } = await callApp(backend, page, openPhone);

    await clickButton(phone, 'Open door');

    await expect(getHeading(page, 'The door is open')).toBeVisible();
    expect(await door.getPulseCount()).toBe(1);
  });

  test('a visitor is told that the microphone is off', async ({ backend, page }) => {
    await openKiosk(backend, page);

    await clickButton(page, 'Call North 204');

    await expect(page.getByText('This kiosk’s microphone is off')).toBeVisible();
  });

  test('the portal shows the fault', async ({ backend, page, context }) => {
    const { community } = await openKiosk(backend, page);
    const portal = await context.newPage();

    await clickButton(page, 'Call North 204');
    await openPortal(portal, community.manager, '/manage/doors');

    await expect(portal.getByText('No microphone')).toBeVisible();
  });
});

test.describe('a call to a resident with Do Not Disturb', () => {
  test.beforeEach(async ({ backend, page }) => {
    await page.clock.install();
    const { updateSettings } = await openKiosk(backend, page);
    await updateSettings({ dnd: true });
    await clickButton(page, 'Call North 204');
  });

  test('says "unavailable"', async ({ page }) => {
    await expect(getHeading(page, 'The resident is unavailable')).toBeVisible();
  });

  test('returns to the start screen after 8 seconds', async ({ page }) => {
    await getHeading(page, 'The resident is unavailable').waitFor();

    await page.clock.fastForward(8000);

    await expect(getStartHeading(page)).toBeVisible();
  });
});

test('the calling screen has no axe violation', async ({ backend, page }) => {
  await openKiosk(backend, page);

  await clickButton(page, 'Call North 204');
  await getHeading(page, 'Calling North 204').waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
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
