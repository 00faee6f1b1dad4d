import { randomUUID } from 'node:crypto';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const COMMUNITY_ID = '00000000-0000-4000-8000-000000000002';
const UNIT_ID = '00000000-0000-4000-8000-000000000003';

export function createUser(overrides = {}) {
  return {
    id: USER_ID,
    email: 'ana@example.com',
    phone: null,
    displayName: 'Ana Reyes',
    role: 'resident',
    locale: null,
    deviceLocale: 'en',
    createdAt: '2026-01-05T17:00:00.000Z',
    ...overrides,
  };
}

export function createCommunity(overrides = {}) {
  return {
    id: COMMUNITY_ID,
    name: 'Alder Court',
    address: '120 Alder Street, Oakland, CA',
    lat: 37.8044,
    lng: -122.2712,
    timezone: 'America/Los_Angeles',
    smartHomeEnabled: false,
    smartHomeUrl: null,
    ...overrides,
  };
}

function createUnit(communityId) {
  return { id: UNIT_ID, communityId, label: '4B', building: 'North', floor: 4, directionsText: '' };
}

export function createMembership({
  community = createCommunity(),
  unit = createUnit(community.id),
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    userId: USER_ID,
    communityId: community.id,
    unitId: unit?.id ?? null,
    role: 'resident',
    dnd: false,
    bleAutoUnlock: false,
    listedInDirectory: false,
    startsAt: null,
    endsAt: null,
    nameOnRecord: 'Ana Silva',
    pointsBalance: 0,
    privacyAcceptedAt: '2027-01-01T18:00:00.000Z',
    community,
    unit,
    ...overrides,
  };
}

export function createManagerMembership() {
  return createMembership({ role: 'manager', unit: null });
}

export function createDoor(overrides = {}) {
  return {
    id: randomUUID(),
    communityId: COMMUNITY_ID,
    name: 'Main entrance',
    timeZone: 'UTC',
    audience: 'all_residents',
    building: null,
    beaconUuid: '7d1c3a52-9b0e-4f6d-8a21-5c4e0b9f7a13',
    beaconMajor: 1,
    beaconMinor: 1,
    kioskId: null,
    controller: {
      online: true,
      lastSeenAt: new Date().toISOString(),
      version: '0.3.0',
      canEnforceRules: true,
      hasCurrentRules: true,
      fault: null,
      sensorState: null,
    },
    ...overrides,
  };
}

/** The app stores it like a real credential, but no controller would accept it. */
export function createBleCredential({ id, beaconUuid, beaconMajor, beaconMinor }) {
  return { doorId: id, beacon: { beaconUuid, beaconMajor, beaconMinor }, credential: 'AAAA' };
}

export function createAccessEvent(overrides = {}) {
  return {
    id: randomUUID(),
    doorId: randomUUID(),
    userId: USER_ID,
    keyId: null,
    method: 'tap',
    result: 'granted',
    reason: null,
    relayStatus: 'pulsed',
    openDurationMs: 5000,
    at: new Date().toISOString(),
    ...overrides,
  };
}
