import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { installController } from '../support/controller-process';
import { openPreview, signInToPreview, startPreviewServer } from '../support/preview';
import { startWebsite } from '../support/website';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { followSidebarLink, signInToPortal } from './support/portal';
import { uploadRoster } from './support/roster';

const MANAGER_EMAIL = 'morgan@example.com';
const RESIDENT_EMAIL = 'ana@example.com';

test.use({ baseURL: ({ deployment }, provideFixture) => provideFixture(deployment.publicUrl) });

/** Units 101 to 350. Ana Silva lives in the last one. */
function createRosterLines() {
  const rows = Array.from(
    { length: 249 },
    (_, index) => `${index + 101},Alder,Sam Neighbor,neighbor${index}@example.com`,
  );
  return ['Unit,Building,Name,Email', ...rows, `350,Alder,Ana Silva,${RESIDENT_EMAIL}`];
}

async function openUnitPanel(page) {
  await followSidebarLink(page, 'Units and residents');
  await page.getByRole('searchbox').fill('Silva');
  await clickButton(page, 'Alder 350');
  return page.getByRole('dialog');
}

test('a 250-unit building goes live from an empty database', async ({
  browser,
  page,
  deployment,
}) => {
  test.slow();
  const { publicUrl, outbox, cleanup } = deployment;
  const communityId = await deployment.createCommunity(MANAGER_EMAIL);
  const api = await deployment.startApi({ TRUSTED_PROXY_COUNT: '1' });
  const preview = await startPreviewServer();
  cleanup.addCallback(preview.stop);
  const website = await startWebsite({ publicUrl, apiUrl: api.url, previewUrl: preview.url });
  cleanup.addCallback(website.stop);
  const phone = await openPreview(browser, { previewUrl: preview.url, publicUrl });
  cleanup.addCallback(() => phone.context().close());

  await test.step('the manager signs in', async () => {
    await page.goto('/manage');
    await signInToPortal(page, MANAGER_EMAIL, () => outbox.findSignInCode(MANAGER_EMAIL));
    await page.getByLabel('Your name').fill('Morgan Reyes');
    await clickButton(page, 'Continue');

    await expect(page.getByText('4 steps to go')).toBeVisible();
  });

  await test.step('the manager imports 250 units', async () => {
    await page.getByRole('link', { name: 'Import units' }).click();
    await uploadRoster(page, createRosterLines());
    await clickButton(page, /^Import 250 units/);

    await expect(page.getByRole('heading', { name: 'Roster imported' })).toBeVisible();
  });

  const relay = await test.step('the manager adds a door and pairs its controller', async () => {
    await followSidebarLink(page, 'Doors and kiosks');
    await clickButton(page, 'Add door');
    await page.getByLabel('Name').fill('Main entrance');
    await clickButton(page.getByRole('dialog'), 'Add door');
    await clickButton(page, 'Pair controller');
    const pairingCode = await page.getByLabel('Pairing code').innerText();
    const controller = await installController(deployment, { apiUrl: publicUrl, pairingCode });
    await controller.startProcess();

    await expect(page.getByRole('dialog')).toContainText('Online');
    await clickButton(page, 'Close');
    return controller.shelly;
  });

  const inviteCode = await test.step('the manager invites a resident', async () => {
    await clickButton(await openUnitPanel(page), /^Send invite/);

    const findInviteCode = () =>
      outbox.findLastMessage(RESIDENT_EMAIL)?.text.match(/invite code: (\S+)/)?.[1];
    await expect.poll(findInviteCode).toBeDefined();
    await clickButton(page, 'Close');
    return findInviteCode();
  });

  await test.step('the resident joins and opens the door', async () => {
    await signInToPreview(phone, RESIDENT_EMAIL, () => outbox.findSignInCode(RESIDENT_EMAIL));
    await phone.getByRole('textbox', { name: 'Full name' }).fill('Ana Silva');
    await clickButton(phone, 'Continue');
    await phone.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
    await clickButton(phone, 'Join');
    await clickButton(phone, 'Main entrance, Tap to unlock');

    await expect(phone.getByRole('button', { name: 'Main entrance, Open' })).toBeVisible();
    expect(relay.acceptedFrames).toHaveLength(1);
  });

  const resident = await deployment.signIn(api.url, RESIDENT_EMAIL);
  const doorsPath = `/communities/${communityId}/doors`;
  const [door] = (await resident.get(doorsPath).expect(200)).body.items;

  await test.step('the manager moves the resident out', async () => {
    await page.goto(new URL('/manage/units', page.url()).href);
    await clickButton(await openUnitPanel(page), /^Move out/);
    await clickButton(page.getByRole('alertdialog'), 'Move out');

    await expect(phone.getByText('Ask your manager for an invite code')).toBeVisible();
  });

  await test.step('the former resident is denied', async () => {
    const response = await resident.post(`${doorsPath}/${door.id}/unlock`, {
      requestId: randomUUID(),
    });

    expect(response.status).toBe(404);
    expect(relay.acceptedFrames).toHaveLength(1);
  });
});
