import { expect, it, onTestFinished } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

async function tapOnFullDisk() {
  const { door } = await createOnlineDoor(community);
  await api.runQuery(`
    create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger disk_full before insert on access_events execute function raise_disk_full()`);
  await tapDoor(await createResident(community), door).expect(503);
  await api.runQuery('drop function raise_disk_full cascade');
}

it('is ok while PostgreSQL accepts writes', async () => {
  expect((await api.anonymous.get('/health')).body).toEqual({ status: 'ok' });
});

it('fails while PostgreSQL only answers reads', async () => {
  const databaseUrl = new URL(api.config.DATABASE_URL);
  databaseUrl.searchParams.set('options', '-c default_transaction_read_only=on');
  const readOnlyApi = await startTestApi(databaseUrl.href);
  onTestFinished(readOnlyApi.stop);

  expect((await readOnlyApi.anonymous.get('/health')).status).toBe(503);
});

it.each([
  [9, 503],
  [10, 200],
])(
  '%i seconds after a full disk has failed an unlock, gives status %i',
  async (seconds, expectedStatus) => {
    api.clock.setTime(Date.now());
    await tapOnFullDisk();

    api.clock.advanceBy({ seconds });

    expect((await api.anonymous.get('/health')).status).toBe(expectedStatus);
  },
);
