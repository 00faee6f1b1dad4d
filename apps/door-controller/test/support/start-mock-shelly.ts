import { onTestFinished } from 'vitest';
import { MockShelly, type MockShellyOptions } from './mock-shelly';

/** Separate from MockShelly, which Playwright tests load without Vitest. */
export async function startMockShelly(options?: MockShellyOptions): Promise<MockShelly> {
  const shelly = await MockShelly.start(options);
  onTestFinished(() => shelly.close());
  return shelly;
}
