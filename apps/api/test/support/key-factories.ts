import { randomUUID } from 'node:crypto';
import type { Door } from '@foyer/contracts/doors';
import type { CreateKeyInput, SharedKey } from '@foyer/contracts/keys';
import { TestClient } from './test-client';

const HOUR_MS = 60 * 60 * 1000;

type KeyDoor = Pick<Door, 'id' | 'communityId'>;

export interface TestKey extends SharedKey {
  url: string;
  /** `/communities/<id>/keys/<id>` */
  path: string;
  /** Sends the key's token as its bearer. */
  holder: TestClient;
}

/** By default the key is active from an hour ago until an hour from now. */
export function createKeyInput(doors: KeyDoor[], overrides: Partial<CreateKeyInput> = {}) {
  return {
    holderName: 'Jordan Lee',
    doorIds: doors.map((door) => door.id),
    startsAt: new Date(Date.now() - HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    ...overrides,
  };
}

export function requestKey(
  issuer: TestClient,
  doors: KeyDoor[],
  overrides?: Partial<CreateKeyInput>,
) {
  return issuer.post(
    `/communities/${doors[0]?.communityId}/keys`,
    createKeyInput(doors, overrides),
  );
}

export async function issueKey(
  issuer: TestClient,
  doors: KeyDoor[],
  overrides?: Partial<CreateKeyInput>,
): Promise<TestKey> {
  const { body } = await requestKey(issuer, doors, overrides).expect(201);
  return {
    ...body,
    path: `/communities/${body.communityId}/keys/${body.id}`,
    holder: new TestClient(issuer.origin, new URL(body.url).hash.slice(1)),
  };
}

export function unlockWithKey(key: TestKey, door: KeyDoor, requestId: string = randomUUID()) {
  return key.holder.post(`/key/doors/${door.id}/unlock`, { requestId });
}
