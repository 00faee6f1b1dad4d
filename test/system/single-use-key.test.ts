import { issueKey, unlockWithKey } from '@foyer/api/test/key-factories';
import { expect, it, onTestFinished } from 'vitest';
import { startBackend } from '../support/backend';

it('pulses one relay once for 50 concurrent opens of a single-use key across two doors', async () => {
  const backend = await startBackend();
  onTestFinished(() => backend.stop());
  const community = await backend.createCommunity();
  const doors = [await community.createOnlineDoor(), await community.createOnlineDoor()];
  const key = await issueKey(await community.createResident(), doors, { singleUse: true });

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) => unlockWithKey(key, doors[index % 2])),
  );

  const pulseCounts = await Promise.all(doors.map((door) => door.getPulseCount()));
  expect(pulseCounts.sort()).toEqual([0, 1]);
  expect(responses.filter(({ body }) => body.code === 'used')).toHaveLength(49);
});
