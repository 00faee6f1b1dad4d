import { readdir } from 'node:fs/promises';
import request from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { visits } from '#intercom/visits/visits.tables';
import { PhotosService } from '#photos/photos.service';
import {
  createDoor,
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, ENTRY_PHOTO, placeCall } from '../../support/test-kiosks';

const THREE_DAYS = { from: '2027-03-01T00:00:00.000Z', to: '2027-03-04T00:00:00.000Z' };

const api = await setUpTestApi();

beforeEach(() => api.clock.setTime('2027-03-10T12:00:00Z'));

async function createKioskFixture() {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  const unit = await createUnit(community, { label: '4B' });
  const door = await createDoor(community);
  const { body: kiosk } = await manager.post(`${path}/kiosks`, { name: 'Lobby', doorId: door.id });

  async function insertVisit(instant, overrides = {}) {
    const startedAt = new Date(instant);
    await api.database.orm.insert(visits).values({
      communityId: community.id,
      kioskId: kiosk.id,
      unitId: unit.id,
      callState: 'missed',
      startedAt,
      expiresAt: startedAt,
      endedAt: startedAt,
      ...overrides,
    });
  }

  return {
    community,
    kiosk,
    insertVisit,
    recallPhotos: (query = {}, caller = manager) =>
      caller.get(`${path}/entry-photos`).query({ kioskId: kiosk.id, ...THREE_DAYS, ...query }),
    listRecalls: async () => (await manager.get(`${path}/photo-recalls`)).body.items,
  };
}

function getStartTimes(response) {
  return response.body.items.map((photo) => photo.startedAt);
}

describe('recalling entry photos', () => {
  it('returns the visits from the first to the last instant of the range, newest first', async () => {
    const { insertVisit, recallPhotos } = await createKioskFixture();
    await insertVisit('2027-02-28T23:59:59.999Z');
    await insertVisit('2027-03-01T00:00:00.000Z');
    await insertVisit('2027-03-04T00:00:00.000Z');
    await insertVisit('2027-03-04T00:00:00.001Z');

    expect(getStartTimes(await recallPhotos())).toEqual([
      '2027-03-04T00:00:00.000Z',
      '2027-03-01T00:00:00.000Z',
    ]);
  });

  it('continues with older visits on the next page', async () => {
    const { insertVisit, recallPhotos } = await createKioskFixture();
    await insertVisit('2027-03-02T00:00:00Z');
    await insertVisit('2027-03-03T00:00:00Z');
    const { nextCursor } = (await recallPhotos({ limit: 1 })).body;

    const response = await recallPhotos({ cursor: nextCursor });

    expect(getStartTimes(response)).toEqual(['2027-03-02T00:00:00.000Z']);
  });

  it('leaves out the visits of another kiosk', async () => {
    const { insertVisit, recallPhotos } = await createKioskFixture();
    const { kiosk: otherKiosk } = await createKioskFixture();
    await insertVisit('2027-03-02T00:00:00Z', { kioskId: otherKiosk.id });

    expect(getStartTimes(await recallPhotos())).toEqual([]);
  });

  it('lists a visit whose camera failed, with its unit and outcome', async () => {
    const { insertVisit, recallPhotos } = await createKioskFixture();
    await insertVisit('2027-03-02T00:00:00Z', {
      photoId: null,
      callState: 'answered',
      openedDoor: true,
    });

    expect((await recallPhotos()).body.items).toMatchObject([
      {
        photoUrl: null,
        unit: { building: 'North', label: '4B' },
        callState: 'answered',
        openedDoor: true,
      },
    ]);
  });

  it.each(['photoUrl', 'thumbnailUrl'])('returns a %s that serves a JPEG', async (fieldName) => {
    const { kiosk, insertVisit, recallPhotos } = await createKioskFixture();
    const photoId = await api.app.get(PhotosService).storePhoto(kiosk.id, ENTRY_PHOTO);
    await insertVisit('2027-03-02T00:00:00Z', { photoId });

    const [photo] = (await recallPhotos()).body.items;

    expect((await request(api.url).get(photo[fieldName])).type).toBe('image/jpeg');
  });

  it('withholds a photo older than 90 days that has not been deleted yet', async () => {
    const { insertVisit, recallPhotos } = await createKioskFixture();
    await insertVisit('2026-12-10T11:59:00Z');
    await insertVisit('2026-12-10T12:01:00Z');

    const response = await recallPhotos({
      from: '2026-12-09T00:00:00Z',
      to: '2026-12-12T00:00:00Z',
    });

    expect(getStartTimes(response)).toEqual(['2026-12-10T12:01:00.000Z']);
  });

  it('accepts a range of exactly 7 days', async () => {
    const { recallPhotos } = await createKioskFixture();

    expect((await recallPhotos({ to: '2027-03-08T00:00:00.000Z' })).status).toBe(200);
  });

  it.each([
    ['2027-03-08T00:00:00.001Z', 'Choose a range of at most 7 days'],
    ['2027-03-01T00:00:00.000Z', 'The end must be after the start'],
    ['yesterday', 'Enter a valid date and time'],
  ])('refuses the end %s with "%s"', async (to, expectedMessage) => {
    const { recallPhotos } = await createKioskFixture();

    expect((await recallPhotos({ to })).body.fieldErrors).toEqual({ to: expectedMessage });
  });

  it('answers 404 for a kiosk of another community', async () => {
    const { recallPhotos } = await createKioskFixture();
    const { kiosk: foreignKiosk } = await createKioskFixture();

    expect((await recallPhotos({ kioskId: foreignKiosk.id })).status).toBe(404);
  });

  it('refuses a resident', async () => {
    const { community, recallPhotos } = await createKioskFixture();

    expect((await recallPhotos({}, await createResident(community))).status).toBe(403);
  });
});

