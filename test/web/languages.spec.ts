import { PSEUDO_LOCALE } from '@foyer/contracts/test/pseudo-locale';
import { expect } from '@playwright/test';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { getHeading, openKiosk } from './support/kiosk';
import { findUntranslatedPageTexts } from './support/pseudo-locale';

test.describe('in the pseudo-locale', () => {
  test.use({ locale: PSEUDO_LOCALE });

  for (const path of ['/call', '/call#test']) {
    test(`${path} has no English`, async ({ page }) => {
      await page.goto(path);

      expect(await findUntranslatedPageTexts(page)).toEqual([]);
    });
  }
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
