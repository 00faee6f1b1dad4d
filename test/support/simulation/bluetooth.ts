import assert from 'node:assert/strict';
import type { BleCredential } from '@foyer/contracts/ble';
import { PHONE_PUBLIC_KEY, presentCredential } from '@foyer/door-controller/test/ble-credentials';
import { checkAttempt } from './check-attempt';
import { findCredentialDenial, findEntitlementDenial, revokeCredential } from './model';
import { DAY_MS } from './simulated-clock';
import type { Door, Person, SimulationState } from './simulation-state';

/** Throws unless the API issues a Bluetooth credential for exactly the person's doors. */
export async function refreshCredentials(person: Person, state: SimulationState): Promise<void> {
  const { community, doors, clock } = state;
  const { body } = await person.client.post(`${community.path}/ble-credentials`, {
    publicKey: PHONE_PUBLIC_KEY,
  });
  const items: BleCredential[] = body.items ?? [];
  for (const door of doors) {
    const item = items.find(({ doorId }) => doorId === door.id);
    const denial = findEntitlementDenial(person, door, clock.nowMs);
    if (denial) {
      assert(!item, `${person.name} got a credential for ${door.name} although ${denial}`);
      continue;
    }
    assert(item, `${person.name} got no credential for ${door.name}: ${JSON.stringify(body)}`);
    person.credentialByDoor.set(door, {
      bytes: Buffer.from(item.credential, 'base64'),
      expiresAtMs: Math.min(clock.nowMs + DAY_MS, person.endsAtMs),
      revokedAtMs: Number.POSITIVE_INFINITY,
      predatesRestore: false,
    });
  }
}

/** Revokes, in the model, each credential for a door that its holder has lost. */
export function markRevokedCredentials({ people, clock }: SimulationState): void {
  for (const person of people) {
    for (const [door, credential] of person.credentialByDoor) {
      if (findEntitlementDenial(person, door, clock.nowMs))
        revokeCredential(credential, clock.nowMs);
    }
  }
}

/** Prefers an unexpired credential, revoked or not. */
function pickPhoneOwner({ people, random, clock }: SimulationState, door: Door): Person {
  const holders = people.filter(
    ({ credentialByDoor }) => (credentialByDoor.get(door)?.expiresAtMs ?? 0) > clock.nowMs,
  );
  return random.pickRecentItem(holders.length > 0 && random.pickBoolean(0.7) ? holders : people);
}

export async function attemptBluetoothEntry(state: SimulationState, door: Door): Promise<void> {
  const { random, server, clock } = state;
  const person = pickPhoneOwner(state, door);
  const isRefreshDue =
    random.pickBoolean(0.3) || person.credentialByDoor.get(door)?.predatesRestore;
  if (server.isRunning && isRefreshDue) await refreshCredentials(person, state);
  const credential = person.credentialByDoor.get(door);
  if (!credential || door.outage?.kind === 'power') return;
  await checkAttempt(state, 'Bluetooth', {
    actorId: person.userId,
    actorName: person.name,
    door,
    method: 'ble',
    expectedDenial: findCredentialDenial(person, credential, door, clock.nowMs),
    async sendRequest() {
      const code = await presentCredential(door.hardware.blePeripheral, credential.bytes);
      return { isOpen: code === 'pulsed', code };
    },
  });
}
