import { afterEach, expect, it, vi } from 'vitest';
import { SystemClock } from '#platform/adapters/clock';
import { ClockSyncService } from '#platform/clock/clock-sync.service';
import { createTestCommunity } from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi({ adapters: { clock: new SystemClock() } });

afterEach(() => vi.restoreAllMocks());

it('disconnects controllers when PostgreSQL’s clock steps', async () => {
  const clockSync = api.app.get(ClockSyncService);
  await clockSync.syncClock();
  const { controller } = await createOnlineDoor(await createTestCommunity(api));
  // Only the difference between PostgreSQL's clock and the monotonic one can be observed.
  const getMonotonicMs = performance.now.bind(performance);
  vi.spyOn(performance, 'now').mockImplementation(() => getMonotonicMs() + 10_000);

  await vi.waitFor(
    async () => {
      await clockSync.syncClock();
      expect(controller.socket.connected).toBe(false);
    },
    { timeout: 10_000 },
  );
});
