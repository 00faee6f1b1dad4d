import { randomBytes, randomUUID } from 'node:crypto';
import { encodeManufacturerData } from '@foyer/ble-protocol/advertisement';
import { decodeBase64, encodeBase64 } from '@foyer/ble-protocol/bytes';
import {
  CREDENTIAL_LIFETIME_MS,
  createCredential,
  verifyCredential,
} from '@foyer/ble-protocol/credential';
import { encodeResult, verifyProof } from '@foyer/ble-protocol/exchange';
import { derivePublicKey, signMessage } from '@foyer/ble-protocol/signatures';

const ISSUER_SECRET_KEY = new Uint8Array(32).fill(1);

/** Builds the API's item for `door`, bound to the base64 `publicKey` that the phone sent. */
export async function createBleCredential(door, publicKey) {
  const { beaconUuid, beaconMajor, beaconMinor } = door;
  const claims = {
    grantId: randomUUID(),
    serialNumber: 1,
    doorId: door.id,
    membershipId: randomUUID(),
    sessionId: randomUUID(),
    expiresAtMs: Date.now() + CREDENTIAL_LIFETIME_MS,
    phonePublicKey: decodeBase64(publicKey),
  };
  const bytes = await createCredential(claims, async (message) =>
    signMessage(message, ISSUER_SECRET_KEY),
  );
  return {
    doorId: door.id,
    beacon: { beaconUuid, beaconMajor, beaconMinor },
    credential: encodeBase64(bytes),
  };
}

/** A peripheral for FakeBleCentral. It checks the phone's proof and then answers with `result`. */
export function createFakeBleDoor(door) {
  const peripheral = {
    deviceId: randomUUID(),
    rssi: -55,
    serviceUuids: [door.beaconUuid],
    manufacturerData: encodeManufacturerData(door),
    result: 'pulsed',
    pulseCount: 0,
    openConnection,
  };

  function decideResult({ credential, nonce, proof }) {
    const claims = verifyCredential(credential, derivePublicKey(ISSUER_SECRET_KEY));
    if (!verifyProof(proof, { credential, nonce }, claims.phonePublicKey)) return 'unauthenticated';
    if (claims.expiresAtMs <= Date.now()) return 'expired';
    if (peripheral.result === 'pulsed') peripheral.pulseCount += 1;
    return peripheral.result;
  }

  function openConnection() {
    const values = { nonce: Uint8Array.from(randomBytes(16)) };
    return {
      readCharacteristic: async (name) => values[name],
      writeCharacteristic: async (name, value) => {
        values[name] = value;
        if (name === 'proof') values.result = encodeResult(decideResult(values));
      },
    };
  }

  return peripheral;
}
