import { describe, expect, it, vi } from 'vitest';
import { AuditService } from '#identity/audit-events/audit.service';
import { createTestCommunity } from '../../support/factories';
import { importRoster } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectDevice, createCallFixture } from './call-fixture';

const api = await setUpTestApi();

async function createOfficeFixture() {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  const fixture = await createCallFixture(community);
  return {
    ...fixture,
    community,
    manager,
    path,
    callOffice: () => fixture.startCall({ unitId: null }),
  };
}

describe('a call to the office', () => {
  it('rings a manager, and no resident', async () => {
    const { ana, manager, callOffice } = await createOfficeFixture();
    const device = await connectDevice(manager);

    await callOffice();

    await expect.poll(() => device.listEvents('call:ring')).toMatchObject([{ kind: 'office' }]);
    expect((await ana.get('/calls')).body.activeCalls).toEqual([]);
  });

  it('lets a manager open the door', async () => {
    const { manager, callOffice } = await createOfficeFixture();
    const call = await callOffice();

    expect((await call.unlockAs(manager)).body.relayStatus).toBe('pulsed');
  });

  it('does not wait for a manager’s roster import', async () => {
    const { community, callOffice } = await createOfficeFixture();
    // The audit event is the last statement of the import's transaction.
    const recordEvent = vi.spyOn(api.app.get(AuditService), 'recordEvent');
    recordEvent.mockImplementationOnce(callOffice);

    await importRoster(community, ['Building,Unit,Name', 'North,1,Ada Obi']).expect(201);

    expect(recordEvent.mock.settledResults).toMatchObject([
      { value: { body: { status: 'calling' } } },
    ]);
  });

  it('notifies managers when it is missed', async () => {
    const { manager, path, callOffice } = await createOfficeFixture();

    await (await callOffice()).cancelAtKiosk();

    expect((await manager.get(`${path}/notifications`)).body.items).toMatchObject([
      { title: 'Missed call to the office' },
    ]);
  });

  it('is recalled without a unit', async () => {
    const { kiosk, manager, path, callOffice } = await createOfficeFixture();
    api.clock.setTime('2020-03-01T12:00:00Z');
    await (await callOffice()).uploadPhoto();

    const response = await manager
      .get(`${path}/entry-photos`)
      .query({ kioskId: kiosk.id, from: '2020-03-01T11:00:00Z', to: '2020-03-01T13:00:00Z' });

    expect(response.body.items).toMatchObject([{ unit: null, photoUrl: expect.any(String) }]);
  });
});
