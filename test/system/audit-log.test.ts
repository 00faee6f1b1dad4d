import { beforeAll, expect, it } from 'vitest';
import { setUpCluster } from './support/cluster';
import { createInputSamples } from './support/input-samples';
import { fetchRoutes, type Route } from './support/openapi-routes';
import { listRequestCases } from './support/request-cases';
import { sendRouteRequest } from './support/send-route-request';

const EXEMPT_ROUTE_NAMES = [
  // It changes nothing.
  'POST …/roster-imports/preview',
];

// A deletion may remove a row that other routes' samples name.
const METHOD_ORDER = ['POST', 'PUT', 'PATCH', 'GET', 'DELETE'];

const cluster = await setUpCluster();
const results = [];

function isStaffWriteOrExport({ principal, method, name }: Route) {
  return principal === 'manager' && (method !== 'GET' || name.includes('export'));
}

async function countEvents() {
  return (await cluster.runQuery('select from audit_events')).length;
}

beforeAll(async () => {
  const inputs = await createInputSamples(cluster);
  const routes = (await fetchRoutes(cluster.nodeA.url))
    .filter(isStaffWriteOrExport)
    .sort(
      (first, second) => METHOD_ORDER.indexOf(first.method) - METHOD_ORDER.indexOf(second.method),
    );
  for (const route of routes) {
    await cluster.runQuery('delete from rate_limits');
    const samples = await inputs.createRouteSamples(route);
    const [validCase] = listRequestCases(route, samples);
    const previousEventCount = await countEvents();
    const sender = samples.sender ?? inputs.clientByPrincipal.manager;
    const response = await sendRouteRequest(sender, route, validCase.value);
    cluster.logAudit.addResponseSecrets(response.text);
    results.push({
      name: route.name,
      response,
      isRecorded: (await countEvents()) > previousEventCount,
    });
  }
});

it('has a sample that succeeds for every staff write and export', () => {
  expect(results.filter(({ response }) => response.status >= 300)).toEqual([]);
});

it('records every staff write and export that is not exempt', () => {
  const unrecordedNames = results.filter(({ isRecorded }) => !isRecorded).map(({ name }) => name);

  expect(unrecordedNames.sort()).toEqual(EXEMPT_ROUTE_NAMES.toSorted());
});

it('records no token, PIN or code that a response held', async () => {
  const text = JSON.stringify(await cluster.runQuery('select * from audit_events'));

  expect(cluster.logAudit.findSecrets(text)).toEqual([]);
});
