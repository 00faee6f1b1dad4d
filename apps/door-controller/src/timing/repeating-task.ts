import { InterruptibleDelay } from './interruptible-delay';

/** Repeats an iteration that never rejects and resolves with the delay before the next one. */
export class RepeatingTask {
  private readonly delay = new InterruptibleDelay();
  private loop: Promise<void> | undefined;
  private isStopped = false;

  constructor(private readonly runIteration: () => Promise<{ delayMs: number }>) {}

  start(): void {
    this.loop = this.runLoop();
  }

  readonly skipDelay = this.delay.interruptWait;

  /** Waits for the iteration in progress. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.skipDelay();
    await this.loop;
  }

  private async runLoop(): Promise<void> {
    while (!this.isStopped) {
      const { delayMs } = await this.runIteration();
      await this.delay.waitFor(delayMs);
    }
  }
}
