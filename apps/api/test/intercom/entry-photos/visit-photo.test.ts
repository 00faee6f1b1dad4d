import { expect, it } from 'vitest';
import { createGuestFixture } from '../../access/keys/guest-fixture';
import { createTestCommunity } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { enterPin } from '../../support/test-kiosks';
import { createCallFixture } from '../visits/call-fixture';

const api = await setUpTestApi();

function recallPhoto({ manager, path }, visitId) {
  return manager.get(`${path}/entry-photos/${visitId}`);
}

/** Takes the visit's id from the access log, as the portal does. */
async function createPinVisit() {
  const fixture = await createGuestFixture(api);
  await enterPin(fixture.kiosk, fixture.key.pin).expect(204);
  const [{ visitId }] = await fixture.listItems(fixture.community.manager, 'access-events');
  return { ...fixture, visitId };
}

it('names the kiosk, and the guest whose PIN opened the door', async () => {
  const { community, visitId } = await createPinVisit();

  expect((await recallPhoto(community, visitId)).body).toMatchObject({
    kioskName: 'Front gate',
    openerName: 'Jordan Lee',
    photoUrl: expect.any(String),
  });
});

it('names the resident who opened the door in a call', async () => {
  const community = await createTestCommunity(api);
  const { ana, startCall } = await createCallFixture(community);
  const call = await startCall();
  await call.answerAs(ana);
  await call.unlockAs(ana).expect(200);

  expect((await recallPhoto(community, call.visitId)).body.openerName).toBe('Ana Silva');
});

it('is logged as a recall of the visit’s instant', async () => {
  const { community, visitId, listItems } = await createPinVisit();

  const { startedAt } = (await recallPhoto(community, visitId)).body;

  expect(await listItems(community.manager, 'photo-recalls')).toMatchObject([
    { managerName: 'Morgan Reyes', from: startedAt, to: startedAt },
  ]);
});

it('is not found from another community', async () => {
  const { visitId } = await createPinVisit();

  expect((await recallPhoto(await createTestCommunity(api), visitId)).status).toBe(404);
});

it.each([
  [false, 404],
  [true, 200],
])('after 91 days, with isHeld %s, has the status %i', async (isHeld, expectedStatus) => {
  const { community, kiosk, visitId } = await createPinVisit();
  await api.runQuery("update visits set started_at = now() - interval '91 days' where id = $1", [
    visitId,
  ]);
  await api.runQuery('update photos set is_held = $1 where uploader_id = $2', [isHeld, kiosk.id]);

  expect((await recallPhoto(community, visitId)).status).toBe(expectedStatus);
});
