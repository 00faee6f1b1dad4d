import { expect, it } from 'vitest';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { getPinPath } from '../../support/key-factories';
import { sendNotice } from '../../support/notice-factories';
import { addResident, createLetters } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function createCommunityWithMixedHousehold() {
  const community = await createTestCommunity(api);
  const unit = await createUnit(community);
  await addResident(community, unit, { displayName: 'Rosa Ortiz', locale: 'es' });
  await addResident(community, unit);
  return community;
}

it('names the languages on the listings of a letter’s recipients', async () => {
  const community = await createCommunityWithMixedHousehold();

  expect(await createLetters(community)).toMatchObject([{ locales: ['es'] }]);
});

it('names the languages of an unread unit’s residents', async () => {
  const community = await createCommunityWithMixedHousehold();
  const notice = await sendNotice(community);

  const { body } = await community.manager.get(`${notice.path}/unread-units`);

  expect(body.items).toMatchObject([{ locales: ['en', 'es'] }]);
});

it('returns a new personal PIN with its owner’s language', async () => {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  await resident.patch('/users/me', { locale: 'zh-Hans' }).expect(200);

  const { body } = await community.manager.post(getPinPath(community, resident));

  expect(body.locale).toBe('zh-Hans');
});
