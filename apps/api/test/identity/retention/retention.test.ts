import { describe, expect, it } from 'vitest';
import { createBackup } from '../../support/backups';
import { findTablesContaining } from '../../support/database-search';
import {
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import {
  applyRetentionAfter,
  createResidentWithData,
  listAccessEvents,
  PERSONAL_TEXTS,
} from '../../support/personal-data-factories';
import { addResident, getHousehold, moveOut } from '../../support/resident-factories';
import { importRoster, listOccupants } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { findFilesContaining, listStoredPhotoIds } from '../../support/storage-search';
import { createPairedKiosk, enterPin } from '../../support/test-kiosks';

const api = await setUpTestApi();

async function createEntryFixture() {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  const { door } = await createOnlineDoor(community);
  await tapDoor(resident, door).expect(200);
  const setPeriod = (accessLogRetentionDays) =>
    community.manager.patch(community.path, { accessLogRetentionDays });
  return { community, resident, door, setPeriod };
}

it('leaves nothing of a former resident or her guest in any table or stored file', async () => {
  const community = await createTestCommunity(api);
  const { zelda } = await createResidentWithData(community);
  await moveOut(community, zelda);
  await applyRetentionAfter(community, { days: 89 });
  expect(await findTablesContaining(api, PERSONAL_TEXTS)).toEqual(
    expect.arrayContaining(['memberships', 'shared_keys', 'users']),
  );
  expect(await listStoredPhotoIds(api)).toHaveLength(3);

  await applyRetentionAfter(community, { days: 2 });

  expect(await findTablesContaining(api, PERSONAL_TEXTS)).toEqual([]);
  expect(await findFilesContaining(api, PERSONAL_TEXTS)).toEqual([]);
  expect(await listStoredPhotoIds(api)).toEqual([]);
});

describe('an event or a visit past the period', () => {
  it('keeps its door, time, method and result', async () => {
    const { community } = await createEntryFixture();
    const [{ at }] = await listAccessEvents(community);

    await applyRetentionAfter(community, { days: 91 });

    expect(await listAccessEvents(community)).toMatchObject([
      {
        at,
        doorName: 'Main entrance',
        method: 'tap',
        result: 'granted',
        relayStatus: 'pulsed',
        userName: null,
        unitLabel: null,
      },
    ]);
  });

  it('keeps no id of a person, a unit or a key', async () => {
    const community = await createTestCommunity(api);
    const { zelda, key } = await createResidentWithData(community);

    await applyRetentionAfter(community, { days: 91 });

    const tableNames = await findTablesContaining(api, [
      zelda.userId,
      zelda.membershipId,
      zelda.sessionId,
      zelda.unit.id,
      key.id,
    ]);
    expect(tableNames.filter((name) => /access_events|visit|call|parcel/.test(name))).toEqual([]);
  });

  it('shares no id with another table', async () => {
    const community = await createTestCommunity(api);
    await createResidentWithData(community);

    await applyRetentionAfter(community, { days: 91 });

    for (const tableName of ['access_events', 'visits']) {
      const rows = await api.runQuery(
        `select id, request_id from ${tableName} where community_id = $1`,
        [community.id],
      );
      const ids = rows.flatMap(Object.values).filter(Boolean);
      expect(await findTablesContaining(api, ids)).toEqual([tableName]);
    }
  });

  it('loses its photo early when the period is shorter than 90 days', async () => {
    const { community, resident, door, setPeriod } = await createEntryFixture();
    const kiosk = await createPairedKiosk(community.manager, door);
    await enterPin(kiosk, (await issueKey(resident, [door])).pin);
    const [photo] = await api.runQuery('select id from photos where uploader_id = $1', [kiosk.id]);
    await setPeriod(30);

    await applyRetentionAfter(community, { days: 31 });

    expect(await listStoredPhotoIds(api)).not.toContain(photo.id);
  });
});

describe('a key', () => {
  it('loses its holder’s name once it has been ended for the period', async () => {
    const { community, resident, door } = await createEntryFixture();
    await unlockWithKey(
      await issueKey(resident, [door], { holderName: 'Octavia Brightwater' }),
      door,
    );

    await applyRetentionAfter(community, { days: 91 });

    expect(await findTablesContaining(api, ['Brightwater'])).toEqual([]);
  });

  it('stays while it is valid, however short the period is', async () => {
    const { community, resident, door, setPeriod } = await createEntryFixture();
    const endsAt = new Date(Date.now() + 20 * 86_400_000).toISOString();
    const key = await issueKey(resident, [door], { endsAt });
    await setPeriod(1);

    await applyRetentionAfter(community, { days: 10 });

    expect((await resident.get(key.path)).body.holderName).toBe('Jordan Lee');
  });
});

describe('a former resident', () => {
  it('keeps an account that another community uses', async () => {
    const { community, resident } = await createEntryFixture();
    const otherCommunity = await createTestCommunity(api);
    await createResident(otherCommunity, { email: resident.email });
    await moveOut(community, resident);

    await applyRetentionAfter(community, { days: 91 });

    const user = await createUser(api, { email: resident.email });
    expect((await user.get('/memberships')).body.items).toMatchObject([
      { communityId: otherCommunity.id, nameOnRecord: 'Ana Silva' },
    ]);
    expect((await getHousehold(community, resident.unit)).moveOuts).toMatchObject([
      { displayName: 'Former member' },
    ]);
  });

  it('is not erased after moving back in', async () => {
    const { community, resident } = await createEntryFixture();
    await moveOut(community, resident);
    await createResident(community, { email: resident.email, unit: resident.unit });

    await applyRetentionAfter(community, { days: 91 });

    expect(await listOccupants(community)).toEqual([`${resident.unit.label}/Ana Silva`]);
  });

  it('is not erased while listed again', async () => {
    const { community, resident } = await createEntryFixture();
    await moveOut(community, resident);
    api.clock.advanceBy({ days: 80 });
    await addResident(community, resident.unit, { displayName: 'Ana Silva' });

    await applyRetentionAfter(community, { days: 11 });

    expect(await listOccupants(community)).toEqual([`${resident.unit.label}/Ana Silva`]);
  });

  it('does not come back with an old roster', async () => {
    const { community, resident } = await createEntryFixture();
    await moveOut(community, resident);
    await applyRetentionAfter(community, { days: 91 });

    await importRoster(community, [
      'Building,Unit,Name',
      `North,${resident.unit.label},Ana Silva`,
      'North,7,Ben Okafor',
    ]);

    expect(await listOccupants(community)).toEqual(['7/Ben Okafor']);
  });

  it('who never joined is erased from the audit log', async () => {
    const community = await createTestCommunity(api);
    const listing = await addResident(community, await createUnit(community), {
      displayName: 'Percival Thistlewood',
    });
    await community.manager.delete(listing.path).expect(204);

    await applyRetentionAfter(community, { days: 91 });

    expect(await findTablesContaining(api, ['Thistlewood', listing.email])).toEqual([]);
  });
});

describe('the period', () => {
  it('is 90 days in a new community', async () => {
    const { manager, path } = await createTestCommunity(api);

    expect((await manager.get(path)).body).toMatchObject({
      accessLogRetentionDays: 90,
      isRetentionChosen: true,
    });
  });

  it('can be unlimited', async () => {
    const { community, setPeriod } = await createEntryFixture();
    await setPeriod(null).expect(200);

    await applyRetentionAfter(community, { days: 1000 });

    expect(await listAccessEvents(community)).toMatchObject([{ userName: 'Ana Silva' }]);
  });

  it.each([0, -1, 1.5, 3651, '90'])('cannot be %j', async (dayCount) => {
    const { manager, path } = await createTestCommunity(api);

    const response = await manager.patch(path, { accessLogRetentionDays: dayCount });

    expect(response.body.fieldErrors).toEqual({
      accessLogRetentionDays: 'Enter a number of days from 1 to 3650',
    });
  });

  it('has a preview that counts what it would erase', async () => {
    const community = await createTestCommunity(api);
    await moveOut(community, (await createResidentWithData(community)).zelda);
    api.clock.advanceBy({ days: 31 });

    const response = await community.manager.get(
      `${community.path}/retention-preview?retentionDays=30`,
    );

    expect(response.body).toEqual({
      accessEventCount: 3,
      visitCount: 2,
      keyCount: 1,
      formerResidentCount: 1,
    });
  });

  it('survives the restore of an older backup', async () => {
    const { community, setPeriod } = await createEntryFixture();
    const backup = await createBackup(api);
    await setPeriod(30);

    await backup.restoreAndRecover();

    expect((await community.manager.get(community.path)).body.accessLogRetentionDays).toBe(30);
  });
});

it('anonymizes a backlog of events that takes several jobs', async () => {
  const { community, resident } = await createEntryFixture();
  await api.runQuery(
    `insert into access_events (id, request_id, community_id, door_id, user_id, method, result, relay_status, is_reported, at)
       select gen_random_uuid(), gen_random_uuid(), community_id, door_id, user_id, method, result, relay_status, is_reported, at
       from access_events, generate_series(1, 20000) where community_id = $1`,
    [community.id],
  );

  await applyRetentionAfter(community, { days: 91 });

  expect(
    await api.runQuery('select id from access_events where user_id = $1', [resident.userId]),
  ).toEqual([]);
});
