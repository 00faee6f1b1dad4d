import { issueKey, issuePass } from '@foyer/api/test/key-factories';
import { findEntitlementDenial, findKeyDenial } from '../model';
import { createResidentChange } from '../people';
import { DAY_MS, formatInstant, MINUTE_MS } from '../simulated-clock';
import {
  type Change,
  type Door,
  type Person,
  pickFutureTimeMs,
  type SimulationState,
} from '../simulation-state';

const KEY_KINDS = ['standard', 'weekly', 'singleUse', 'delivery'] as const;

const USE_DURATION_MS_BY_KIND = {
  standard: Number.POSITIVE_INFINITY,
  weekly: Number.POSITIVE_INFINITY,
  singleUse: 0,
  delivery: 15 * MINUTE_MS,
};

function listShareableDoors(resident: Person, { doors, clock }: SimulationState): Door[] {
  return doors.filter(
    (door) => door.isShareable && !findEntitlementDenial(resident, door, clock.nowMs),
  );
}

/** Without an issuer, the manager issues a pass. */
async function createKey(issuer: Person | null, state: SimulationState): Promise<void> {
  const { community, random, clock } = state;
  const kind = random.pickItem(KEY_KINDS);
  const doors = random.pickSubset(issuer ? listShareableDoors(issuer, state) : state.doors);
  const weeklyHours = kind === 'weekly' ? random.pickWeeklyPeriod() : null;
  const startsAtMs = random.pickBoolean(0.2) ? pickFutureTimeMs(state) : clock.nowMs;
  const minDurationMs = weeklyHours ? 14 * DAY_MS : random.pickInteger(0, 14) * DAY_MS;
  const endsAtMs = pickFutureTimeMs(state, startsAtMs + minDurationMs);
  const input = {
    startsAt: formatInstant(startsAtMs),
    endsAt: formatInstant(endsAtMs),
    weeklyHours,
    singleUse: kind === 'singleUse',
    delivery: kind === 'delivery',
  };
  const { id, path, pin, holder } = issuer
    ? await issueKey(issuer.client, doors, input)
    : await issuePass(community.manager, doors, input);
  state.keys.push({
    id,
    path,
    pin,
    holder,
    issuer,
    doors,
    restrictedDoors: doors.filter(({ audience }) => audience === 'managers'),
    startsAtMs,
    endsAtMs,
    weeklyHours,
    useDurationMs: USE_DURATION_MS_BY_KIND[kind],
    usedAtMs: Number.POSITIVE_INFINITY,
    isRevoked: false,
    createdAtMs: clock.nowMs,
    changedAtMs: clock.nowMs,
  });
}

async function createPass(state: SimulationState): Promise<boolean> {
  await createKey(null, state);
  return true;
}

async function revokeKey({ community, keys, random, clock }: SimulationState): Promise<boolean> {
  const workingKeys = keys.filter((key) =>
    key.doors.some((door) => !findKeyDenial(key, door, clock.nowMs)),
  );
  if (workingKeys.length === 0) return false;
  const key = random.pickItem(workingKeys);
  await (key.issuer?.client ?? community.manager).post(`${key.path}/revoke`).expect(200);
  key.isRevoked = true;
  key.changedAtMs = clock.nowMs;
  return true;
}

export const KEY_CHANGES: Record<string, Change> = {
  'new key': createResidentChange(
    createKey,
    (resident, state) => listShareableDoors(resident, state).length > 0,
  ),
  'new pass': createPass,
  'revocation of a key or pass': revokeKey,
};
