import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { getLoopbackUrl, listenOnLoopback } from '../support/loopback';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { followSidebarLink, openPortal, signInToPortal } from './support/portal';
import { PORTAL_POLL_INTERVAL_MS, shortenIntervals } from './support/timers';

function signIn(page, backend, { email }) {
  return signInToPortal(page, email, () => backend.getSignInCode(email));
}

async function submitWrongCode(page, backend) {
  const { email } = (await backend.createCommunity()).manager;
  await page.goto('/manage');
  await signInToPortal(page, email, async () =>
    (await backend.getSignInCode(email)) === '000000' ? '111111' : '000000',
  );
}

function getTitle(page) {
  return page.getByRole('heading', { level: 1 });
}

test('signing in shows the page that was requested', async ({ page, backend }) => {
  const { manager } = await backend.createCommunity();
  await page.goto('/manage/settings');

  await signIn(page, backend, manager);

  await expect(getTitle(page)).toHaveText('Settings');
});

test('a refused code leads on to the long code', async ({ page, backend }) => {
  await submitWrongCode(page, backend);

  await page.getByRole('button', { name: 'Use the long code' }).click();

  await expect(page.getByLabel('Long code')).toBeEmpty();
});

test('a wrong code is explained at its field', async ({ page, backend }) => {
  await submitWrongCode(page, backend);

  await expect(page.getByLabel('6-digit code')).toHaveAccessibleDescription(/code/);
});

test('the sign-in screen has no axe violation', async ({ page }) => {
  await page.goto('/manage');
  await page.getByLabel('Email or phone number').waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('the code screen has no axe violation with its error', async ({ page, backend }) => {
  await submitWrongCode(page, backend);
  await page.getByText('That code is wrong').waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('the screen for non-managers has no axe violation', async ({ page, backend }) => {
  await openPortal(page, await backend.createUser());
  await page.getByLabel('Staff invite code').waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('signing out revokes the session', async ({ page, backend }) => {
  const { manager } = await backend.createCommunity();
  await openPortal(page, manager);

  await clickButton(page, 'Sign out');

  await expect(getTitle(page)).toHaveText('Sign in');
  expect((await manager.get('/users/me')).status).toBe(401);
});

test('a session that is revoked elsewhere returns to sign-in', async ({ page, backend }) => {
  await shortenIntervals(page, [PORTAL_POLL_INTERVAL_MS]);
  const { manager } = await backend.createCommunity();
  await openPortal(page, manager);
  await expect(getTitle(page)).toHaveText('Overview');

  await manager.delete('/auth/sessions/current').expect(204);

  await expect(getTitle(page)).toHaveText('Sign in');
  await expect(page.getByText('You were signed out')).toBeVisible();
});

test('a removal from the staff is explained', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const colleague = await community.createManager();
  await openPortal(page, colleague);
  await expect(getTitle(page)).toHaveText('Overview');

  await community.manager
    .delete(`${community.path}/memberships/${colleague.membershipId}`)
    .expect(204);

  await expect(page.getByText(/^Your access to the portal of .+ has ended$/)).toBeVisible();
});

test('a resident who signs in after a manager sees no portal', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await openPortal(page, community.manager);
  await clickButton(page, 'Sign out');

  await signIn(page, backend, await community.createResident());

  await expect(getTitle(page)).toHaveText('This portal is for staff');
});

test('a manager invite code opens the portal', async ({ page, backend }) => {
  const { manager, path } = await backend.createCommunity();
  const { body: invite } = await manager.post(`${path}/invites`, { role: 'manager' }).expect(201);
  await openPortal(page, await backend.createUser());

  await page.getByLabel('Staff invite code').fill(invite.inviteCode);
  await clickButton(page, 'Join');

  await expect(getTitle(page)).toHaveText('Overview');
});

test('the selected community survives a reload', async ({ page, backend }) => {
  const { manager } = await backend.createCommunity();
  const otherCommunity = await backend.createCommunity({ name: 'Willow Yard' });
  await otherCommunity.createManager({ email: manager.email });
  await openPortal(page, manager, '/manage/settings');
  const nameField = page.getByLabel('Name', { exact: true });

  await page.getByLabel('Switch community').selectOption('Willow Yard');
  await expect(nameField).toHaveValue('Willow Yard');
  await page.reload();

  await expect(nameField).toHaveValue('Willow Yard');
});

test('the selected theme survives a reload', async ({ page, backend }) => {
  await openPortal(page, (await backend.createCommunity()).manager);

  await page.getByRole('radio', { name: 'Dark' }).check();
  await page.reload();

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(12, 22, 38)');
});

test('a narrow window navigates through the menu', async ({ page, backend }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openPortal(page, (await backend.createCommunity()).manager);

  await clickButton(page, 'Menu');
  await followSidebarLink(page, 'Settings');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('printing omits the sidebar', async ({ page, backend }) => {
  await openPortal(page, (await backend.createCommunity()).manager);

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('navigation')).toBeHidden();
});

test('Retry loads the portal after an API outage', async ({ page, backend }) => {
  const { manager } = await backend.createCommunity();
  await backend.stopApi();
  await openPortal(page, manager);
  await backend.startApi();

  await clickButton(page, 'Retry');

  await expect(getTitle(page)).toHaveText('Overview');
});

test.describe('a page on another origin', () => {
  // Another port of the same host is same-site, so the browser attaches the cookie despite SameSite.
  const server = createServer((_request, response) => response.end('Another origin'));
  let otherOrigin: string;

  test.beforeAll(async () => {
    otherOrigin = getLoopbackUrl(await listenOnLoopback(server));
  });

  test.afterAll(() => server.close().closeAllConnections());

  test('cannot write with the cookie', async ({ page, backend, baseURL }) => {
    const community = await backend.createCommunity();
    const door = await community.createDoor();
    const url = `${baseURL}/api/v1${community.path}/doors/${door.id}/pairing-codes`;
    await openPortal(page, community.manager);
    await page.goto(otherOrigin);
    await page.setContent(`<form method="post" action="${url}"><button>Send</button></form>`);

    await clickButton(page, 'Send');

    await expect(page.locator('body')).toContainText('"code":"origin_mismatch"');
  });

  test('cannot use the cookie through a link', async ({ page, backend, baseURL }) => {
    await openPortal(page, (await backend.createCommunity()).manager);
    await page.goto(otherOrigin);
    await page.setContent(`<a href="${baseURL}/api/v1/users/me">Open</a>`);

    await page.getByRole('link').click();

    await expect(page.locator('body')).toContainText('"code":"origin_mismatch"');
  });

  test('cannot read with the cookie', async ({ page, backend, baseURL }) => {
    await openPortal(page, (await backend.createCommunity()).manager);
    await page.goto(otherOrigin);

    const request = page.evaluate(
      async (url) => (await fetch(url, { credentials: 'include' })).text(),
      `${baseURL}/api/v1/users/me`,
    );

    await expect(request).rejects.toThrow('Failed to fetch');
  });
});
