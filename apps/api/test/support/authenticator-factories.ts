import { generateSync } from 'otplib';
import type { TestClient } from './test-client';

export function createTotpCode(secret: string, time = new Date()): string {
  return generateSync({ secret, epoch: Math.floor(time.getTime() / 1000) });
}

/** Uses up the TOTP code of `time`. */
export async function addAuthenticator(member: TestClient, time = new Date()) {
  const { secret } = (await member.post('/users/me/authenticator/setup').expect(201)).body;
  const setupCode = createTotpCode(secret, time);
  const { body } = await member.put('/users/me/authenticator', { setupCode }).expect(200);
  return { secret, recoveryCodes: body.recoveryCodes };
}

/** Returns the authenticator of the community's first manager. */
export async function requireAuthenticator({
  manager,
  path,
}: {
  manager: TestClient;
  path: string;
}) {
  const authenticator = await addAuthenticator(manager);
  await manager.patch(path, { requiresAuthenticator: true }).expect(200);
  return authenticator;
}
