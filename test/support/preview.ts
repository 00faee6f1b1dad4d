import { createServer } from 'node:http';
import type { Browser, Page } from '@playwright/test';
import sirv from 'sirv';
import { getLoopbackUrl, listenOnLoopback } from './loopback';
import { assertBuildOutput, getRepositoryPath } from './repository-path';

const EXPORT_DIRECTORY = 'dev/preview/dist';

/** Serves the exported browser preview of the phone app. */
export async function startPreviewServer(): Promise<{ url: string; stop(): void }> {
  // `dev` defers file lookups to requests, so only tests that open the preview need the export.
  const server = createServer(
    sirv(getRepositoryPath(EXPORT_DIRECTORY), { dev: true, single: true }),
  );
  const url = getLoopbackUrl(await listenOnLoopback(server));
  return { url, stop: () => server.close().closeAllConnections() };
}

export async function openPreview(
  browser: Browser,
  { previewUrl, publicUrl }: { previewUrl: string; publicUrl: string },
): Promise<Page> {
  assertBuildOutput(EXPORT_DIRECTORY);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    permissions: ['camera', 'microphone'],
  });
  await context.addInitScript((url) => sessionStorage.setItem('foyer.apiUrl', url), publicUrl);
  const page = await context.newPage();
  await page.goto(previewUrl);
  return page;
}

export async function signInToPreview(
  page: Page,
  email: string,
  getSignInCode: () => Promise<string> | string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email or phone number' }).fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
  const codeField = page.getByRole('textbox', { name: /^6-digit code/ });
  await codeField.waitFor();
  await codeField.fill(await getSignInCode());
  await codeField.waitFor({ state: 'hidden' });
}
