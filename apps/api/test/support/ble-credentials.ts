import { randomBytes } from 'node:crypto';
import { isCredentialRevoked, verifyCredential } from '@foyer/ble-protocol/credential';

/** `isRevoked` answers as the door's controller would after its next synchronization. */
export async function issueBleCredential(member, { path }, { door, controller }) {
  const fetchConfiguration = async () =>
    (await controller.socket.emitWithAck('ble:sync', { digest: null })).data.configuration;
  const publicKey = randomBytes(32).toString('base64');
  const { items } = (await member.post(`${path}/ble-credentials`, { publicKey }).expect(200)).body;
  const claims = verifyCredential(
    Buffer.from(items.find(({ doorId }) => doorId === door.id).credential, 'base64'),
    Buffer.from((await fetchConfiguration()).issuerPublicKey, 'base64'),
  );
  return {
    claims,
    isRevoked: async () => isCredentialRevoked(claims, (await fetchConfiguration()).revocations),
  };
}
