import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDoor, createTestCommunity } from '../../support/factories';
import { issueKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, ENTRY_PHOTO } from '../../support/test-kiosks';
import { createCallFixture } from './call-fixture';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

/** Sends a multipart body up to the first bytes of its photo, and never the rest. */
function startStalledUpload(kiosk, path, fields = {}) {
  const upload = request(`${api.url}/api/v1${path}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${kiosk.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
    },
  });
  const partStart = '--boundary\r\nContent-Disposition: form-data; name=';
  for (const [name, value] of Object.entries(fields)) {
    upload.write(`${partStart}"${name}"\r\n\r\n${value}\r\n`);
  }
  upload.write(`${partStart}"file"; filename="entry-photo"\r\n\r\n`);
  upload.write(ENTRY_PHOTO.subarray(0, 40));
  onTestFinished(() => void upload.on('error', () => {}).destroy());
}

describe('while a photo in the request is still arriving', () => {
  it('a call rings', async () => {
    const { kiosk, ana } = await createCallFixture(community);

    startStalledUpload(kiosk, `/kiosk/units/${ana.unit.id}/calls`);

    await expect.poll(() => ana.listEvents('call:ring')).toHaveLength(1);
  });

  it('a PIN opens the door', async () => {
    const { kiosk, ana, door, controller } = await createCallFixture(community);
    const { pin } = await issueKey(ana, [door]);

    startStalledUpload(kiosk, '/kiosk/unlock', { pin, requestId: randomUUID() });

    await expect.poll(() => controller.commands).toHaveLength(1);
  });
});

describe('a photo in a later request', () => {
  it('reaches a ringing device', async () => {
    const { ana, startCall } = await createCallFixture(community);
    const call = await startCall();

    await call.uploadPhoto().expect(204);

    await expect
      .poll(() => ana.listEvents('call:photo'))
      .toEqual([{ visitId: call.visitId, photoUrl: expect.stringContaining('/full.jpg') }]);
  });

  it('does not reach a device that lost the answer', async () => {
    const { ana, ben, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.answerAs(ana);

    await call.uploadPhoto();
    await call.cancelAtKiosk();

    await expect.poll(() => ben.listEvents('call:ended')).toHaveLength(1);
    expect(ben.listEvents('call:photo')).toEqual([]);
  });

  it('is kept for a call that has ended', async () => {
    const call = await (await createCallFixture(community)).startCall();
    await call.cancelAtKiosk();

    await call.uploadPhoto();

    expect(await call.getVisit()).toMatchObject({ hasPhoto: true });
  });

  it('is discarded after 10 minutes', async () => {
    const call = await (await createCallFixture(community)).startCall();
    api.clock.advanceBy({ minutes: 11 });

    await call.uploadPhoto();

    expect(await call.getVisit()).toMatchObject({ hasPhoto: false });
  });

  it('is discarded when another kiosk sends it', async () => {
    const call = await (await createCallFixture(community)).startCall();

    await call.uploadPhoto(await createPairedKiosk(community.manager, await createDoor(community)));

    expect(await call.getVisit()).toMatchObject({ hasPhoto: false });
  });

  it('is kept for a PIN entry', async () => {
    const { kiosk, ana, door } = await createCallFixture(community);
    const { pin } = await issueKey(ana, [door]);
    const requestId = randomUUID();
    await kiosk.post('/kiosk/unlock', { pin, requestId }).expect(204);

    await kiosk.put(`/kiosk/unlocks/${requestId}/photo`).attach('file', ENTRY_PHOTO, 'entry-photo');

    expect(
      await api.runQuery('select photo_id from visits where request_id = $1', [requestId]),
    ).toEqual([{ photo_id: expect.any(String) }]);
  });
});
