import Papa from 'papaparse';
import { expect, it, vi } from 'vitest';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { tapDoor } from '../../support/fake-door-controller';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function createCommunityWithTap({ label = 'B4', displayName = 'Ana Silva' } = {}) {
  const community = await createTestCommunity(api);
  const unit = await createUnit(community, { label });
  const resident = await createResident(community, { unit, displayName });
  const door = await createDoor(community, { name: 'Office', audience: 'managers' });
  api.clock.setTime('2020-01-02T03:04:05Z');
  await tapDoor(resident, door);
  return { ...community, resident, door };
}

function requestExport({ manager, path }, filter = {}) {
  return manager.get(`${path}/access-events/export`).query(filter);
}

async function exportRows(community, filter) {
  const { text } = await requestExport(community, filter).expect(200);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

it('describes an event in words, in the community’s time zone', async () => {
  expect(await exportRows(await createCommunityWithTap())).toEqual([
    {
      Time: '2020-01-01 19:04:05 -08:00',
      Door: 'Office',
      Person: 'Ana Silva',
      Building: 'North',
      Unit: 'B4',
      Method: 'App',
      Result: 'Denied',
      'Door status': 'Not opened',
      Details: 'No access to this door',
    },
  ]);
});

it('is a CSV attachment named after the community’s date', async () => {
  const { headers } = await requestExport(await createCommunityWithTap());

  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename=access-log-2020-01-01.csv',
  });
});

it('starts with a byte order mark', async () => {
  const { text } = await requestExport(await createCommunityWithTap());

  expect(text.slice(0, 7)).toBe('\uFEFF"Time"');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '007', '3-12', '1E3', 'Mar 1', 'TRUE'])(
  'marks the unit label %s as text',
  async (label) => {
    const [row] = await exportRows(await createCommunityWithTap({ label }));

    expect(row.Unit).toBe(`'${label}`);
  },
);

it.each(['Zoë Ñúñez', '李明', 'Lee, "Jo"', 'May Chen'])(
  'keeps the name %s',
  async (displayName) => {
    const [row] = await exportRows(await createCommunityWithTap({ displayName }));

    expect(row.Person).toBe(displayName);
  },
);

async function createLongLog({ eventsPerSecond = 10_000 } = {}) {
  const community = await createCommunityWithTap();
  await api.runQuery(
    `insert into access_events (id, request_id, community_id, door_id, method, result, relay_status, is_reported, at)
     select gen_random_uuid(), gen_random_uuid(), $1, $2, 'ble', 'granted', 'pulsed', true,
       timestamptz '2020-02-01T08:00:00.123Z' + event_index / $3 * interval '1 second'
     from generate_series(0, 3100) as event_index`,
    [community.id, community.door.id, eventsPerSecond],
  );
  return community;
}

it('applies the filter to every page of a long log', async () => {
  expect(await exportRows(await createLongLog(), { method: 'ble' })).toHaveLength(3101);
});

it('lists each event of a long log once, newest first', async () => {
  const times = (await exportRows(await createLongLog({ eventsPerSecond: 7 }))).map(
    (row) => row.Time,
  );

  expect(times).toHaveLength(3102);
  expect(times).toEqual(times.toSorted().reverse());
});

it('keeps to a time range that spans several pages', async () => {
  const range = { from: '2020-02-01T08:01:00Z', to: '2020-02-01T08:51:00Z' };

  expect(await exportRows(await createLongLog({ eventsPerSecond: 1 }), range)).toHaveLength(3000);
});

it('has its column names without any event', async () => {
  const { text } = await requestExport(await createTestCommunity(api));

  expect(text).toMatch(/^\uFEFF"Time",.*,"Details"\r\n$/);
});

it('is the only way to count a long log, whose list stops past 1,000', async () => {
  const { manager, path } = await createLongLog();

  expect((await manager.get(`${path}/access-events`)).body.totalCount).toBe(1001);
});

it('applies a search', async () => {
  expect(await exportRows(await createCommunityWithTap(), { search: 'marco' })).toEqual([]);
});

it('answers with a reason when its first query fails', async () => {
  const community = await createCommunityWithTap();
  vi.spyOn(api.database.orm, 'execute').mockRejectedValueOnce(new Error('Query failed'));

  expect((await requestExport(community).expect(500)).body.reason).toEqual(expect.any(String));
});

it('holds no event of another community', async () => {
  const { door } = await createCommunityWithTap();

  expect(await exportRows(await createTestCommunity(api), { doorId: door.id })).toEqual([]);
});

it('refuses a resident', async () => {
  const { resident, path } = await createCommunityWithTap();

  expect((await resident.get(`${path}/access-events/export`)).status).toBe(403);
});

it('refuses a malformed time', async () => {
  const { body } = await requestExport(await createTestCommunity(api), { from: 'yesterday' });

  expect(body.fieldErrors).toEqual({ from: 'Enter a valid date and time' });
});
