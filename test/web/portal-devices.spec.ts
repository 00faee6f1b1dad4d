import { TestClient } from '@foyer/api/test/test-client';
import { createPairedKiosk } from '@foyer/api/test/test-kiosks';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton, confirmAction, pressButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';
import { PORTAL_POLL_INTERVAL_MS, shortenIntervals } from './support/timers';

async function openDevicePanel(page, community, deviceName) {
  await openPortal(page, community.manager, '/manage/doors');
  await clickButton(page, deviceName);
  return page.getByRole('dialog', { name: deviceName });
}

async function openDoorForm(page, community) {
  await openPortal(page, community.manager, '/manage/doors');
  await pressButton(page, 'Add door');
  const dialog = page.getByRole('dialog', { name: 'Add a door' });
  await expect(dialog.getByLabel('Name')).toBeFocused();
  return dialog;
}

test.describe('after a door is added by keyboard', () => {
  test.beforeEach(async ({ page, backend }) => {
    await openDoorForm(page, await backend.createCommunity());
    await page.keyboard.type('Garage\n');
    await expect(page.getByRole('dialog', { name: 'Garage' })).toBeFocused();
    await page.keyboard.press('Escape');
  });

  test('it is listed as not paired', async ({ page }) => {
    await expect(page.getByRole('row', { name: 'Garage' })).toContainText('Not paired');
  });

  test('focus returns to the page', async ({ page }) => {
    await expect(page.locator('main:focus-within')).toBeVisible();
  });
});

test('closing a panel after a reload moves focus to the page', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createDoor({ name: 'Garage' });
  const panel = await openDevicePanel(page, community, 'Garage');
  await expect(panel).toBeFocused();
  await page.reload();
  await expect(panel).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.locator('main')).toBeFocused();
});

test('closing a panel returns focus to its row', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createDoor({ name: 'Garage' });
  await expect(await openDevicePanel(page, community, 'Garage')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Garage' })).toBeFocused();
});

test.describe('a door form that lacks its building', () => {
  test.beforeEach(async ({ page, backend }) => {
    const dialog = await openDoorForm(page, await backend.createCommunity());
    await dialog.getByLabel('Name').fill('Lobby');
    await dialog.getByLabel('Who may open it').selectOption('Residents of one building');
    await clickButton(dialog, 'Add door');
    await dialog.getByRole('alert').waitFor();
  });

  test('marks that field and keeps the others', async ({ page }) => {
    await expect(page.getByLabel('Building')).toHaveAccessibleDescription(/Choose the building/);
    await expect(page.getByLabel('Name')).toHaveValue('Lobby');
  });

  test('has no axe violation', async ({ page }) => {
    expect(await findAxeViolations(page)).toEqual([]);
  });
});

test('closing an edited form asks before discarding it', async ({ page, backend }) => {
  const dialog = await openDoorForm(page, await backend.createCommunity());
  await page.keyboard.type('Lobby');

  await page.keyboard.press('Escape');
  await clickButton(page, 'Keep editing');

  await expect(dialog.getByLabel('Name')).toHaveValue('Lobby');
});

test('limiting a door to one building removes it for other residents', async ({
  page,
  backend,
}) => {
  const community = await backend.createCommunity();
  await community.createDoor({ name: 'Lobby' });
  await community.createUnit({ building: 'South' });
  const northResident = await community.createResident();
  const panel = await openDevicePanel(page, community, 'Lobby');

  await clickButton(page, 'Edit door');
  await page.getByLabel('Who may open it').selectOption('Residents of one building');
  await page.getByLabel('Building').selectOption('South');
  await clickButton(page, 'Save');

  await expect(panel).toContainText('Residents of South');
  expect((await northResident.get(`${community.path}/doors`)).body.items).toEqual([]);
});

/** Resolves with the door once its panel reports the opening. */
async function runTestUnlock(page, backend) {
  const community = await backend.createCommunity();
  const door = await community.createOnlineDoor({ name: 'Garage' });
  await openDevicePanel(page, community, 'Garage');
  await pressButton(page, 'Test unlock');
  await page.getByText('The door opened').waitFor();
  return door;
}

test('a test unlock pulses the relay', async ({ page, backend }) => {
  const door = await runTestUnlock(page, backend);

  expect(await door.getPulseCount()).toBe(1);
});

test('a button keeps the focus while its action runs', async ({ page, backend }) => {
  await runTestUnlock(page, backend);

  await expect(page.getByRole('button', { name: 'Test unlock' })).toBeFocused();
});

