import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import type { TestClient } from '@foyer/api/test/test-client';
import { connectSocket, waitForEvent } from '@foyer/api/test/test-sockets';
import { CALL_NAMESPACE } from '@foyer/contracts/call-sockets';
import { beforeAll, describe, expect, it } from 'vitest';
import { connectClient, connectKioskClient } from './support/client-socket';
import { setUpCluster } from './support/cluster';
import { createInputSamples } from './support/input-samples';
import { fetchRoutes, type Route } from './support/openapi-routes';
import { listRequestCases } from './support/request-cases';
import { sendRouteRequest } from './support/send-route-request';
import { listPayloadCases, listSocketEvents } from './support/socket-events';

const socketEvents = listSocketEvents();
const cluster = await setUpCluster();
let inputs: Awaited<ReturnType<typeof createInputSamples>>;
let routes: Route[];

beforeAll(async () => {
  inputs = await createInputSamples(cluster);
  routes = await fetchRoutes(cluster.nodeA.url);
});

function resetRateLimits() {
  return cluster.runQuery('delete from rate_limits');
}

/** Repeats a request that a rate limit or the sender's role kept from the route's own handling. */
async function sendRequest(route, request, client = inputs.clientByPrincipal[route.principal]) {
  let response = await sendRouteRequest(client, route, request);
  if (response.status === 429) {
    await resetRateLimits();
    response = await sendRouteRequest(client, route, request);
  }
  if (response.text.includes('"code":"managers_only"')) {
    response = await sendRouteRequest(inputs.clientByPrincipal.manager, route, request);
  }
  if (response.status < 300) cluster.logAudit.addResponseSecrets(response.text);
  return response;
}

async function createRouteCases(route) {
  await resetRateLimits();
  const samples = await inputs.createRouteSamples(route);
  return { sender: samples.sender, cases: listRequestCases(route, samples) };
}

function isExpectedStatus({ expectedOutcome }, status) {
  if (expectedOutcome === 'success') return status < 300;
  return status < 500 && (expectedOutcome === 'any' || status >= 400);
}

async function findRouteFailures(route) {
  const failures: string[] = [];
  let { sender, cases } = await createRouteCases(route);
  for (const index of cases.keys()) {
    const response = await sendRequest(route, cases[index].value, sender).catch((cause) => {
      throw new Error(`${route.name} with ${cases[index].description} got no response`, { cause });
    });
    if (!isExpectedStatus(cases[index], response.status)) {
      failures.push(
        `${route.name} with ${cases[index].description}: ${response.status} ${response.text}`,
      );
    }
    // An accepted request may have used up the route's row, which the remaining cases need.
    if (response.status < 300 && inputs.hasOwnSamples(route)) {
      ({ sender, cases } = await createRouteCases(route));
    }
  }
  return failures;
}

describe('HTTP', () => {
  // In this order, reads meet the boundary values that writes have stored. A failure "with valid
  // input" means that the route needs a value or a row in support/input-samples.ts.
  it.each(['POST', 'PUT', 'PATCH', 'GET', 'DELETE'])(
    'refuses malformed input on every %s route, and never with a server error',
    async (method) => {
      const failures: string[] = [];

      for (const route of routes.filter((candidate) => candidate.method === method)) {
        failures.push(...(await findRouteFailures(route)));
      }

      expect(failures).toEqual([]);
    },
    600_000,
  );

  it.each([
    { name: 'a NUL in a header', target: '/health', header: 'X-Name: a\0b' },
    { name: 'a negative length', target: '/health', header: 'Content-Length: -1' },
    { name: 'broken percent-encoding', target: '/files/%E0%A4%A/a', header: 'A: b' },
  ])('refuses a request with $name', async ({ target, header }) => {
    const { hostname, port } = new URL(cluster.nodeA.url);
    const socket = connect(Number(port), hostname);

    socket.write(
      `GET /api/v1${target} HTTP/1.1\r\nHost: ${hostname}\r\nConnection: close\r\n${header}\r\n\r\n`,
    );

    expect(await text(socket)).toContain('HTTP/1.1 400');
  });
});

describe('socket events', () => {
  /** Ids of a call that both senders are in, and of the controller's own door. */
  async function createEventSamples(namespace) {
    await connectKioskClient(inputs.clientByPrincipal.kiosk);
    await connectClient(inputs.clientByPrincipal.user);
    await resetRateLimits();
    if (namespace === CALL_NAMESPACE)
      return { ...inputs.samples, ...(await inputs.createCallLink()) };
    const [session] = (await inputs.clientByPrincipal.user.get('/auth/sessions')).body.items;
    const { visitId } = await inputs.createVisit();
    return { ...inputs.samples, visitId, peerId: session.id, doorId: inputs.controllerDoorId };
  }

  it('are discovered, with a schema, in every namespace', () => {
    const namespaces = socketEvents.filter(({ schema }) => schema).map((event) => event.namespace);

    expect(new Set(namespaces)).toEqual(new Set(Object.keys(inputs.clientByNamespace)));
  });

  it.each(socketEvents)(
    '$eventName in $namespace refuses malformed input, and never with an internal error',
    async ({ namespace, eventName, schema }) => {
      const samples = await createEventSamples(namespace);
      const { socket } = await connectClient(
        samples.sender ?? inputs.clientByNamespace[namespace],
        namespace,
      );
      const failures: string[] = [];

      for (const { description, value, expectedOutcome } of listPayloadCases(schema, samples)) {
        const { ok, error } = await socket.emitWithAck(eventName, value);
        const isExpected = ['any', ok ? 'success' : 'error'].includes(expectedOutcome);
        if (!isExpected || error?.code === 'internal_error') {
          failures.push(`${description}: ${error?.code ?? 'accepted'}`);
        }
      }

      expect(failures).toEqual([]);
    },
  );
});

describe.each([...new Set(socketEvents.map((event) => event.namespace))])(
  'namespace %s',
  (namespace) => {
    let client: TestClient;

    beforeAll(() => {
      client = inputs.clientByNamespace[namespace];
    });

    it.each([
      { name: 'no token', token: undefined },
      { name: 'an object as token', token: { length: 1 } },
      { name: 'a NUL in the token', token: 'a\0b' },
      { name: 'an oversized token', token: 'x'.repeat(60_000) },
    ])('refuses a handshake with $name', async ({ token }) => {
      const connection = connectSocket({ origin: client.origin, token }, namespace);

      await expect(connection).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
    });

    it.each([
      { name: 'an oversized packet', packet: `2${namespace},["a","${'x'.repeat(200_000)}"]` },
      { name: 'truncated JSON', packet: `2${namespace},["a",` },
      { name: 'an object as event name', packet: `2${namespace},[{"toString":1}]` },
      { name: 'a reserved event name', packet: `2${namespace},["disconnect"]` },
      { name: 'unannounced binary data', packet: Buffer.alloc(16) },
    ])('closes the connection that sends $name, and keeps running', async ({ packet }) => {
      const socket = await connectSocket(client, namespace);

      socket.io.engine.write(packet);

      expect(await waitForEvent(socket, 'disconnect')).toMatch(/^transport (close|error)$/);
      await client.get('/health').expect(200);
    });

    it.each(['unknown', 'error', '__proto__'])('ignores an event named %s', async (name) => {
      const { socket } = await connectClient(client, namespace);
      const { eventName } = socketEvents.find((event) => event.namespace === namespace);

      socket.emit(name, 'a\0b');

      expect(await socket.emitWithAck(eventName)).toHaveProperty('ok');
    });
  },
);
