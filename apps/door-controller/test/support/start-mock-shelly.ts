import { onTestFinished } from 'vitest';
import { MockShelly } from './mock-shelly';

/** Separate from MockShelly, which Playwright tests load without Vitest. */
export async function startMockShelly(options?: { password?: string }): Promise<MockShelly> {
  const shelly = await MockShelly.start(options);
  onTestFinished(() => shelly.close());
  return shelly;
}
