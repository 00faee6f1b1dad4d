import { setTimeout } from 'node:timers/promises';

/** The pause of a loop. An interrupt that arrives between two waits ends the next one at once. */
export class InterruptibleDelay {
  private abortController = new AbortController();

  readonly interruptWait = (): void => this.abortController.abort();

  async waitFor(delayMs: number): Promise<void> {
    const { signal } = this.abortController;
    await Promise.allSettled([setTimeout(delayMs, undefined, { signal })]);
    this.abortController = new AbortController();
  }
}
