import type { TestUser } from '@foyer/api/test/factories';
import { type BrowserContext, test as baseTest, type Page } from '@playwright/test';
import { type Backend, startBackend } from '../../support/backend';
import { Deployment } from '../../support/deployment';
import { findFreePort, getLoopbackUrl } from '../../support/loopback';
import { openPreview, signInToPreview, startPreviewServer } from '../../support/preview';
import { startWebsite } from '../../support/website';

interface WorkerFixtures {
  /** Further variables for the API. A file that sets them gets a worker of its own. */
  apiEnvironment: NodeJS.ProcessEnv;
  services: { backend: Backend; publicUrl: string; previewUrl: string };
}

interface TestFixtures {
  /** The backend behind `baseURL`. Its clock and controllers are reset after each test. */
  backend: Backend;
  /** Opens the phone app's preview in a new browser context, and signs `user` in. */
  openPhone(user: Pick<TestUser, 'email'>): Promise<Page>;
  /** An empty installation for the production entries, separate from `backend` and `baseURL`. */
  deployment: Deployment;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  apiEnvironment: [{}, { scope: 'worker' }],

  services: [
    async ({ apiEnvironment }, provideFixture) => {
      const preview = await startPreviewServer();
      const publicUrl = getLoopbackUrl(await findFreePort());
      const backend = await startBackend({
        PUBLIC_URL: publicUrl,
        TRUSTED_PROXY_COUNT: '1',
        APP_STORE_URL: 'https://apps.example.com/app/foyer/id1234567890',
        PLAY_STORE_URL: 'https://play.example.com/store/apps/details?id=app.foyer.mobile',
        ...apiEnvironment,
      });
      const previewUrl = preview.url;
      const website = await startWebsite({ publicUrl, apiUrl: backend.apiUrl, previewUrl });
      await provideFixture({ backend, publicUrl, previewUrl });
      await Promise.all([website.stop(), backend.stop(), preview.stop()]);
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ services }, provideFixture) => provideFixture(services.publicUrl),

  backend: async ({ services }, provideFixture) => {
    await provideFixture(services.backend);
    await services.backend.resetState();
  },

  openPhone: async ({ browser, backend, services }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    await provideFixture(async ({ email }) => {
      const page = await openPreview(browser, services);
      contexts.push(page.context());
      await signInToPreview(page, email, () => backend.getSignInCode(email));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  // biome-ignore lint/correctness/noEmptyPattern: Playwright parses this pattern for dependencies.
  deployment: async ({}, provideFixture) => {
    const deployment = await Deployment.create();
    await provideFixture(deployment);
    await deployment.stop();
  },
});
