import { describe, expect, it } from 'vitest';
import { PhotosService } from '#photos/photos.service';
import { createManager, createResident, createTestCommunity } from '../support/factories';
import {
  createCoupon,
  createReward,
  getCouponPath,
  getRewardPath,
} from '../support/perks-factories';
import { setUpTestApi } from '../support/set-up-test-api';
import { uploadPhoto } from '../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager } = community;
const resident = await createResident(community);

const createUpload = async (member) => (await uploadPhoto(community, member)).body;

async function isStored(photo) {
  await api.app.get(PhotosService).deleteExpiredPhotos();
  return (await fetch(new URL(photo.url, api.url))).ok;
}

describe.each([
  ['coupon', createCoupon, getCouponPath],
  ['reward', createReward, getRewardPath],
])('a %s’s picture', (_kind, createPerk, getPerkPath) => {
  async function createFixture(author = manager) {
    const photo = await createUpload(author);
    const perk = await createPerk({ ...community, manager: author }, { pictureId: photo.id });
    return { photo, perkPath: getPerkPath(perk) };
  }

  it('outlasts the 24 hours of an unused upload', async () => {
    const { perkPath } = await createFixture();
    api.clock.advanceBy({ hours: 25 });

    expect(await isStored((await resident.get(perkPath)).body.picture)).toBe(true);
  });

  it('outlasts its uploader’s account', async () => {
    const author = await createManager(community);
    const { photo } = await createFixture(author);

    await author.delete('/users/me').expect(204);

    expect(await isStored(photo)).toBe(true);
  });

  it('stays when another field changes', async () => {
    const { photo, perkPath } = await createFixture();

    await manager.patch(perkPath, { title: 'New title' }).expect(200);

    expect(await isStored(photo)).toBe(true);
  });

  it('is deleted when it is replaced', async () => {
    const { photo, perkPath } = await createFixture();

    await manager.patch(perkPath, { pictureId: (await createUpload(manager)).id }).expect(200);

    expect(await isStored(photo)).toBe(false);
  });

  it('is deleted with its owner', async () => {
    const { photo, perkPath } = await createFixture();

    await manager.delete(perkPath).expect(204);

    expect(await isStored(photo)).toBe(false);
  });

  it('cannot be someone else’s upload', async () => {
    const { perkPath } = await createFixture();

    const response = await manager.patch(perkPath, {
      pictureId: (await createUpload(resident)).id,
    });

    expect(response.body.code).toBe('photo_unavailable');
  });
});
