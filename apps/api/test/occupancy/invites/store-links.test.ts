import { expect, it } from 'vitest';
import { createTestCommunity, createUnit } from '../../support/factories';
import { addResident, emailResident } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const PLAY_STORE_URL = 'https://play.example.com/details?id=app.foyer';

const api = await setUpTestApi({ environment: { PLAY_STORE_URL } });

it('gives anyone the store links that are set', async () => {
  const response = await fetch(`${api.url}/api/v1/store-links`);

  expect(await response.json()).toEqual({ appStoreUrl: null, playStoreUrl: PLAY_STORE_URL });
});

it('puts the store links that are set in an invite email', async () => {
  const community = await createTestCommunity(api);
  const resident = await addResident(community, await createUnit(community));

  await emailResident(community, resident);

  expect(api.outbox.findLastMessage(resident.email).text).toContain(
    `Install the Foyer app.\nAndroid: ${PLAY_STORE_URL}\n\n`,
  );
});
