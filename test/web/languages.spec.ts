import { addResident } from '@foyer/api/test/resident-factories';
import { listUserTexts, PSEUDO_LOCALE } from '@foyer/contracts/test/pseudo-locale';
import { expect } from '@playwright/test';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { createKeyWithDirections } from './support/key-fixtures';
import { getHeading, openKiosk } from './support/kiosk';
import { openPortal } from './support/portal';
import { findUntranslatedPageTexts } from './support/pseudo-locale';

const PUBLIC_PATHS = [
  '/',
  '/call',
  '/call#test',
  '/delete-account',
  '/join',
  '/join#ABCD-EFGH-JKMN',
  '/key',
  '/key#unknown',
  '/missing',
  '/privacy',
];

test.describe('in the pseudo-locale', () => {
  test.use({ locale: PSEUDO_LOCALE });

  for (const path of PUBLIC_PATHS) {
    test(`${path} has no English`, async ({ page }) => {
      await page.goto(path);

      expect(await findUntranslatedPageTexts(page)).toEqual([]);
    });
  }

  test('a key with directions has no English', async ({ backend, page }) => {
    const { key } = await createKeyWithDirections(backend, { singleUse: true });
    const typedTexts = listUserTexts((await key.holder.get('/key')).body);
    await page.goto(key.url);

    await clickButton(page, '前往住处的路线');

    expect(await findUntranslatedPageTexts(page, typedTexts)).toEqual([]);
  });

  test('a community’s privacy page has no English', async ({ backend, page }) => {
    const community = await backend.createCommunity();
    const { body } = await community.manager.patch(community.path, { locale: 'en' });

    await page.goto(`/privacy#${body.id}`);
    await getHeading(page, 'Maple Court').waitFor();

    expect(await findUntranslatedPageTexts(page, listUserTexts(body))).toEqual([]);
  });

  test('the deletion screen has no English', async ({ backend, page }) => {
    const resident = await (await backend.createCommunity()).createResident();

    await openPortal(page, resident, '/delete-account');
    await clickButton(page, '删除我的账户');

    expect(await findUntranslatedPageTexts(page, ['Maple Court'])).toEqual([]);
  });
});

test.describe('a kiosk in the pseudo-locale', () => {
  test('has no English in its directory', async ({ backend, page }) => {
    const { kiosk } = await openKiosk(backend, page);
    const typedTexts = listUserTexts((await kiosk.get('/kiosk/directory')).body);

    await clickButton(page, '简体中文');

    expect(await findUntranslatedPageTexts(page, typedTexts)).toEqual([]);
  });

  test('has no English on its PIN screen', async ({ backend, page }) => {
    const { kiosk } = await openKiosk(backend, page);
    const typedTexts = listUserTexts((await kiosk.get('/kiosk/directory')).body);
    await clickButton(page, '简体中文');

    await clickButton(page, '我有 PIN 码');

    expect(await findUntranslatedPageTexts(page, typedTexts)).toEqual([]);
  });
});

test('each invite letter is in its listing’s language, or else the community’s', async ({
  backend,
  page,
}) => {
  const community = await backend.createCommunity();
  await community.manager.patch(community.path, { locale: 'es' });
  await addResident(community, await community.createUnit({ label: '1' }), { locale: 'zh-Hans' });
  await addResident(community, await community.createUnit({ label: '2' }));
  await openPortal(page, community.manager, '/manage/units');

  await clickButton(page, 'Print letters');
  await clickButton(page, 'Create letters');

  await expect(page.getByRole('article').getByRole('heading')).toHaveText([
    '手机就是您的钥匙',
    'Su teléfono es su llave',
  ]);
});

test('the kiosk returns to the community’s language after a call', async ({ backend, page }) => {
  const { community } = await openKiosk(backend, page);
  await community.manager.patch(community.path, { locale: 'zh-Hans' });
  await page.reload();
  await clickButton(page, 'Español');
  await page.getByRole('button', { name: 'Llamar North 204' }).click();
  await getHeading(page, 'Llamando a North 204').waitFor();

  await clickButton(page, 'Cancelar llamada');

  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
});

test('the kiosk returns to the community’s language when it is idle', async ({ backend, page }) => {
  await page.clock.install();
  await openKiosk(backend, page);
  await clickButton(page, 'Español');
  await page.locator('html[lang="es"]').waitFor();

  await page.clock.fastForward(30_000);

  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});
