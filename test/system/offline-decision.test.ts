import { resolveControllerRules } from '@foyer/api/access/door-controllers/controller-rules';
import { decideAccess } from '@foyer/contracts/access-decision';
import { controllerRulesSchema } from '@foyer/contracts/controller-rules';
import { DOOR_AUDIENCES, isEntitledToDoor } from '@foyer/contracts/door-access';
import { getDoorStatus } from '@foyer/contracts/door-rules';
import { findInterval } from '@foyer/contracts/intervals';
import { isStaffRole, ROLES } from '@foyer/contracts/users';
import { WEEKDAYS } from '@foyer/contracts/weekly-hours';
import { findDenialCode } from '@foyer/door-controller/ble/access-decision';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const RUN_OPTIONS = { seed: 20_270_314, numRuns: 1500 };
const DOOR_ID = '00000000-0000-4000-8000-00000000000d';
const MEMBERSHIP_ID = '00000000-0000-4000-8000-00000000000a';
const HALF_HOUR_MS = 1_800_000;
const HALF_HOURS_PER_DAY = 48;

/** The controller does not tell a closure from the time outside opening hours. */
const BLE_CODE_BY_API_CODE = {
  door_not_allowed: 'revoked',
  locked_down: 'locked_down',
  door_closed: 'door_closed',
  outside_opening_hours: 'door_closed',
};

// Every time is a multiple of 30 minutes, so that many cases fall exactly on a boundary.
const timeOfDay = fc
  .nat(HALF_HOURS_PER_DAY - 1)
  .map((count) => new Date(count * HALF_HOUR_MS).toISOString().slice(11, 16));
const weeklyHours = fc.array(
  fc.record({
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    startTime: timeOfDay,
    endTime: timeOfDay,
  }),
  { maxLength: 3 },
);
const member = fc.record({
  communityId: fc.constant('community'),
  role: fc.oneof(fc.constant('resident'), fc.constantFrom(...ROLES)),
  needsAuthenticator: fc.constantFrom(false, false, true),
  unitId: fc.option(fc.constant('unit')),
  building: fc.constantFrom('North', 'South'),
  groupDoorIds: fc.subarray([DOOR_ID]),
  startsAt: fc.constant(null),
  endsAt: fc.constant(null),
  endedAt: fc.constant(null),
});

function createScenario(syncTime: string) {
  const syncedAt = new Date(syncTime);
  const createInstantMs = (maxDays) =>
    fc
      .noBias(fc.nat(maxDays * HALF_HOURS_PER_DAY))
      .map((count) => syncedAt.getTime() + count * HALF_HOUR_MS);
  const endsAt = fc.option(createInstantMs(45).map((timeMs) => new Date(timeMs).toISOString()));
  const override = fc.option(fc.record({ endsAt, note: fc.constant(null) }), { freq: 2 });
  return fc.record({
    syncedAt: fc.constant(syncedAt),
    nowMs: createInstantMs(35),
    member,
    door: fc.record({
      id: fc.constant(DOOR_ID),
      communityId: fc.constant('community'),
      audience: fc.constantFrom(...DOOR_AUDIENCES),
      building: fc.constant('North'),
      timeZone: fc.constantFrom('America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe'),
      openingHours: fc.option(weeklyHours),
      holdOpenHours: weeklyHours,
      hold: override,
      holdSuspension: override,
      closure: override,
      lockdown: override,
    }),
  });
}

// Each outage spans changes of daylight-saving time.
const scenario = fc
  .constantFrom('2027-03-05T23:30:00Z', '2027-10-01T00:00:00Z', '2027-10-25T12:00:00Z')
  .chain(createScenario);

function receiveRules({ door, member, syncedAt }) {
  const staff = isStaffRole(member.role) ? [{ ...member, id: MEMBERSHIP_ID }] : [];
  const settings = { rulesVersion: 1, pulseDurationMs: 5000, hasSensor: false };
  const rules = resolveControllerRules({ ...door, ...settings }, staff, syncedAt);
  return controllerRulesSchema.parse(JSON.parse(JSON.stringify(rules)));
}

describe('for random members, rules and times, an offline controller', () => {
  it('decides as decideAccess does', () => {
    const observedCodes = new Set();
    const property = fc.property(scenario, ({ door, member, syncedAt, nowMs }) => {
      const grant = { grantId: 'grant', serialNumber: 1 };
      const claims = {
        ...grant,
        doorId: DOOR_ID,
        membershipId: MEMBERSHIP_ID,
        expiresAtMs: nowMs + 1,
      };
      const { denial } = decideAccess({
        subject: { kind: 'member', member },
        door,
        now: new Date(nowMs),
      });

      const denialCode = findDenialCode(claims, {
        doorId: DOOR_ID,
        revocations: isEntitledToDoor(member, door) ? [] : [grant],
        rules: receiveRules({ door, member, syncedAt }),
        clock: { nowMs, isBehind: false },
      });

      observedCodes.add(denialCode);
      expect(denialCode).toBe(denial && BLE_CODE_BY_API_CODE[denial.code]);
    });

    fc.assert(property, RUN_OPTIONS);

    expect(observedCodes).toEqual(new Set([null, 'revoked', 'locked_down', 'door_closed']));
  });

  it('holds the door open exactly when the API says so', () => {
    const property = fc.property(scenario, ({ door, member, syncedAt, nowMs }) => {
      const { holdIntervals } = receiveRules({ door, member, syncedAt });

      expect(findInterval(holdIntervals, nowMs) !== undefined).toBe(
        getDoorStatus(door, new Date(nowMs)).state === 'held_open',
      );
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
