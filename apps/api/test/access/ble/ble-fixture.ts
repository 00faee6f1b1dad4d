import { randomBytes } from 'node:crypto';
import { isCredentialRevoked, verifyCredential } from '@foyer/ble-protocol/credential';
import {
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { moveOut } from '../../support/resident-factories';

export const PHONE_PUBLIC_KEY = randomBytes(32);

export function requestCredentials(
  member,
  community,
  publicKey = PHONE_PUBLIC_KEY.toString('base64'),
) {
  return member.post(`${community.path}/ble-credentials`, { publicKey });
}

export async function getConfiguration(controller, digest = null) {
  return (await controller.socket.emitWithAck('ble:sync', { digest })).data.configuration;
}

export async function createBleFixture(api) {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  await createUnit(community, { building: 'South' });
  const { door, controller } = await createOnlineDoor(community, { building: 'North' });
  const otherDevice = await createUser(api, resident);
  return { community, manager: community.manager, resident, otherDevice, door, controller };
}

export async function issueClaims({ resident, community, controller }) {
  const [{ credential }] = (await requestCredentials(resident, community).expect(200)).body.items;
  const { issuerPublicKey } = await getConfiguration(controller);
  return verifyCredential(
    Buffer.from(credential, 'base64'),
    Buffer.from(issuerPublicKey, 'base64'),
  );
}

export async function isRevoked({ controller }, claims) {
  return isCredentialRevoked(claims, (await getConfiguration(controller)).revocations);
}

export function signOut({ resident }) {
  return resident.delete('/auth/sessions/current').expect(204);
}

export function updateDoor({ manager, community, door }, changes) {
  return manager.patch(`${community.path}/doors/${door.id}`, changes).expect(200);
}

export async function transferResident({ manager, community, resident }, building) {
  const { id: unitId } = await createUnit(community, { building });
  const path = `${community.path}/memberships/${resident.membershipId}`;
  await manager.patch(path, { unitId }).expect(204);
}

export const ACCESS_LOSSES = [
  ['a sign-out', signOut],
  [
    'a session’s revocation from another device',
    ({ resident, otherDevice }) => otherDevice.delete(`/auth/sessions/${resident.sessionId}`),
  ],
  ['a move-out', ({ community, resident }) => moveOut(community, resident)],
  [
    'a change of the unit’s building',
    ({ manager, community, resident }) =>
      manager.patch(`${community.path}/units/${resident.unit.id}`, { building: 'South' }),
  ],
  ['a change to a narrower audience', (fixture) => updateDoor(fixture, { audience: 'managers' })],
];
