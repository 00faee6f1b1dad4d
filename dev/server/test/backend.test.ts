import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { get } from 'node:http';
import { TestClient } from '@foyer/api/test/test-client';
import { createPairedKiosk, placeCall } from '@foyer/api/test/test-kiosks';
import { connectSocket } from '@foyer/api/test/test-sockets';
import { afterAll, describe, expect, it } from 'vitest';
import { TEST_LOGINS } from '../src/seed/test-logins';
import { startBackend } from '../src/start-backend';
import { createTestSettings } from './support/test-settings';

const settings = await createTestSettings();
let backend = await startBackend(settings);
let manager = await signIn('manager@example.com');
const { communityId } = (await manager.get('/memberships')).body.items[0];
const doorsPath = `/communities/${communityId}/doors`;

afterAll(async () => {
  await backend.stop();
  await settings.deleteData();
});

async function requestCode(identifier: string) {
  await new TestClient(backend.proxyUrl).post('/auth/codes', { identifier });
  return backend.messageLog.messages.find((message) => message.signInCode).signInCode;
}

async function signIn(identifier: string) {
  const code = await requestCode(identifier);
  const { body } = await new TestClient(backend.proxyUrl).post('/auth/sessions', {
    identifier,
    code,
  });
  return new TestClient(backend.proxyUrl, body.token);
}

async function getUnlockStatus(doorId: string) {
  const response = await manager.post(`${doorsPath}/${doorId}/unlock`, { requestId: randomUUID() });
  return response.body.relayStatus ?? response.body.code;
}

async function getControllerStatus(doorId: string) {
  const { items } = (await manager.get(doorsPath)).body;
  return items.find((door) => door.id === doorId).controller;
}

async function isDoorOnline(doorId: string) {
  return (await getControllerStatus(doorId))?.online;
}

function postDoorAction(doorId: string, action: string, origin = backend.dashboardUrl) {
  const url = `${backend.dashboardUrl}/doors/${doorId}/${action}`;
  return fetch(url, { method: 'POST', headers: { origin } });
}

/** By the time this resolves, the simulator has also reconciled every older door. */
async function createSimulatedDoor(name: string) {
  const { id } = (await manager.post(doorsPath, { name })).body;
  await expect.poll(() => isDoorOnline(id)).toBe(true);
  return id;
}

async function createPairingCode(doorId: string) {
  return (await manager.post(`${doorsPath}/${doorId}/pairing-codes`)).body.pairingCode;
}

async function readDashboard() {
  return (await fetch(backend.dashboardUrl)).text();
}

describe('test logins', () => {
  it.each([
    ['ana', { role: 'resident', unit: { building: 'Alder', label: '204' } }],
    ['marco', { role: 'resident', unit: { building: 'Alder', label: '204' } }],
    ['priya', { role: 'resident', unit: { building: 'Birch', label: '302' } }],
    ['manager', { role: 'manager', unit: null }],
    ['concierge', { role: 'concierge', unit: null }],
    ['technician', { role: 'technician', unit: null }],
  ])('signs in %s', async (name, expectedMembership) => {
    const member = await signIn(TEST_LOGINS[name].identifier);

    const response = await member.get('/memberships');

    expect(response.body.items).toMatchObject([expectedMembership]);
  });
});

describe('proxy', () => {
  it('forwards WebSocket connections to the API', async () => {
    const socket = await connectSocket(manager);

    expect(socket.connected).toBe(true);
    socket.close();
  });

  it('allows the origin of the preview', async () => {
    const { headers } = await manager.get('/health').set('Origin', 'http://localhost:8082');

    expect(headers['access-control-allow-origin']).toBe('http://localhost:8082');
  });

  it('allows no other origin', async () => {
    const { headers } = await manager.get('/health').set('Origin', 'http://other.test');

    expect(headers['access-control-allow-origin']).toBeUndefined();
  });

  it('answers 502 while the web app is down', async () => {
    const response = await fetch(`${backend.proxyUrl}/key`);

    expect(response.status).toBe(502);
  });
});

