import { formatLocalTime } from '@foyer/contracts/local-time';
import { findWeeklyPeriod, WEEKDAYS } from '@foyer/contracts/weekly-hours';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const STEP_MS = 15 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;
const STEPS_PER_DAY = DAY_MS / STEP_MS;

const OFFSET_CHANGES = [
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Los_Angeles', '2027-11-07'],
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  // Changes at midnight.
  ['America/Santiago', '2026-04-05'],
  ['America/Santiago', '2026-09-06'],
  // Changes by 30 minutes.
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
];

// Half of the times are near midnight, where offsets change.
const timeArbitrary = fc
  .oneof(fc.nat(STEPS_PER_DAY - 1), fc.integer({ min: -4, max: 14 }))
  .map((stepIndex) => new Date(stepIndex * STEP_MS).toISOString().slice(11, 16));

const hoursArbitrary = fc.record({
  weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
  startTime: timeArbitrary,
  endTime: timeArbitrary,
});

/** During a repeated hour, a sample keeps the latest reading so far. */
function sampleWallClock(timeZone, { startsAt, endsAt }) {
  const samples = [];
  let latestReading = '';
  for (let instantMs = startsAt.getTime(); instantMs < endsAt.getTime(); instantMs += STEP_MS) {
    const reading = formatLocalTime(new Date(instantMs), timeZone);
    if (reading > latestReading) latestReading = reading;
    const [date, time] = latestReading.split('T');
    samples.push({ instantMs, weekdayIndex: new Date(date).getUTCDay(), time });
  }
  return samples;
}

function isWithinHours({ weekdays, startTime, endTime }, { weekdayIndex, time }) {
  const hasStartedToday = weekdays.includes(WEEKDAYS[weekdayIndex]) && time >= startTime;
  if (startTime < endTime) return hasStartedToday && time < endTime;
  return hasStartedToday || (weekdays.includes(WEEKDAYS.at(weekdayIndex - 1)) && time < endTime);
}

it.each(OFFSET_CHANGES)(
  'finds the same next period as the wall clock of %s, around %s',
  (timeZone, date) => {
    const window = {
      startsAt: new Date(Date.parse(date) - 2 * DAY_MS),
      endsAt: new Date(Date.parse(date) + 9 * DAY_MS),
    };
    const samples = sampleWallClock(timeZone, window);

    const property = fc.property(hoursArbitrary, (hours) => {
      const allowedSamples = samples.filter((sample) => isWithinHours(hours, sample));
      for (const { instantMs } of samples.slice(STEPS_PER_DAY, 3 * STEPS_PER_DAY)) {
        const period = findWeeklyPeriod(hours, window, timeZone, new Date(instantMs));

        const expectedMs = allowedSamples.find(
          (sample) => sample.instantMs >= instantMs,
        )?.instantMs;
        expect(period ? Math.max(period.startsAt.getTime(), instantMs) : undefined).toBe(
          expectedMs,
        );
      }
    });

    fc.assert(property, { seed: 20270314, numRuns: 40 });
  },
);

it('skips a week whose hours the start of daylight saving removes', () => {
  const hours = { weekdays: ['sun'], startTime: '02:00', endTime: '02:45' };
  const window = { startsAt: new Date('2027-03-08T00:00Z'), endsAt: new Date('2027-04-01T00:00Z') };

  expect(findWeeklyPeriod(hours, window, 'America/Los_Angeles', window.startsAt)).toEqual({
    startsAt: new Date('2027-03-21T02:00-07:00'),
    endsAt: new Date('2027-03-21T02:45-07:00'),
  });
});
