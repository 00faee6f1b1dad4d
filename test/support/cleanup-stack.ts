/** Collects cleanup callbacks and runs them in reverse order. */
export class CleanupStack {
  private readonly callbacks: (() => unknown)[] = [];

  addCallback(callback: () => unknown): void {
    this.callbacks.unshift(callback);
  }

  /** Runs every callback, even after one has thrown. */
  async runCallbacks(): Promise<void> {
    const errors: unknown[] = [];
    for (const callback of this.callbacks.splice(0)) {
      try {
        await callback();
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw new AggregateError(errors, 'Cleanup callbacks failed');
  }
}