describe('the recall log', () => {
  async function recallFirstPage() {
    const fixture = await createKioskFixture();
    await fixture.insertVisit('2027-03-02T00:00:00Z');
    await fixture.insertVisit('2027-03-03T00:00:00Z');
    const { body } = await fixture.recallPhotos({ limit: 1 });
    return { ...fixture, cursor: body.nextCursor };
  }

  it('records the manager, kiosk, range and time', async () => {
    const { listRecalls } = await recallFirstPage();

    expect(await listRecalls()).toMatchObject([
      {
        managerName: 'Morgan Reyes',
        kioskName: 'Lobby',
        ...THREE_DAYS,
        recalledAt: '2027-03-10T12:00:00.000Z',
      },
    ]);
  });

  it('records a repeated recall again', async () => {
    const { recallPhotos, listRecalls } = await recallFirstPage();

    await recallPhotos();

    expect(await listRecalls()).toHaveLength(2);
  });

  it('counts the next page as part of the same recall', async () => {
    const { recallPhotos, listRecalls, cursor } = await recallFirstPage();

    await recallPhotos({ cursor }).expect(200);

    expect(await listRecalls()).toHaveLength(1);
  });

  it('records a cursor that is used with another range', async () => {
    const { recallPhotos, listRecalls, cursor } = await recallFirstPage();

    await recallPhotos({ cursor, from: '2027-02-27T00:00:00Z' });

    expect(await listRecalls()).toHaveLength(2);
  });

  it('records a cursor that is used by another manager', async () => {
    const { community, recallPhotos, listRecalls, cursor } = await recallFirstPage();

    await recallPhotos({ cursor }, await createManager(community));

    expect(await listRecalls()).toHaveLength(2);
  });

  it('records a cursor that is used 15 minutes later', async () => {
    const { recallPhotos, listRecalls, cursor } = await recallFirstPage();
    api.clock.advanceBy({ minutes: 15 });

    await recallPhotos({ cursor });

    expect(await listRecalls()).toHaveLength(2);
  });
});

describe('retention', () => {
  it.each([
    [89, 2],
    [91, 0],
  ])('after %i days leaves %i files of a kiosk’s photo', async (days, expectedFileCount) => {
    const community = await createTestCommunity(api);
    const kiosk = await createPairedKiosk(community.manager, await createDoor(community));
    const { body: call } = await placeCall(kiosk, (await createUnit(community)).id);
    const [visit] = await api.runQuery('select photo_id from visits where id = $1', [call.visitId]);
    api.clock.advanceBy({ days });

    await api.app.get(PhotosService).deleteExpiredPhotos();

    const paths = await readdir(api.config.STORAGE_DIRECTORY, { recursive: true });
    const photoPaths = paths.filter((path) => path.includes(`${visit.photo_id}/`));
    expect(photoPaths).toHaveLength(expectedFileCount);
  });
});
