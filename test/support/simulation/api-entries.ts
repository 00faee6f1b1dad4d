import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { TestClient } from '@foyer/api/test/test-client';
import { type Answer, type Attempt, checkAttempt } from './check-attempt';
import { findKeyDenial, findPersonDenial } from './model';
import type { Door, Key, Person, SimulationState } from './simulation-state';

/** 503 is the answer for a door that is out of order. */
const REFUSAL_STATUSES = [401, 403, 404, 503];
const CANDIDATE_COUNT = 10;

/** Picks a random actor. Returns null if nobody has the means for this kind of entry. */
type AttemptFactory = (state: SimulationState, door: Door) => Attempt | null;

async function requestUnlock(client: TestClient, path: string, fields = {}): Promise<Answer> {
  const { ok, status, body } = await client.post(path, { ...fields, requestId: randomUUID() });
  assert(ok || REFUSAL_STATUSES.includes(status), `${path} answered ${status} ${body.code}`);
  return { isOpen: ok, code: body.code ?? 'ok' };
}

function describePerson({ userId, name }: Person): Pick<Attempt, 'actorId' | 'actorName'> {
  return { actorId: userId, actorName: name };
}

function createTap({ people, random, clock }: SimulationState, door: Door): Attempt {
  const person = random.pickRecentItem(people);
  return {
    ...describePerson(person),
    door,
    method: 'tap',
    expectedDenial: findPersonDenial(person, door, clock.nowMs),
    sendRequest: () => requestUnlock(person.client, `${door.path}/unlock`),
  };
}

/** A visitor calls the person's unit, or the office for staff, and the person presses Open door. */
function createCall({ community, people, random, clock }: SimulationState, door: Door): Attempt {
  const person = random.pickRecentItem(people);
  const callsPath = person.unit ? `/kiosk/units/${person.unit.id}/calls` : '/kiosk/office/calls';
  return {
    ...describePerson(person),
    door,
    method: 'kiosk',
    expectedDenial: findPersonDenial(person, door, clock.nowMs),
    async sendRequest() {
      const { status, body } = await door.kiosk.post(callsPath);
      if (status === 404) return { isOpen: false, code: 'unit not listed' };
      assert(status === 201, `${callsPath} answered ${status} ${body.code}`);
      const unlockPath = `${community.path}/visits/${body.visitId}/unlock`;
      const answer = await requestUnlock(person.client, unlockPath);
      await door.kiosk.post(`/kiosk/calls/${body.visitId}/hang-up`).expect(204);
      return answer;
    },
  };
}

function createPersonalPinEntry(state: SimulationState, door: Door): Attempt | null {
  if (state.personalPins.length === 0) return null;
  const { owner, pin, isEnded } = state.random.pickRecentItem(state.personalPins);
  return {
    ...describePerson(owner),
    door,
    method: 'pin',
    expectedDenial: isEnded ? 'PIN ended' : findPersonDenial(owner, door, state.clock.nowMs),
    sendRequest: () => requestUnlock(door.kiosk, '/kiosk/unlock', { pin }),
  };
}

function createKeyEntry(
  { random, clock }: SimulationState,
  door: Door,
  keys: Key[],
  secret: 'link' | 'pin',
): Attempt | null {
  if (keys.length === 0) return null;
  const key = random.pickRecentItem(keys);
  return {
    actorId: key.id,
    actorName: key.issuer ? `A guest of ${key.issuer.name}` : 'A pass holder',
    door,
    method: 'key',
    expectedDenial: findKeyDenial(key, door, clock.nowMs),
    async sendRequest() {
      const answer =
        secret === 'link'
          ? await requestUnlock(key.holder, `/key/doors/${door.id}/unlock`)
          : await requestUnlock(door.kiosk, '/kiosk/unlock', { pin: key.pin });
      if (answer.isOpen) key.usedAtMs = Math.min(key.usedAtMs, clock.nowMs + key.useDurationMs);
      return answer;
    },
  };
}

const listGuestKeys = ({ keys }: SimulationState): Key[] => keys.filter((key) => key.issuer);
const listPasses = ({ keys }: SimulationState): Key[] => keys.filter((key) => !key.issuer);

export const API_ENTRIES: Record<string, AttemptFactory> = {
  tap: createTap,
  call: createCall,
  'personal PIN': createPersonalPinEntry,
  'key link': (state, door) => createKeyEntry(state, door, listGuestKeys(state), 'link'),
  'key PIN': (state, door) => createKeyEntry(state, door, listGuestKeys(state), 'pin'),
  'pass link': (state, door) => createKeyEntry(state, door, listPasses(state), 'link'),
  'pass PIN': (state, door) => createKeyEntry(state, door, listPasses(state), 'pin'),
};

/** Most random attempts are denied for a few reasons, so this prefers grants and rare reasons. */
function pickAttempt(state: SimulationState, createAttempt: AttemptFactory): Attempt | undefined {
  const { doors, random, recorder } = state;
  const candidates = Array.from({ length: CANDIDATE_COUNT }, () =>
    createAttempt(state, random.pickItem(doors)),
  ).filter((attempt) => attempt !== null);
  const grant = candidates.find(({ expectedDenial }) => !expectedDenial);
  if (grant && random.pickBoolean(0.5)) return grant;
  const getReasonCount = ({ expectedDenial }: Attempt): number =>
    recorder.getCaseCount(`denial: ${expectedDenial}`);
  return candidates
    .filter(({ expectedDenial }) => expectedDenial)
    .sort((first, second) => getReasonCount(first) - getReasonCount(second))[0];
}

export async function attemptApiEntries(state: SimulationState): Promise<void> {
  for (const [entryName, createAttempt] of Object.entries(API_ENTRIES)) {
    const attempt = pickAttempt(state, createAttempt);
    if (attempt) await checkAttempt(state, entryName, attempt);
  }
}
