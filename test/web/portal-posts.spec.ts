import { createClip } from '@foyer/api/test/video-clips';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton, confirmAction } from './support/buttons';
import { test } from './support/fixtures';
import { followSidebarLink, openPortal } from './support/portal';

async function startPost(page, community, title) {
  await openPortal(page, community.manager, '/manage/posts');
  await clickButton(page, 'New post');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Message').fill('From nine until noon.');
}

test.describe('an urgent notice for one building', () => {
  test.beforeEach(async ({ page, backend }) => {
    const community = await backend.createCommunity();
    await community.createResident();
    for (const building of ['North', 'South']) {
      const unit = await community.createUnit({ building, label: '7' });
      await community.manager
        .post(`${community.path}/units/${unit.id}/expected-residents`, {
          displayName: `Hannah ${building}`,
        })
        .expect(201);
    }
    await startPost(page, community, 'Water off');
    await page.getByRole('checkbox', { name: 'North' }).check();
    await page.getByRole('switch', { name: 'Urgent' }).click();
  });

  test('has no axe violation in its form', async ({ page }) => {
    expect(await findAxeViolations(page)).toEqual([]);
  });

  test('counts the households that it reached', async ({ page }) => {
    await clickButton(page, 'Post');

    await expect(page.getByRole('dialog', { name: 'Water off' })).toContainText(
      /Households\s*2\s*Sent\s*1/,
    );
  });

  test('gets door slips for that building’s unreached households', async ({ page }) => {
    await clickButton(page, 'Post');

    await clickButton(page, 'Door slips');

    await expect(page.getByRole('article')).toHaveText([/North 7\s*Urgent\s*Water off/]);
  });
});

test('a posted event shows its place and check-in code, also after a reload', async ({
  page,
  backend,
}) => {
  await startPost(page, await backend.createCommunity(), 'Potluck');
  await page.getByLabel('Kind', { exact: true }).selectOption('Event');
  await page.getByLabel('Starts').fill('2040-03-05T18:00');
  await page.getByLabel('Place').fill('Courtyard');
  await clickButton(page, 'Post');
  const panel = page.getByRole('dialog', { name: 'Potluck' });
  await panel.waitFor();

  await page.reload();

  await expect(panel).toContainText(/Mar 5, 2040 at 6:00 PM\s*Place\s*Courtyard/);
  await expect(panel.getByRole('img', { name: 'Check-in QR code' })).toBeVisible();
});

test('a half-typed end time is refused', async ({ page, backend }) => {
  await startPost(page, await backend.createCommunity(), 'Water off');

  await page.getByLabel('Ends').pressSequentially('03');
  await clickButton(page, 'Post');

  await expect(page.getByLabel('Ends')).toHaveAccessibleDescription('Enter a valid date and time');
});

test('an uploaded video becomes playable without a reload', async ({ page, backend }) => {
  test.slow();
  await openPortal(page, (await backend.createCommunity()).manager, '/manage/posts');
  await clickButton(page, 'Upload video');
  const buffer = await createClip({ size: '64x36' });
  await page
    .getByLabel('Video', { exact: true })
    .setInputFiles({ name: 'tour.mp4', mimeType: 'video/mp4', buffer });
  await page.getByLabel('Title').fill('Lobby tour');

  await clickButton(page, 'Upload');
  await clickButton(page, 'Lobby tour');

  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 64, { timeout: 60_000 });
});

test('a manager deletes the two oldest posts at once', async ({ page, backend }) => {
  const { manager, path } = await backend.createCommunity();
  for (const title of ['First', 'Second', 'Third']) {
    await manager.post(`${path}/notices`, { kind: 'general', title, body: 'News' }).expect(201);
  }
  await openPortal(page, manager, '/manage/posts');
  const rows = page.locator('tbody tr');
  await page.getByLabel('Sort').selectOption('Oldest first');
  await expect(rows).toHaveText([/First/, /Second/, /Third/]);

  await rows.nth(0).getByRole('checkbox').check();
  await rows.nth(1).getByRole('checkbox').check();
  await confirmAction(page, 'Delete');

  await expect(rows).toHaveText([/Third/]);
});

test('Back asks before it discards a post', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await openPortal(page, community.manager, '/manage/account');
  await followSidebarLink(page, 'Posts');
  await clickButton(page, 'New post');
  await page.getByLabel('Title').fill('Water off');

  await page.evaluate(() => history.back());
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Title')).toHaveValue('Water off');
});
