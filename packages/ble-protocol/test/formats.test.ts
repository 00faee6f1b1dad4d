import { hex } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeBeacon, encodeAdvertisement, encodeManufacturerData } from '../src/advertisement';
import { createCredential, verifyCredential } from '../src/credential';
import { answerChallenge, decodeResult, encodeResult, verifyProof } from '../src/exchange';
import { derivePublicKey, signMessage } from '../src/signatures';

const issuerSecretKey = new Uint8Array(32).fill(1);
const issuerPublicKey = derivePublicKey(issuerSecretKey);
const phoneSecretKey = new Uint8Array(32).fill(2);
const claims = {
  grantId: '00000000-0000-4000-8000-00000000000a',
  serialNumber: 7,
  doorId: '00000000-0000-4000-8000-00000000000b',
  membershipId: '00000000-0000-4000-8000-00000000000c',
  sessionId: '00000000-0000-4000-8000-00000000000d',
  expiresAtMs: 1_800_000_000_000,
  phonePublicKey: derivePublicKey(phoneSecretKey),
};
// Format 1, as release 0.1.0 encodes `claims`. A field per line, and the signature in two.
const credential = hex.decode(
  [
    '01',
    '0000000000004000800000000000000a',
    '00000007',
    '0000000000004000800000000000000b',
    '0000000000004000800000000000000c',
    '0000000000004000800000000000000d',
    '6b49d200',
    '8139770ea87d175f56a35466c34c7ecccb8d8a91b4ee37a25df60f5b8fc9b394',
    'ded0c081813cf808060d2a1507f42b87cad109e5861cf72af0638176c88c60c0',
    'b7c330f152a75ec8b9a1a6a7e16e275605b7c49bb7474b0dc0c0e2479fa8370a',
  ].join(''),
);
const nonce = new Uint8Array(16).fill(3);

function createProof(nonceValue) {
  const client = {
    writeCharacteristic: async () => {},
    readCharacteristic: async () => nonceValue,
  };
  return answerChallenge(client, credential, phoneSecretKey);
}

describe('advertisement', () => {
  const beaconUuid = '7c1f0e52-6b3a-4d58-9a47-f0e4d00a5b11';
  const beacon = { beaconUuid, beaconMajor: 0x1234, beaconMinor: 0xabcd };

  it('is 29 bytes of flags, service UUID and manufacturer data', () => {
    expect(hex.encode(encodeAdvertisement(beacon))).toBe(
      '020106' + '1107115b0ad0e4f0479a584d3a6b520e1f7c' + '07ffffff1234abcd',
    );
  });

  it('decodes to its beacon whatever the case of the UUID', () => {
    const manufacturerData = hex.decode('ffff1234abcd');

    expect(decodeBeacon({ serviceUuids: [beaconUuid.toUpperCase()], manufacturerData })).toEqual(
      beacon,
    );
  });
});

describe('credential', () => {
  it('is issued in format 1', async () => {
    const signAsIssuer = async (message) => signMessage(message, issuerSecretKey);

    expect(await createCredential(claims, signAsIssuer)).toEqual(credential);
  });

  it('decodes to its claims from the middle of a larger buffer', () => {
    const slice = Uint8Array.of(0, 0, 0, ...credential).subarray(3);

    expect(verifyCredential(slice, issuerPublicKey)).toEqual(claims);
  });

  it('is rejected after a change to any one byte', () => {
    const acceptedIndexes = [...credential.keys()].filter((index) =>
      verifyCredential(credential.with(index, credential[index] ^ 1), issuerPublicKey),
    );

    expect(acceptedIndexes).toEqual([]);
  });

  it('is rejected under another issuer’s key', () => {
    expect(verifyCredential(credential, claims.phonePublicKey)).toBeNull();
  });
});

describe('result', () => {
  it('keeps the codes of release 0.1.0', () => {
    const results = [0, 1, 2, 3, 4, 5, 6, 7].map((code) => decodeResult(Uint8Array.of(code)));

    expect(results).toEqual([
      'unauthenticated',
      'pulsed',
      'not_pulsed',
      'unconfirmed',
      'wrong_door',
      'revoked',
      'expired',
      'clock_behind',
    ]);
  });
});

describe('proof', () => {
  it('is the signature that release 0.1.0 creates', async () => {
    expect(hex.encode(await createProof(nonce))).toBe(
      '14d3cd877ec4084a6fa3fff4cd3ce9b3c4ab302d40a04031ab6fa3d50c8807a0' +
        '5269d537c9542dfd9191793ef379bd626d7adc2018b2188cdfc3d21c91164d05',
    );
  });

  it('verifies for its nonce', async () => {
    const proof = await createProof(nonce);

    expect(verifyProof(proof, { credential, nonce }, claims.phonePublicKey)).toBe(true);
  });

  it('does not verify for another nonce', async () => {
    const proof = await createProof(new Uint8Array(16));

    expect(verifyProof(proof, { credential, nonce }, claims.phonePublicKey)).toBe(false);
  });

  it('is not created for a nonce of the wrong length', async () => {
    await expect(createProof(new Uint8Array(3))).rejects.toThrow(
      'nonce.byteLength must be 16, got 3',
    );
  });

  it('does not verify under a small-order public key', () => {
    const identityPoint = new Uint8Array(32).with(0, 1);
    const universalSignature = new Uint8Array(64).with(0, 1);

    expect(verifyProof(universalSignature, { credential, nonce }, identityPoint)).toBe(false);
  });
});

describe('arbitrary bytes', () => {
  const parameters = { seed: 20270108, numRuns: 300 };
  const createFixedBytes = (length) => fc.uint8Array({ minLength: length, maxLength: length });
  const createBytes = (validLength) =>
    fc.oneof(fc.uint8Array({ maxLength: 512, size: 'max' }), createFixedBytes(validLength));

  it('are never a credential, even with the right version', () => {
    const property = fc.property(createBytes(168), (bytes) => {
      expect(verifyCredential(Uint8Array.of(1, ...bytes), issuerPublicKey)).toBeNull();
    });

    fc.assert(property, parameters);
  });

  it('are never a proof, under any public key', () => {
    const property = fc.property(createBytes(64), createFixedBytes(32), (proof, publicKey) => {
      expect(verifyProof(proof, { credential, nonce }, publicKey)).toBe(false);
    });

    fc.assert(property, parameters);
  });

  it('decode to no beacon, or to one that encodes to them', () => {
    const withCompanyId = createBytes(4).map((bytes) => Uint8Array.of(255, 255, ...bytes));
    const property = fc.property(fc.oneof(createBytes(6), withCompanyId), (manufacturerData) => {
      const beacon = decodeBeacon({ serviceUuids: ['uuid'], manufacturerData });
      expect([null, manufacturerData]).toContainEqual(beacon && encodeManufacturerData(beacon));
    });

    fc.assert(property, parameters);
  });

  it('decode to no result, or to one that encodes to them', () => {
    const property = fc.property(createBytes(1), (bytes) => {
      const result = decodeResult(bytes);
      expect([null, bytes]).toContainEqual(result && encodeResult(result));
    });

    fc.assert(property, parameters);
  });
});
