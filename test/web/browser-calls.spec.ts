import { createPairedKiosk, placeCall } from '@foyer/api/test/test-kiosks';
import { LOCALES } from '@foyer/contracts/locales';
import { expect } from '@playwright/test';
import { MAX_KEY_PAGE_SCRIPT_KILOBYTES, measureCallPageLoad } from '../support/key-page-load';
import { confineWebRtc, getInboundStatistic } from '../support/loopback-webrtc';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { getHeading, openKiosk } from './support/kiosk';
import { openPortal } from './support/portal';

async function waitForLink(backend, { email }) {
  await expect.poll(() => backend.listMessages(email)).toHaveLength(1);
  const [{ text }] = await backend.listMessages(email);
  return text.match(/http\S+/)[0];
}

/** `page` is the kiosk, and `phone` shows the link that its call has sent. */
async function openLinkedCall(backend, page) {
  const { resident, door } = await openKiosk(backend, page);
  const phone = await page.context().newPage();
  await phone.addInitScript(confineWebRtc);
  await clickButton(page, 'Call North 204');
  await phone.goto(await waitForLink(backend, resident));
  return { phone, door };
}

test.describe('a call link', () => {
  test('carries audio both ways after Accept', async ({ backend, page }) => {
    const { phone } = await openLinkedCall(backend, page);
    await phone.getByLabel('Live video').waitFor();

    await clickButton(phone, 'Accept');

    for (const side of [page, phone]) {
      await expect
        .poll(() => getInboundStatistic(side, 'audio', 'totalAudioEnergy'))
        .toBeGreaterThan(0);
    }
  });

  test('opens the door', async ({ backend, page }) => {
    const { phone, door } = await openLinkedCall(backend, page);

    await clickButton(phone, 'Open door');
    await getHeading(page, 'The door is open').waitFor();

    expect(await door.getPulseCount()).toBe(1);
  });

  test('says only that the call has ended once the door is open', async ({ backend, page }) => {
    const { phone } = await openLinkedCall(backend, page);

    await clickButton(phone, 'Open door');

    await expect(phone.getByRole('main')).toHaveText('This call has ended', { useInnerText: true });
  });

  test('sends a reply that the kiosk shows after the hang-up', async ({ backend, page }) => {
    const { phone } = await openLinkedCall(backend, page);

    await clickButton(phone, 'Coming down');
    await clickButton(phone, 'Hang up');

    await page.getByRole('button', { name: 'Done' }).waitFor();
    await expect(getHeading(page, 'Coming down')).toBeVisible();
  });

  test('tells both sides when the door fails', async ({ backend, page }) => {
    const { phone, door } = await openLinkedCall(backend, page);
    await door.stopController();

    await clickButton(phone, 'Open door');

    await expect(getHeading(page, 'The door didn’t open')).toBeVisible();
    await expect(phone.getByText('Door did not respond')).toBeVisible();
  });

  test('has no axe violation while it shows live video', async ({ backend, page }) => {
    const { phone } = await openLinkedCall(backend, page);
    await phone.getByLabel('Live video').waitFor();

    expect(await findAxeViolations(phone)).toEqual([]);
  });

  for (const locale of LOCALES) {
    test.describe(`in ${locale}`, () => {
      test.use({ locale });

      test('shows the photo within the key page’s JavaScript budget', async ({ backend, page }) => {
        const community = await backend.createCommunity();
        const resident = await community.createResident();
        const kiosk = await createPairedKiosk(community.manager, await community.createDoor());
        await placeCall(kiosk, resident.unit.id).expect(201);

        const { scriptKilobytes } = await measureCallPageLoad(
          page,
          await waitForLink(backend, resident),
        );

        expect(scriptKilobytes).toBeGreaterThan(0);
        expect(scriptKilobytes).toBeLessThanOrEqual(MAX_KEY_PAGE_SCRIPT_KILOBYTES);
      });
    });
  }
});

test.describe('a call to the office', () => {
  test('is answered in the portal, which opens the door', async ({ backend, page, context }) => {
    const { community } = await openKiosk(backend, page);
    const portal = await context.newPage();
    await portal.addInitScript(confineWebRtc);
    await openPortal(portal, community.manager);

    await clickButton(page, 'Call the office');
    await portal.getByLabel('Live video').waitFor();
    await clickButton(portal, 'Open door');

    await expect(getHeading(page, 'The door is open')).toBeVisible();
  });

  test('shows the after-hours number when nobody answers', async ({ backend, page }) => {
    const { community, kiosk } = await openKiosk(backend, page);
    const { manager, path } = community;
    await manager.patch(`${path}/kiosks/${kiosk.id}`, { afterHoursPhone: '(510) 555-0199' });
    await manager.patch(`${path}/membership`, { dnd: true });
    await page.reload();

    await clickButton(page, 'Call the office');

    await getHeading(page, 'The office is unavailable').waitFor();
    await expect(page.getByText('After hours, phone (510) 555-0199')).toBeVisible();
  });
});

test('the portal lists only the units that nobody can reach', async ({ backend, page }) => {
  const community = await backend.createCommunity();
  await community.createResident();
  await community.createUnit({ label: '3-B' });

  await openPortal(page, community.manager, '/manage/unreachable-units');

  await expect(page.locator('tbody tr')).toHaveText([/North 3-B/]);
});
