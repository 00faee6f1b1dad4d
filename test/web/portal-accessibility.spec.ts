import { randomUUID } from 'node:crypto';
import { issueKey } from '@foyer/api/test/key-factories';
import { createPairedKiosk, placeCall } from '@foyer/api/test/test-kiosks';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { test } from './support/fixtures';
import { findHorizontalOverflow } from './support/overflow';
import { followSidebarLink, openPortal } from './support/portal';

const PAGE_COUNT = 20;
const MAX_TAB_PRESS_COUNT = 200;
/** The axe rules whose result depends on the color scheme. */
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];
const LONG_NAME = 'The Residences at North Maple Court and Lakeshore Promenade';

test.beforeEach(async ({ page, backend }) => {
  const community = await backend.createCommunity({ name: LONG_NAME });
  const resident = await community.createResident({ displayName: LONG_NAME });
  const door = await community.createOnlineDoor({ name: LONG_NAME });
  await resident.post(`${community.path}/doors/${door.id}/unlock`, { requestId: randomUUID() });
  await issueKey(resident, [door]);
  await placeCall(await createPairedKiosk(community.manager, door), resident.unit.id);
  await openPortal(page, community.manager);
});

/** Opens each page of the sidebar, and returns the results of `findProblems` with the page's name. */
async function collectProblems(page, findProblems) {
  const links = page.getByRole('navigation', { name: 'Portal' }).getByRole('link');
  await expect(links).toHaveCount(PAGE_COUNT);
  const problems = [];
  for (const pageName of await links.allInnerTexts()) {
    await followSidebarLink(page, pageName);
    problems.push(...(await findProblems(page)).map((problem) => `${pageName}: ${problem}`));
  }
  return problems;
}

/** Presses Tab from the skip link to the end of the page, and returns the controls that it missed. */
async function findUnreachableControls(page) {
  const pendingControls = await page.locator('main').evaluateHandle((mainElement) => {
    // Arrow keys, not Tab, reach the unselected members of a tab list or radio group.
    const selector =
      ':is(a[href], button, input, select, textarea):not(:disabled, [aria-hidden], [role=tab][aria-selected=false], [type=radio]:not(:checked))';
    const controls = new Set(
      [...mainElement.querySelectorAll(selector)].filter((control) => control.checkVisibility()),
    );
    mainElement.addEventListener('focusin', (event) => controls.delete(event.target));
    return controls;
  });

  await page.getByRole('link', { name: 'Skip to content' }).press('Enter');
  await expect(page.locator('main')).toBeFocused();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await pendingControls.evaluate((controls) => controls.size === 0)) break;
    await page.keyboard.press('Tab');
  }
  return pendingControls.evaluate((controls) => [...controls].map((control) => control.outerHTML));
}

async function findNarrowWindowOverflow(page) {
  const originalSize = page.viewportSize();
  await page.setViewportSize({ width: 360, height: 640 });
  const problems = await findHorizontalOverflow(page);
  await page.setViewportSize(originalSize);
  return problems;
}

test('no portal page has an axe violation', async ({ page }) => {
  await expect(page.locator('html')).toHaveAttribute('data-theme', 'light');

  expect(await collectProblems(page, findAxeViolations)).toEqual([]);
});

test('every portal page has enough contrast in the dark scheme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('html')).toHaveAttribute('data-theme', 'dark');

  expect(await collectProblems(page, () => findAxeViolations(page, COLOR_RULE_IDS))).toEqual([]);
});

test('Tab reaches every control of every portal page', async ({ page }) => {
  expect(await collectProblems(page, findUnreachableControls)).toEqual([]);
});

test('every portal page fits a window of 360 px', async ({ page }) => {
  expect(await collectProblems(page, findNarrowWindowOverflow)).toEqual([]);
});
