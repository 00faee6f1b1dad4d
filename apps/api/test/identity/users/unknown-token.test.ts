import { KIOSK_NAMESPACE } from '@foyer/contracts/call-sockets';
import { DOOR_CONTROLLER_NAMESPACE } from '@foyer/contracts/door-controllers';
import { describe, expect, it } from 'vitest';
import { setUpTestApi } from '../../support/set-up-test-api';
import { TestClient } from '../../support/test-client';
import { connectSocket } from '../../support/test-sockets';

const api = await setUpTestApi();
const client = new TestClient(api.url, 'token-from-a-backup');

describe('with an empty database', () => {
  it.each(['/users/me', '/kiosk/calls/latest'])('%s answers a token with 503', async (path) => {
    expect((await client.get(path)).status).toBe(503);
  });

  it.each(['/', KIOSK_NAMESPACE, DOOR_CONTROLLER_NAMESPACE])(
    'the namespace %s is unavailable, and does not reject the token',
    async (namespace) => {
      await expect(connectSocket(client, namespace)).rejects.toMatchObject({
        data: { code: 'service_unavailable' },
      });
    },
  );
});
