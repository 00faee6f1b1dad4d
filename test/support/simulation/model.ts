// The rules as the manual states them. This file imports nothing, so it shares no fault with Foyer.

export const TIME_ZONE = 'America/New_York';
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export const DENIAL_REASONS = [
  'not moved in',
  'moved out',
  'not entitled',
  'outside opening hours',
  'closed',
  'locked down',
  'key not started',
  'key expired',
  'key revoked',
  'key used',
  'outside key hours',
  'door not on key',
  'door not shareable',
  'PIN ended',
  'credential expired',
  'credential revoked',
] as const;
/** null means that access is granted. */
export type Denial = (typeof DENIAL_REASONS)[number] | null;

export interface WeeklyPeriod {
  weekdays: (typeof WEEKDAYS)[number][];
  startTime: string;
  endTime: string;
}

interface DoorRules {
  openingHours: WeeklyPeriod[] | null;
  closedUntilMs: number;
  isLockedDown: boolean;
}

export const OUTAGE_KINDS = ['network', 'power', 'relay'] as const;
export type OutageKind = (typeof OUTAGE_KINDS)[number];

export interface ModelDoor {
  audience: 'all_residents' | 'building' | 'managers';
  building: string | null;
  isShareable: boolean;
  rules: DoorRules;
  outage: { kind: OutageKind; startedAtMs: number; rulesAtStart: DoorRules } | null;
}

export interface ModelPerson {
  role: 'resident' | 'concierge' | 'manager';
  unit: { building: string } | null;
  startsAtMs: number;
  endsAtMs: number;
  groupMemberships: { group: { doors: ModelDoor[] } }[];
}

export interface ModelKey {
  /** null for a pass. */
  issuer: ModelPerson | null;
  doors: ModelDoor[];
  /** The doors that were for managers only when the key was issued. */
  restrictedDoors: ModelDoor[];
  startsAtMs: number;
  endsAtMs: number;
  usedAtMs: number;
  weeklyHours: WeeklyPeriod | null;
  isRevoked: boolean;
}

export interface ModelCredential {
  expiresAtMs: number;
  revokedAtMs: number;
}

const LOCAL_TIME_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function isWithinPeriod({ weekdays, startTime, endTime }: WeeklyPeriod, nowMs: number): boolean {
  const [today, time = ''] = LOCAL_TIME_FORMAT.format(nowMs).toLowerCase().split(/,? /);
  const startedToday = weekdays.some((weekday) => weekday === today) && time >= startTime;
  if (startTime < endTime) return startedToday && time < endTime;
  const startedYesterday = weekdays.some(
    (weekday) => WEEKDAYS[(WEEKDAYS.indexOf(weekday) + 1) % 7] === today,
  );
  return startedToday || (startedYesterday && time < endTime);
}

function isEntitled(person: ModelPerson, door: ModelDoor): boolean {
  if (person.role === 'manager' || door.audience === 'all_residents') return true;
  if (person.groupMemberships.some(({ group }) => group.doors.includes(door))) return true;
  if (door.audience === 'managers') return false;
  return person.role === 'concierge' || person.unit?.building === door.building;
}

/** Whether `door` is one of the person's doors, regardless of its hours and mode. */
export function findEntitlementDenial(person: ModelPerson, door: ModelDoor, nowMs: number): Denial {
  if (nowMs >= person.endsAtMs) return 'moved out';
  if (nowMs < person.startsAtMs) return 'not moved in';
  return isEntitled(person, door) ? null : 'not entitled';
}

function findRuleDenial(role: ModelPerson['role'], rules: DoorRules, nowMs: number): Denial {
  if (role === 'manager') return null;
  if (rules.isLockedDown) return 'locked down';
  if (role === 'concierge') return null;
  if (nowMs < rules.closedUntilMs) return 'closed';
  const isOpen = rules.openingHours?.some((period) => isWithinPeriod(period, nowMs)) ?? true;
  return isOpen ? null : 'outside opening hours';
}

export function findPersonDenial(person: ModelPerson, door: ModelDoor, nowMs: number): Denial {
  return (
    findEntitlementDenial(person, door, nowMs) ?? findRuleDenial(person.role, door.rules, nowMs)
  );
}

export function findKeyDenial(key: ModelKey, door: ModelDoor, nowMs: number): Denial {
  if (key.isRevoked) return 'key revoked';
  if (nowMs >= key.usedAtMs) return 'key used';
  if (nowMs >= key.endsAtMs) return 'key expired';
  if (nowMs < key.startsAtMs) return 'key not started';
  if (key.weeklyHours && !isWithinPeriod(key.weeklyHours, nowMs)) return 'outside key hours';
  if (!key.doors.includes(door)) return 'door not on key';
  if (key.issuer) {
    return door.isShareable ? findPersonDenial(key.issuer, door, nowMs) : 'door not shareable';
  }
  if (door.audience === 'managers' && !key.restrictedDoors.includes(door)) return 'not entitled';
  return door.rules.isLockedDown ? 'locked down' : null;
}

export function revokeCredential(credential: ModelCredential, nowMs: number): void {
  credential.revokedAtMs = Math.min(credential.revokedAtMs, nowMs);
}

/** A door without a network knows the revocations and rules from the start of its outage. */
export function findCredentialDenial(
  { role }: ModelPerson,
  credential: ModelCredential,
  { outage, rules }: ModelDoor,
  nowMs: number,
): Denial {
  const isOffline = outage?.kind === 'network';
  const syncedAtMs = isOffline ? outage.startedAtMs : nowMs;
  if (nowMs >= credential.expiresAtMs) return 'credential expired';
  if (syncedAtMs >= credential.revokedAtMs) return 'credential revoked';
  return findRuleDenial(role, isOffline ? outage.rulesAtStart : rules, nowMs);
}
