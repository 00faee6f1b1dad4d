import { ENTRY_PHOTO } from '@foyer/api/test/test-kiosks';
import { createTicket } from '@foyer/api/test/ticket-factories';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

async function createStaffMember(community, role, options = {}) {
  const member = await community.createManager(options);
  const memberPath = `${community.path}/memberships/${member.membershipId}`;
  await community.manager.patch(memberPath, { role }).expect(204);
  return member;
}

test('a concierge files a ticket for a unit, with a photo', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createUnit({ label: '101' });
  await openPortal(page, await createStaffMember(community, 'concierge'), '/manage/tickets');

  await clickButton(page, 'New ticket');
  await page.getByLabel('For', { exact: true }).selectOption('Unit');
  await page.getByLabel('Unit', { exact: true }).selectOption('North 101');
  await page.getByLabel('Description').fill('Water is coming through the ceiling');
  await page
    .locator('[type=file]')
    .setInputFiles({ name: 'leak.jpg', mimeType: 'image/jpeg', buffer: ENTRY_PHOTO });
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await clickButton(page, 'File ticket');

  await expect(
    page.getByRole('dialog', { name: 'North 101' }).getByRole('link', { name: 'Open photo 1' }),
  ).toBeVisible();
});

test('a manager assigns two tickets that arrive while the page is open', async ({
  page,
  backend,
}) => {
  const community = await backend.createCommunity();
  await createStaffMember(community, 'technician', { displayName: 'Theo Novak' });
  await openPortal(page, community.manager, '/manage/tickets');
  await createTicket(community, await community.createResident());
  await createTicket(community, community.manager, { location: 'Lobby', priority: 'urgent' });
  await expect(page.getByText('2 tickets')).toBeVisible();

  await page.getByLabel('Select all').check();
  await clickButton(page, 'Assign or prioritize');
  await page.getByLabel('Assignee').selectOption('Theo Novak');
  await clickButton(page, 'Save');

  await expect(page.locator('tbody tr')).toHaveText([
    /Assigned.*Theo Novak/,
    /Assigned.*Theo Novak/,
  ]);
});

test.describe('a technician’s internal comment', () => {
  function getLastEntry(page) {
    return page.getByRole('dialog').locator('ol li').last();
  }

  test.beforeEach(async ({ page, backend }) => {
    const community = await backend.createCommunity();
    const ticket = await createTicket(community, await community.createResident());
    const technician = await createStaffMember(community, 'technician');
    await openPortal(page, technician, `/manage/tickets?ticket=${ticket.id}`);
    await page.getByLabel('Comment').fill('Bring a new cartridge');
    await page.getByLabel('Internal').check();
    await clickButton(page, 'Add internal comment');
  });

  test('is marked as internal in the timeline', async ({ page }) => {
    await expect(getLastEntry(page)).toHaveText(/^Internal comment.*Bring a new cartridge/);
  });

  test('has no axe violation', async ({ page }) => {
    await getLastEntry(page).getByText('Bring a new cartridge').waitFor();

    expect(await findAxeViolations(page)).toEqual([]);
  });
});

async function openAssignedTicket(page, backend) {
  const community = await backend.createCommunity();
  const { manager } = community;
  const ticket = await createTicket(community, await community.createResident());
  await manager.post(`${ticket.path}/transitions`, { state: 'assigned' });
  await openPortal(page, manager, `/manage/tickets?ticket=${ticket.id}`);
}

test('a double click on Start work sends one request', async ({ page, backend }) => {
  await openAssignedTicket(page, backend);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.getByRole('button', { name: 'Start work' }).dblclick();
  await page.getByRole('button', { name: 'Mark resolved' }).waitFor();

  expect(requestUrls.filter((url) => url.endsWith('/transitions'))).toHaveLength(1);
});

test('the link to a timeline’s author asks before it discards a comment', async ({
  page,
  backend,
}) => {
  await openAssignedTicket(page, backend);
  await page.getByLabel('Comment', { exact: true }).fill('Ordered the part');

  await page.getByRole('listitem').getByRole('link', { name: 'Morgan Reyes' }).click();
  await clickButton(page, 'Discard');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Morgan Reyes');
});
