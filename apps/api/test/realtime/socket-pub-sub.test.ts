import { expect, it } from 'vitest';
import { UserSockets } from '../../src/realtime/user-sockets';
import { createUser } from '../support/factories';
import { setUpTestApi } from '../support/set-up-test-api';
import { startTestApi } from '../support/test-api';
import { collectEvents, connectSocket } from '../support/test-sockets';

const api = await setUpTestApi();

it('delivers the events that another process emits just before it stops', async () => {
  const user = await createUser(api);
  const updates = collectEvents(await connectSocket(user), 'memberships:update');
  const otherApi = await startTestApi(api.config.DATABASE_URL);

  for (let index = 0; index < 200; index++) {
    otherApi.app.get(UserSockets).emitToUsers([user.userId], 'memberships:update');
  }
  await otherApi.stop();

  await expect.poll(() => updates.length).toBe(200);
});
