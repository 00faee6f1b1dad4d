import { randomUUID } from 'node:crypto';
import { moveOut } from '@foyer/api/test/resident-factories';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';
import { PORTAL_POLL_INTERVAL_MS, shortenIntervals } from './support/timers';

function getList(page, name) {
  return page.getByRole('list', { name });
}

test('the checklist marks the steps that are done', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createDoor();

  await openPortal(page, community.manager);

  const steps = getList(page, 'Set-up checklist').getByRole('listitem');
  await expect(steps.filter({ hasText: 'Done' })).toHaveText([/Add your doors/]);
});

test('a live community has no checklist', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await Promise.all([community.createOnlineDoor(), community.createResident()]);

  await openPortal(page, community.manager);

  await expect(page.getByRole('group', { name: 'Devices online' })).toContainText('1 of 1');
  await expect(getList(page, 'Set-up checklist')).toBeHidden();
});

test('the share of joined units is rounded down', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await Promise.all([
    community.createResident(),
    community.createResident(),
    community.createUnit(),
  ]);

  await openPortal(page, community.manager);

  await expect(page.getByRole('group', { name: 'Units joined' })).toContainText('66%');
});

test('only paired devices are listed as offline', async ({ page, backend }) => {
  await shortenIntervals(page, [PORTAL_POLL_INTERVAL_MS]);
  const community = await backend.createCommunity();
  await community.createDoor({ name: 'Lobby' });
  const door = await community.createOnlineDoor({ name: 'Garage' });
  await openPortal(page, community.manager);

  await door.stopController();

  await expect(getList(page, 'Needs attention').getByRole('listitem')).toHaveText([
    /Garage is offline/,
  ]);
});

test('another community’s item opens in that community', async ({ page, backend }) => {
  const { manager } = await backend.createCommunity();
  const otherCommunity = await backend.createCommunity({ name: 'Willow Yard' });
  await otherCommunity.createManager({ email: manager.email });
  const unit = await otherCommunity.createUnit({ label: '4B' });
  await moveOut(otherCommunity, await otherCommunity.createResident({ unit }));
  await openPortal(page, manager);

  const card = page.getByRole('group', { name: 'Willow Yard' });
  await card.getByRole('link', { name: 'Move-out: Ana Silva' }).click();

  await expect(page.getByRole('dialog', { name: 'North 4B' })).toContainText('Ana Silva');
});

test.describe('in a browser in another time zone', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('the chart counts an entry on the community’s day', async ({ page, backend }) => {
    await backend.setTime('2030-03-05T08:00:00+09:00');
    const community = await backend.createCommunity({ timezone: 'Asia/Tokyo' });
    const door = await community.createOnlineDoor();
    await community.manager.post(`${community.path}/doors/${door.id}/unlock`, {
      requestId: randomUUID(),
    });

    await openPortal(page, community.manager);

    const days = getList(page, 'Entries per day').getByRole('listitem');
    await expect(days.last()).toHaveText('Tue Mar 5 1');
  });
});
