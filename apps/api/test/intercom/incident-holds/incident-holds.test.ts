import { randomUUID } from 'node:crypto';
import { Open } from 'unzipper-esm';
import { describe, expect, it } from 'vitest';
import { IncidentHoldsService } from '#intercom/incident-holds/incident-holds.service';
import { createBackup } from '../../support/backups';
import { findTablesContaining } from '../../support/database-search';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey } from '../../support/key-factories';
import { applyRetentionAfter, listAccessEvents } from '../../support/personal-data-factories';
import { getFutureInstant, moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { listStoredPhotoIds } from '../../support/storage-search';
import { createPairedKiosk, enterPin } from '../../support/test-kiosks';

const DAY_MINUTES = 24 * 60;

const api = await setUpTestApi();

/** A resident taps Gate and Lobby, and her guest enters a PIN at Gate. `placeHold` covers Gate. */
async function createIncident({ displayName, holderName = 'Jordan Lee' } = {}) {
  const community = await createTestCommunity(api);
  const resident = await createResident(community, { displayName });
  const { door: gate } = await createOnlineDoor(community, { name: 'Gate' });
  const { door: lobby } = await createOnlineDoor(community, { name: 'Lobby' });
  const kiosk = await createPairedKiosk(community.manager, gate);
  await tapDoor(resident, lobby).expect(200);
  await tapDoor(resident, gate).expect(200);
  await enterPin(kiosk, (await issueKey(resident, [gate], { holderName })).pin);
  const [photo] = await api.runQuery('select id from photos where uploader_id = $1', [kiosk.id]);
  const holdsPath = `${community.path}/incident-holds`;
  const input = {
    doorId: gate.id,
    from: getFutureInstant(api, -60),
    to: getFutureInstant(api, 60),
    reason: 'Police report 27-114',
    endsAt: getFutureInstant(api, 200 * DAY_MINUTES),
  };
  const requestHold = (overrides) => community.manager.post(holdsPath, { ...input, ...overrides });
  const placeHold = async (overrides) =>
    `${holdsPath}/${(await requestHold(overrides).expect(201)).body.id}`;
  return { community, resident, photo, requestHold, placeHold };
}

/** Returns each file's content by its path. */
async function downloadArchive({ manager }, holdPath) {
  const { body } = await manager.get(`${holdPath}/export`).responseType('blob').expect(200);
  const contentByPath = {};
  for (const file of (await Open.buffer(body)).files) {
    contentByPath[file.path] = (await file.buffer()).toString('latin1');
  }
  return contentByPath;
}

async function listLoggedNames(community) {
  const events = await listAccessEvents(community);
  return events.map(
    ({ doorName, userName, holderName }) => `${doorName}: ${userName ?? holderName}`,
  );
}

describe('past the retention period', () => {
  it('a hold keeps the names at its door, even after a move-out', async () => {
    const { community, resident, placeHold } = await createIncident();
    await placeHold();
    await moveOut(community, resident);

    await applyRetentionAfter(community, { days: 91 });

    expect(await listLoggedNames(community)).toEqual([
      'Gate: Jordan Lee',
      'Gate: Ana Silva',
      'Lobby: null',
    ]);
  });

  it('a hold keeps nothing outside its time range', async () => {
    const { community, photo, placeHold } = await createIncident();
    await placeHold({ to: getFutureInstant(api, -30) });

    await applyRetentionAfter(community, { days: 91 });

    expect(await listLoggedNames(community)).toEqual(['Gate: null', 'Gate: null', 'Lobby: null']);
    expect(await listStoredPhotoIds(api)).not.toContain(photo.id);
  });

  it('the archive has the events, the visits and their photos', async () => {
    const { community, resident, placeHold } = await createIncident();
    const holdPath = await placeHold();
    await applyRetentionAfter(community, { days: 91 });

    const archive = await downloadArchive(community, holdPath);

    const [photoPath] = archive['visits.csv'].match(/photos\/.+\.jpg/);
    expect(archive).toEqual({
      'hold.txt': expect.stringContaining('Reason: Police report 27-114'),
      'access-log.csv': expect.stringMatching(/Jordan Lee.+Ana Silva/s),
      'visits.csv': expect.stringContaining(resident.unit.label),
      [photoPath]: expect.stringMatching(/^\xff\xd8/),
    });
  });

  it('the records go when the hold reaches its end', async () => {
    const { community, photo, placeHold } = await createIncident();
    await placeHold();
    api.clock.advanceBy({ days: 201 });

    await api.app.get(IncidentHoldsService).refreshHolds();
    await applyRetentionAfter(community, { minutes: 5 });

    expect(await listLoggedNames(community)).toEqual(['Gate: null', 'Gate: null', 'Lobby: null']);
    expect(await listStoredPhotoIds(api)).not.toContain(photo.id);
  });

  it('an extended hold keeps its photos', async () => {
    const { community, photo, placeHold } = await createIncident();
    const endsAt = getFutureInstant(api, 400 * DAY_MINUTES);
    await community.manager.patch(await placeHold(), { endsAt }).expect(200);
    api.clock.advanceBy({ days: 201 });

    await api.app.get(IncidentHoldsService).refreshHolds();
    await applyRetentionAfter(community, { minutes: 5 });

    expect(await listStoredPhotoIds(api)).toContain(photo.id);
  });

  it('ending one hold leaves what another covers', async () => {
    const { community, photo, placeHold } = await createIncident();
    await placeHold();

    await community.manager.delete(await placeHold()).expect(204);
    await applyRetentionAfter(community, { days: 91 });

    expect(await listStoredPhotoIds(api)).toContain(photo.id);
  });
});

describe('after an account is deleted', () => {
  it('the archive still names the person and their guest', async () => {
    const { community, resident, placeHold } = await createIncident();
    const holdPath = await placeHold();

    await resident.delete('/users/me').expect(204);

    expect((await downloadArchive(community, holdPath))['access-log.csv']).toMatch(
      /Jordan Lee.+Ana Silva/s,
    );
  });

  it('the names go with the hold', async () => {
    const names = { displayName: 'Marguerite Oakhollow', holderName: 'Tobias Wintergreen' };
    const { community, resident, placeHold } = await createIncident(names);
    const holdPath = await placeHold();
    await resident.delete('/users/me').expect(204);

    await community.manager.delete(holdPath).expect(204);

    expect(await findTablesContaining(api, Object.values(names))).toEqual([]);
  });
});

it('audits a hold and its download', async () => {
  const { community, placeHold } = await createIncident();
  const { manager, path } = community;
  const holdPath = await placeHold();
  await downloadArchive(community, holdPath);
  await manager.delete(holdPath);

  expect((await manager.get(`${path}/audit-events?limit=3`)).body.items).toMatchObject([
    { action: 'incident_hold.ended', subjectName: 'Gate' },
    { action: 'incident_hold.downloaded', after: { photoCount: 1 } },
    { action: 'incident_hold.created', after: { reason: 'Police report 27-114' } },
  ]);
});

it('logs a download as a recall of the photos', async () => {
  const { community, placeHold } = await createIncident();

  await downloadArchive(community, await placeHold());

  const { body } = await community.manager.get(`${community.path}/photo-recalls`);
  expect(body.items).toMatchObject([{ managerName: 'Morgan Reyes', kioskName: 'Front gate' }]);
});

it('creates one hold for a repeated request', async () => {
  const { placeHold } = await createIncident();
  const requestId = randomUUID();

  const [firstPath, secondPath] = await Promise.all([
    placeHold({ requestId }),
    placeHold({ requestId }),
  ]);

  expect(secondPath).toBe(firstPath);
});

it('refuses another community’s door', async () => {
  const { requestHold } = await createIncident();
  const otherDoor = await createDoor(await createTestCommunity(api));

  expect((await requestHold({ doorId: otherDoor.id })).status).toBe(404);
});

it.each([
  ['endsAt', -1, 'Choose a date in the future'],
  ['endsAt', 2000 * DAY_MINUTES, 'Choose a date within 5 years'],
  ['to', -61, 'The end must be after the start'],
  ['to', 31 * DAY_MINUTES, 'Choose a range of at most 31 days'],
])('refuses %s at %i minutes from now', async (fieldName, minuteCount, expectedMessage) => {
  const { requestHold } = await createIncident();

  const response = await requestHold({ [fieldName]: getFutureInstant(api, minuteCount) });

  expect(response.body.fieldErrors).toEqual({ [fieldName]: expectedMessage });
});

describe('after the restore of an older backup', () => {
  const listHolds = async ({ manager, path }) =>
    (await manager.get(`${path}/incident-holds`)).body.items;

  it('a later hold still keeps its photos', async () => {
    const { community, photo, placeHold } = await createIncident();
    const backup = await createBackup(api);
    await placeHold();

    await backup.restoreAndRecover();
    await applyRetentionAfter(community, { days: 91 });

    expect(await listStoredPhotoIds(api)).toContain(photo.id);
  });

  it('a later hold lacks its reason, which file storage never gets', async () => {
    const { community, placeHold } = await createIncident();
    const backup = await createBackup(api);
    await placeHold();

    await backup.restoreAndRecover();

    expect(await listHolds(community)).toMatchObject([
      { reason: 'The reason was lost when a backup was restored.' },
    ]);
  });

  it('an extended hold has its later end', async () => {
    const { community, placeHold } = await createIncident();
    const holdPath = await placeHold();
    const backup = await createBackup(api);
    const endsAt = getFutureInstant(api, 300 * DAY_MINUTES);
    await community.manager.patch(holdPath, { endsAt }).expect(200);

    await backup.restoreAndRecover();

    expect(await listHolds(community)).toMatchObject([{ reason: 'Police report 27-114', endsAt }]);
  });

  it('an ended hold stays ended', async () => {
    const { community, placeHold } = await createIncident();
    const holdPath = await placeHold();
    const backup = await createBackup(api);
    await community.manager.delete(holdPath).expect(204);

    await backup.restoreAndRecover();

    expect(await listHolds(community)).toEqual([]);
  });
});