test('a door’s panel has no axe violation', async ({ page, backend }) => {
  await runTestUnlock(page, backend);

  expect(await findAxeViolations(page)).toEqual([]);
});

test('a door’s status follows its controller without a reload', async ({ page, backend }) => {
  await shortenIntervals(page, [PORTAL_POLL_INTERVAL_MS]);
  const community = await backend.createCommunity();
  const door = await community.createOnlineDoor({ name: 'Garage' });
  await openPortal(page, community.manager, '/manage/doors');
  const row = page.getByRole('row', { name: 'Garage' });
  await expect(row).toContainText('Online');

  await door.stopController();

  await expect(row).toContainText(/Offline(Today|Yesterday) at/);
});

test('a replacement pairing code disappears once it is used', async ({ page, backend }) => {
  await shortenIntervals(page, [PORTAL_POLL_INTERVAL_MS]);
  const community = await backend.createCommunity();
  await createPairedKiosk(community.manager, await community.createDoor(), 'Lobby tablet');
  const panel = await openDevicePanel(page, community, 'Lobby tablet');
  await clickButton(panel, 'Replace tablet');
  const codeFigure = panel.getByRole('figure', { name: 'Pairing code' });

  await new TestClient(backend.apiUrl)
    .post('/kiosk-devices', { pairingCode: await codeFigure.innerText() })
    .expect(201);

  await expect(codeFigure).toBeHidden();
});

test('the second click of a double click does not confirm the dialog that the first opened', async ({
  page,
  backend,
}) => {
  const community = await backend.createCommunity();
  await community.createDoor({ name: 'Garage' });
  await openDevicePanel(page, community, 'Garage');
  await clickButton(page, 'Retire door');
  const dialog = page.getByRole('alertdialog');

  await dialog.getByRole('button', { name: 'Retire door' }).dispatchEvent('click', { detail: 2 });
  await clickButton(dialog, 'Cancel');

  expect((await community.manager.get(`${community.path}/doors`)).body.items).toHaveLength(1);
});

test('a controller is unpaired after confirmation', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createOnlineDoor({ name: 'Garage' });
  const panel = await openDevicePanel(page, community, 'Garage');

  await confirmAction(page, 'Unpair');

  await expect(panel).toContainText('Not paired');
});

test('retiring a door removes it and its kiosk', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await createPairedKiosk(community.manager, await community.createDoor({ name: 'Garage' }));
  await openDevicePanel(page, community, 'Garage');

  await confirmAction(page, 'Retire door');

  await expect(page.getByText('Garage retired')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/No doors yet.*No kiosks yet/);
});

test('a new kiosk comes online with the code that the portal shows', async ({ page, backend }) => {
  await shortenIntervals(page, [PORTAL_POLL_INTERVAL_MS]);
  const community = await backend.createCommunity();
  await community.createDoor();
  await openPortal(page, community.manager, '/manage/doors');
  await clickButton(page, 'Add kiosk');
  await page.getByLabel('Name').fill('Front gate');
  await clickButton(page.getByRole('dialog'), 'Add kiosk');
  await clickButton(page, 'Pair tablet');
  const pairingCode = await page.getByLabel('Pairing code').innerText();

  const tablet = await page.context().newPage();
  await tablet.goto('/kiosk');
  await tablet.getByLabel('Pairing code').fill(pairingCode);
  await clickButton(tablet, 'Pair kiosk');

  await expect(page.getByRole('dialog', { name: 'Front gate' })).toContainText('Online');
  await expect(page.getByLabel('Pairing code')).toBeHidden();
});

test.describe('a paired kiosk', () => {
  test.beforeEach(async ({ page, backend }) => {
    const community = await backend.createCommunity();
    await createPairedKiosk(community.manager, await community.createDoor(), 'Front gate');
    await openDevicePanel(page, community, 'Front gate');
  });

  test('is renamed', async ({ page }) => {
    await clickButton(page, 'Edit');
    await page.getByRole('textbox', { name: 'Name' }).fill('Side gate');
    await clickButton(page, 'Save');

    await expect(page.getByRole('dialog', { name: 'Side gate' })).toBeVisible();
  });

  test('is unpaired', async ({ page }) => {
    await confirmAction(page, 'Unpair');

    await expect(page.getByRole('dialog')).toContainText('Not paired');
  });

  test('is retired', async ({ page }) => {
    await confirmAction(page, 'Retire kiosk');

    await expect(page.getByText('No kiosks yet')).toBeVisible();
  });
});
