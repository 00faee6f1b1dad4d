import { randomUUID } from 'node:crypto';
import { ModulesContainer } from '@nestjs/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { ROUTE_CAPACITY_METADATA } from '#platform/http/endpoint.decorator';
import { createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectKiosk, createPairedKiosk, placeCall } from '../../support/test-kiosks';

const api = await setUpTestApi({ environment: { DATABASE_POOL_SIZE: '2' } });
const community = await createTestCommunity(api);
const resident = await createResident(community);
const { door, controller } = await createOnlineDoor(community);
const kiosk = await createPairedKiosk(community.manager, door);
const key = await issueKey(resident, [door]);

describe('while the general pool is exhausted', () => {
  beforeAll(async () => {
    const clients = [await api.database.pool.connect(), await api.database.pool.connect()];
    return () => {
      for (const client of clients) client.release();
    };
  });

  it('a controller’s heartbeat is stored', async () => {
    expect(await controller.sendHeartbeat()).toMatchObject({ ok: true });
  });

  it('a kiosk connects', async () => {
    expect((await connectKiosk(kiosk)).connected).toBe(true);
  });

  it('a tap opens the door', async () => {
    expect((await tapDoor(resident, door)).status).toBe(200);
  });

  it('a key link opens the door', async () => {
    expect((await unlockWithKey(key, door)).status).toBe(200);
  });

  it('a PIN opens the door', async () => {
    const response = await kiosk.post('/kiosk/unlock', { pin: key.pin, requestId: randomUUID() });

    expect(response.ok).toBe(true);
  });

  it('a call is placed and answered', async () => {
    const { visitId } = (await placeCall(kiosk, resident.unit.id, null).expect(201)).body;

    expect((await resident.post(`${community.path}/visits/${visitId}/answer`)).ok).toBe(true);
  });
});

function listHandlers() {
  const modules = [...api.app.get(ModulesContainer).values()];
  return modules
    .flatMap(({ controllers }) => [...controllers.values()])
    .flatMap(({ metatype }) =>
      Object.getOwnPropertyNames(metatype.prototype).map((methodName) => {
        const handler = metatype.prototype[methodName];
        return {
          path: `${Reflect.getMetadata('path', metatype)}/${Reflect.getMetadata('path', handler)}`,
          capacity: Reflect.getMetadata(ROUTE_CAPACITY_METADATA, handler),
        };
      }),
    );
}

it('declares every unlock route as part of the entry path', () => {
  const unlockHandlers = listHandlers().filter(
    ({ path, capacity }) => capacity && /unlock(s\/:requestId)?\/*$/.test(path),
  );

  expect(unlockHandlers).not.toHaveLength(0);
  expect(unlockHandlers.filter(({ capacity }) => !capacity.isEntryPath)).toEqual([]);
});
