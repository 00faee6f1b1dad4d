import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { issuePass } from '../../support/key-factories';
import {
  getFutureInstant,
  listNotifications,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, enterPin } from '../../support/test-kiosks';

const api = await setUpTestApi();

/** Enters the PIN of a pass at the kiosk of Gate. */
async function createDelivery({ purpose = 'carrier', reportedStatus = 'pulsed' } = {}) {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  const { door, controller } = await createOnlineDoor(community, { name: 'Gate' });
  const kiosk = await createPairedKiosk(community.manager, door);
  const pass = await issuePass(community.manager, [door], { purpose });
  const requestId = randomUUID();
  controller.reportedStatus = reportedStatus;
  await enterPin(kiosk, pass.pin, requestId);
  const path = `/kiosk/unlocks/${requestId}`;
  const reportParcels = (unitIds = [resident.unit.id]) =>
    kiosk.post(`${path}/parcels`, { unitIds });
  return { community, resident, kiosk, pass, path, reportParcels };
}

describe('after a carrier’s PIN', () => {
  it('the kiosk lists the units', async () => {
    const { kiosk, path, resident } = await createDelivery();

    expect((await kiosk.get(`${path}/units`)).body.units).toMatchObject([
      { id: resident.unit.id, residentNames: [] },
    ]);
  });

  it('a unit that is reported twice is notified once', async () => {
    const { community, resident, reportParcels } = await createDelivery();

    await Promise.all([reportParcels().expect(204), reportParcels().expect(204)]);

    expect(await listNotifications(community, resident)).toMatchObject([
      { type: 'parcel', body: 'City Mail came in at Gate with a parcel for your unit.' },
    ]);
  });

  it('another unit is not notified', async () => {
    const { community, reportParcels } = await createDelivery();
    const neighbor = await createResident(community);

    await reportParcels().expect(204);

    expect(await listNotifications(community, neighbor)).toEqual([]);
  });

  it('the unit’s next resident is not notified', async () => {
    const { community, resident, reportParcels } = await createDelivery();
    await updateMember(community, resident, { startsAt: getFutureInstant(api, 60) }).expect(204);

    await reportParcels().expect(204);

    expect(await listNotifications(community, resident)).not.toContainEqual(
      expect.objectContaining({ type: 'parcel' }),
    );
  });

  it('a unit of another community is not found', async () => {
    const { reportParcels } = await createDelivery();
    const otherUnit = await createUnit(await createTestCommunity(api));

    expect((await reportParcels([otherUnit.id])).status).toBe(404);
  });
});

describe('parcels are refused', () => {
  it.each([
    ['after a vendor’s PIN', { purpose: 'vendor' }],
    ['when the door did not open', { reportedStatus: 'not_pulsed' }],
  ])('%s', async (_title, options) => {
    const { reportParcels } = await createDelivery(options);

    expect((await reportParcels()).body.code).toBe('not_a_delivery');
  });

  it('15 minutes after the entry', async () => {
    const { reportParcels } = await createDelivery();

    api.clock.advanceBy({ minutes: 15 });

    expect((await reportParcels()).body.code).toBe('not_a_delivery');
  });

  it('once the pass is revoked', async () => {
    const { community, pass, reportParcels } = await createDelivery();

    await community.manager.post(`${pass.path}/revoke`).expect(200);

    expect((await reportParcels()).body.code).toBe('not_a_delivery');
  });

  it('at another kiosk', async () => {
    const { community, resident, path } = await createDelivery();
    const otherKiosk = await createPairedKiosk(community.manager, await createDoor(community));

    const response = await otherKiosk.post(`${path}/parcels`, { unitIds: [resident.unit.id] });

    expect(response.body.code).toBe('not_a_delivery');
  });
});
