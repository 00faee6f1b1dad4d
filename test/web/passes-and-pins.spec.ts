import { issuePass } from '@foyer/api/test/key-factories';
import { createPairedKiosk, enterPin } from '@foyer/api/test/test-kiosks';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton, pressButton } from './support/buttons';
import { test } from './support/fixtures';
import { getHeading, getStartHeading, openKiosk } from './support/kiosk';
import { openPortal } from './support/portal';

async function createKioskCommunity(backend) {
  const community = await backend.createCommunity();
  const door = await community.createOnlineDoor({ name: 'Gate' });
  return { community, door, kiosk: await createPairedKiosk(community.manager, door) };
}

function getCardPin(page) {
  return page.getByRole('article').getByText(/^\d{4} \d{4}$/);
}

async function enterDeliveryPin(backend, page, purpose) {
  const { community, door, resident } = await openKiosk(backend, page);
  const pass = await issuePass(community.manager, [door], { purpose });
  await clickButton(page, 'Delivery');
  await getHeading(page, 'Enter your delivery PIN').waitFor();
  await page.keyboard.type(`${pass.pin}\n`);
  return { community, resident };
}

test.describe('a pass from the portal’s tour preset', () => {
  async function issueTourPass(page, community) {
    await openPortal(page, community.manager, '/manage/passes');
    await clickButton(page, 'Issue a pass');
    await page.getByLabel('Who is it for?').fill('Dana Whitfield');
    await page.getByLabel('Kind').selectOption('Tour');
    await pressButton(page, 'Issue pass');
    return getCardPin(page).innerText();
  }

  test('opens a door with its PIN', async ({ page, backend }) => {
    const { community, kiosk } = await createKioskCommunity(backend);

    const pin = await issueTourPass(page, community);

    expect((await enterPin(kiosk, pin)).status).toBe(204);
  });

  test('has no axe violation on its card', async ({ page, backend }) => {
    await issueTourPass(page, (await createKioskCommunity(backend)).community);

    expect(await findAxeViolations(page)).toEqual([]);
  });
});

test('the portal renews a pass', async ({ page, backend }) => {
  const { community, door } = await createKioskCommunity(backend);
  const pass = await issuePass(community.manager, [door]);
  await openPortal(page, community.manager, `/manage/passes?passId=${pass.id}`);

  await pressButton(page, 'Renew');
  await pressButton(page, 'Renew pass');
  await page.getByText('Pass renewed').waitFor();

  const { endsAt } = (await community.manager.get(pass.path)).body;
  expect(Date.parse(endsAt)).toBeGreaterThan(Date.parse(pass.endsAt));
});

test.describe('a resident’s PIN card', () => {
  async function createPinCard(page, community) {
    const resident = await community.createResident();
    await openPortal(page, community.manager, `/manage/units?unit=${resident.unit.id}`);
    await pressButton(page, 'Personal PIN');
    await clickButton(page, 'Create PIN');
    return getCardPin(page).innerText();
  }

  test('prints alone', async ({ page, backend }) => {
    await createPinCard(page, (await createKioskCommunity(backend)).community);

    await page.emulateMedia({ media: 'print' });

    expect(await page.locator('body').innerText()).toMatch(
      /^Ana Silva\s+\d{4} \d{4}\s+Type this PIN.+office\.$/,
    );
  });

  test('shows a PIN that opens a door', async ({ page, backend }) => {
    const { community, kiosk } = await createKioskCommunity(backend);

    const pin = await createPinCard(page, community);

    expect((await enterPin(kiosk, pin)).status).toBe(204);
  });
});

test('a carrier who enters under Delivery notifies a unit', async ({ page, backend }) => {
  const { community, resident } = await enterDeliveryPin(backend, page, 'carrier');
  await page.getByRole('checkbox', { name: 'North 204' }).check();

  await clickButton(page, 'Notify 1 unit');
  await getHeading(page, 'Thank you').waitFor();

  expect((await resident.get(`${community.path}/notifications`)).body.items).toMatchObject([
    { title: 'A parcel has arrived' },
  ]);
});

test('a carrier’s list of units has no axe violation', async ({ page, backend }) => {
  await enterDeliveryPin(backend, page, 'carrier');

  await page.getByRole('checkbox', { name: 'North 204' }).check();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('another PIN under Delivery only opens the door', async ({ page, backend }) => {
  await enterDeliveryPin(backend, page, 'vendor');

  await getHeading(page, 'The door is open').waitFor();

  await expect(getStartHeading(page)).toBeVisible();
});