describe('dashboard', () => {
  it('shows the latest sign-in code', async () => {
    const code = await requestCode('newcomer@example.com');

    expect(await readDashboard()).toContain(`>${code}</code>`);
  });

  it('shows when a door was opened', async () => {
    await getUnlockStatus(await createSimulatedDoor('Pool gate'));

    expect(await readDashboard()).toContain(
      'Pool gate</strong><span class="detail">Last opened at',
    );
  });

  it('props and closes a door with a sensor', async () => {
    const doorId = await createSimulatedDoor('Mail room');
    await manager.patch(`${doorsPath}/${doorId}`, { hasSensor: true }).expect(200);

    await postDoorAction(doorId, 'prop');
    await expect.poll(() => getControllerStatus(doorId)).toMatchObject({ sensorState: 'open' });
    await postDoorAction(doorId, 'close');
    await expect.poll(() => getControllerStatus(doorId)).toMatchObject({ sensorState: 'closed' });
  });

  it('refuses a form from another origin', async () => {
    const response = await postDoorAction(randomUUID(), 'prop', 'http://other.test');

    expect(response.status).toBe(403);
  });

  it('escapes the text of users', async () => {
    await createSimulatedDoor('<b>Gym</b>');

    expect(await readDashboard()).toContain('&lt;b&gt;Gym&lt;/b&gt;');
  });

  it('refuses a request for another host name', async () => {
    const request = get(backend.dashboardUrl, { headers: { Host: 'other.test' } });

    const [response] = await once(request, 'response');

    expect(response.statusCode).toBe(403);
  });
});

describe('the stand-in telephone', () => {
  async function pressButton(actionName: string) {
    const actionPath = new RegExp(`/telephone-calls/\\w+/${actionName}`);
    await expect.poll(readDashboard).toMatch(actionPath);
    const [path] = (await readDashboard()).match(actionPath);
    const headers = { Origin: backend.dashboardUrl };
    await fetch(`${backend.dashboardUrl}${path}`, { method: 'POST', headers });
  }

  it('rings for a seeded resident, and opens the door with 9', async () => {
    const doorId = await createSimulatedDoor('Side gate');
    const kiosk = await createPairedKiosk(manager, { id: doorId, communityId, name: 'Side gate' });
    const priya = await signIn(TEST_LOGINS.priya.identifier);
    await placeCall(kiosk, (await priya.get('/memberships')).body.items[0].unit.id, null);

    await pressButton('pick-up');
    await pressButton('open');

    const logPath = `/communities/${communityId}/access-events?doorId=${doorId}`;
    await expect
      .poll(async () => (await manager.get(logPath)).body.items)
      .toMatchObject([{ method: 'kiosk', relayStatus: 'pulsed' }]);
  });
});

describe('simulated doors', () => {
  it('opens a door that was added through the API', async () => {
    const doorId = await createSimulatedDoor('Roof deck');

    expect(await getUnlockStatus(doorId)).toBe('pulsed');
  });

  it('leaves a door to the external controller that pairs with it', async () => {
    const doorId = await createSimulatedDoor('Bike room');
    await manager.post('/door-controllers', { pairingCode: await createPairingCode(doorId) });

    await createSimulatedDoor('Laundry');

    expect(await isDoorOnline(doorId)).toBe(false);
  });

  it('does not void the unused pairing code of an unpaired door', async () => {
    const doorId = await createSimulatedDoor('Side gate');
    const pairingCode = await createPairingCode(doorId);
    await manager.delete(`${doorsPath}/${doorId}/controller`);
    await createSimulatedDoor('Storage');

    const response = await manager.post('/door-controllers', { pairingCode });

    expect(response.status).toBe(201);
  });

  it('pairs again after the data directory was deleted', async () => {
    const doorId = await createSimulatedDoor('Courtyard');
    await backend.stop();
    await rm(settings.dataDirectory, { recursive: true });

    backend = await startBackend(settings);
    manager = new TestClient(backend.proxyUrl, manager.token);

    expect(await getUnlockStatus(doorId)).toBe('pulsed');
  });
});
