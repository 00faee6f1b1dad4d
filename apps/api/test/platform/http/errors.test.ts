import { expect, it } from 'vitest';
import { createTestCommunity } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const { manager, path } = await createTestCommunity(api);

it.each([
  ['an unknown path', () => manager.get('/unknown'), 404, 'not_found'],
  ['an id that is no UUID', () => manager.patch(`${path}/units/5`, { floor: 1 }), 404, 'not_found'],
  [
    'malformed JSON',
    () => manager.post(`${path}/units`).type('json').send('{"label'),
    400,
    'malformed_request',
  ],
  ['a missing body', () => manager.post(`${path}/units`), 400, 'invalid_input'],
  ['an empty PATCH', () => manager.patch(path, {}), 400, 'invalid_input'],
  ['text with NUL', () => manager.post(`${path}/units`, { label: 'a\0b' }), 400, 'invalid_input'],
  [
    'a body over 100 kB',
    () => manager.post(`${path}/units`, { label: 'a'.repeat(103_000) }),
    413,
    'payload_too_large',
  ],
  ['a corrupt cursor', () => manager.get(`${path}/access-events?cursor=abc`), 400, 'invalid_input'],
  [
    'the year 0',
    () => manager.get(`${path}/access-events?from=0000-01-01T00:00:00Z`),
    400,
    'invalid_input',
  ],
])('refuses %s', async (_title, sendRequest, expectedStatus, expectedCode) => {
  const response = await sendRequest();

  expect([response.status, response.body.code]).toEqual([expectedStatus, expectedCode]);
});
