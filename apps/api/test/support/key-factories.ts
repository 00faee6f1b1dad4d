import { randomUUID } from 'node:crypto';
import type { Door } from '@foyer/contracts/doors';
import type { CreateKeyInput, SharedKey } from '@foyer/contracts/keys';
import type { CreatePassInput } from '@foyer/contracts/passes';
import { TestClient } from './test-client';

const HOUR_MS = 60 * 60 * 1000;

type KeyDoor = Pick<Door, 'id' | 'communityId'>;

export interface TestKey extends SharedKey {
  url: string;
  /** The key's or the pass's own route. */
  path: string;
  /** Sends the key's token as its bearer. */
  holder: TestClient;
}

function toTestKey(
  issuer: TestClient,
  body: Omit<TestKey, 'path' | 'holder'>,
  collectionName: string,
): TestKey {
  return {
    ...body,
    path: `/communities/${body.communityId}/${collectionName}/${body.id}`,
    holder: new TestClient(issuer.origin, new URL(body.url).hash.slice(1)),
  };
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
  return toTestKey(issuer, body, 'keys');
}

export function requestPass(
  issuer: TestClient,
  doors: KeyDoor[],
  overrides?: Partial<CreatePassInput>,
) {
  return issuer.post(
    `/communities/${doors[0]?.communityId}/community-keys`,
    createKeyInput(doors, { holderName: 'City Mail', ...overrides }),
  );
}

export async function issuePass(
  issuer: TestClient,
  doors: KeyDoor[],
  overrides?: Partial<CreatePassInput>,
): Promise<TestKey> {
  const { body } = await requestPass(issuer, doors, overrides).expect(201);
  return toTestKey(issuer, body, 'community-keys');
}

export function getPinPath(community: { path: string }, owner: { membershipId: string }) {
  return `${community.path}/memberships/${owner.membershipId}/pin`;
}

/** `creator` defaults to the PIN's owner. */
export async function createPersonalPin(
  community: { path: string },
  owner: TestClient & { membershipId: string },
  creator: TestClient = owner,
): Promise<string> {
  return (await creator.post(getPinPath(community, owner)).expect(201)).body.pin;
}

export function unlockWithKey(key: TestKey, door: KeyDoor, requestId: string = randomUUID()) {
  return key.holder.post(`/key/doors/${door.id}/unlock`, { requestId });
}
