import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

/**
 * Reuses one browser context for consecutive tests with equal options. In a new context, a page
 * downloads and compiles every script again, which is a quarter of a test's CPU time.
 */
export class SharedContext {
  /** Stays open between tests, so that the renderer process keeps its compiled scripts. */
  private idlePage: Page | undefined;
  private optionsJson = '';

  constructor(private readonly browser: Browser) {}

  async acquireContext(options: BrowserContextOptions): Promise<BrowserContext> {
    const optionsJson = JSON.stringify(options);
    if (this.idlePage && optionsJson === this.optionsJson) return this.idlePage.context();

    await this.closeContext();
    const context = await this.browser.newContext(options);
    this.optionsJson = optionsJson;
    this.idlePage = await context.newPage();
    return context;
  }

  /** Closes the test's pages, and removes their routes, cookies and storage. */
  async resetContext(origin: string): Promise<void> {
    const { idlePage } = this;
    if (!idlePage) return;
    const context = idlePage.context();
    for (const page of context.pages()) {
      if (page !== idlePage) await page.close();
    }
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await context.clearCookies();
    const devTools = await context.newCDPSession(idlePage);
    await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'local_storage' });
    await devTools.detach();
  }

  async closeContext(): Promise<void> {
    await this.idlePage?.context().close();
    this.idlePage = undefined;
  }
}
