import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { AccessEventsService } from '#access/access-events/access-events.service';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { sendBeforeCommit } from '../../support/races';
import { setUpTestApi } from '../../support/set-up-test-api';
import { waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const resident = await createResident(community);

const publishedEvents = [];
api.app.get(AccessEventsService).attemptSettled.addHandler(async (_transaction, event) => {
  publishedEvents.push(event);
});

function listOutcomes(door) {
  return publishedEvents
    .filter(({ doorId }) => doorId === door.id)
    .map(({ reason, relayStatus }) => reason ?? relayStatus);
}

async function createLostCommand() {
  const { door, controller } = await createOnlineDoor(community);
  controller.reportedStatus = null;
  const pendingResponse = Promise.resolve(tapDoor(resident, door));
  const { eventId } = await waitForEvent(controller.socket, 'door:unlock');
  api.clock.advanceBy({ seconds: 10 });
  await controller.sendHeartbeat(api.clock.getNow());
  async function reportPulse() {
    await controller.sendReport(eventId, 'pulsed');
    await pendingResponse;
  }
  return { door, reportPulse };
}

describe('attemptSettled', () => {
  it.each(['pulsed', 'not_pulsed', 'unconfirmed'])(
    'is published once for a tap that is reported twice as %s',
    async (relayStatus) => {
      const { door, controller } = await createOnlineDoor(community);
      controller.reportedStatus = relayStatus;
      await tapDoor(resident, door);

      await controller.sendReport(controller.commands[0].eventId, relayStatus);

      expect(listOutcomes(door)).toEqual([relayStatus]);
    },
  );

  it('is published once for a denied tap whose request is repeated', async () => {
    const door = await createDoor(community, { audience: 'managers' });
    const requestId = randomUUID();

    await tapDoor(resident, door, requestId);
    await tapDoor(resident, door, requestId);

    expect(listOutcomes(door)).toEqual(['door_not_allowed']);
  });

  it('is published for a door that is offline', async () => {
    const door = await createDoor(community);

    await tapDoor(resident, door);

    expect(listOutcomes(door)).toEqual(['not_pulsed']);
  });

  it('is published for both of two concurrent claims of a single use', async () => {
    const { door } = await createOnlineDoor(community);
    const key = await issueKey(resident, [door], { singleUse: true });
    const sendUnlock = () => unlockWithKey(key, door);

    await sendBeforeCommit(api, sendUnlock, sendUnlock);

    await expect.poll(() => listOutcomes(door).sort()).toEqual(['pulsed', 'used']);
  });

  it('is published for a lost command', async () => {
    const { door, reportPulse } = await createLostCommand();
    onTestFinished(reportPulse);

    expect(listOutcomes(door)).toEqual(['not_pulsed']);
  });

  it('is published again when a late report corrects a lost command', async () => {
    const { door, reportPulse } = await createLostCommand();

    await reportPulse();

    expect(listOutcomes(door)).toEqual(['not_pulsed', 'pulsed']);
  });

  it('is published once for a BLE attempt that is reported twice', async () => {
    const { door, controller } = await createOnlineDoor(community);
    const attempt = {
      eventId: randomUUID(),
      doorId: door.id,
      membershipId: resident.membershipId,
      denialCode: null,
      relayStatus: 'pulsed',
      at: '2024-05-01T08:30:00.000Z',
    };

    await controller.socket.emitWithAck('ble:attempt', attempt);
    await controller.socket.emitWithAck('ble:attempt', attempt);

    expect(listOutcomes(door)).toEqual(['pulsed']);
  });
});
