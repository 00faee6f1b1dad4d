import {
  applySample,
  INITIAL_PROXIMITY_STATE,
  startCooldown,
} from '../../src/features/ble/proximity-rule';

const SEEDS = Array.from({ length: 20 }, (_value, index) => index + 1);
const RECEIVER_SENSITIVITY_DBM = -98;

/** A Lehmer generator. */
function createRandom(seed) {
  let state = seed * 7919;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Log-distance path loss: -59 dBm at 1 m. */
function getRssiAtDistance(distanceM) {
  return -59 - 25 * Math.log10(distanceM);
}

/** Ten advertisements a second, with 3 dB of Gaussian noise, deep fades, 25% loss and 3 s gaps. */
function createNoisyTrace({ seed, durationS, getMeanRssi, doorId = 'front' }) {
  const getRandom = createRandom(seed);
  const samples = [];
  for (let atMs = 0; atMs < durationS * 1000; atMs += getRandom() < 0.005 ? 3000 : 100) {
    const noise = 3 * Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
    const fadeDb = getRandom() < 0.02 ? 15 : 0;
    const rssi = Math.round(getMeanRssi(atMs / 1000) + noise - fadeDb);
    if (getRandom() >= 0.25 && rssi > RECEIVER_SENSITIVITY_DBM)
      samples.push({ doorId, rssi, atMs });
  }
  return samples;
}

function createSteadyTrace(rssi, fromMs, toMs, doorId = 'front') {
  const length = (toMs - fromMs) / 100 + 1;
  return Array.from({ length }, (_value, index) => ({ doorId, rssi, atMs: fromMs + index * 100 }));
}

function listUnlocks(traces, initialState = INITIAL_PROXIMITY_STATE) {
  const unlocks = [];
  let state = initialState;
  for (const sample of traces
    .flat()
    .sort((firstSample, secondSample) => firstSample.atMs - secondSample.atMs)) {
    const result = applySample(state, sample);
    state = result.state;
    if (result.shouldUnlock) unlocks.push(sample);
  }
  return unlocks;
}

const listUnlockTimes = (...parameters) => listUnlocks(...parameters).map(({ atMs }) => atMs);
const listUnlockedDoors = (traces) => listUnlocks(traces).map(({ doorId }) => doorId);

describe('a steady signal', () => {
  it('opens after 2 s above -70 dBm', () => {
    expect(listUnlockTimes([createSteadyTrace(-69, 0, 5000)])).toEqual([2000]);
  });

  it.each([-70, 0, 127])('opens nothing at %i dBm', (rssi) => {
    expect(listUnlockTimes([createSteadyTrace(rssi, 0, 5000)])).toEqual([]);
  });

  it('does not count a gap towards the 2 s', () => {
    const traces = [createSteadyTrace(-50, 0, 1000), createSteadyTrace(-50, 2500, 3500)];

    expect(listUnlockTimes(traces)).toEqual([]);
  });

  it('opens again 60 s after the last unlock, once the phone has been away', () => {
    const traces = [createSteadyTrace(-50, 0, 2000), createSteadyTrace(-50, 50_000, 70_000)];

    expect(listUnlockTimes(traces)).toEqual([2000, 62_000]);
  });

  it('does not open again for a phone that only stepped back', () => {
    const traces = [
      createSteadyTrace(-50, 0, 2000),
      createSteadyTrace(-80, 2100, 120_000),
      createSteadyTrace(-50, 120_100, 130_000),
    ];

    expect(listUnlockTimes(traces)).toEqual([2000]);
  });

  it('opens nothing in the cooldown that a tap started', () => {
    const state = startCooldown(INITIAL_PROXIMITY_STATE, 'front', 0);

    expect(listUnlockTimes([createSteadyTrace(-50, 50_000, 59_900)], state)).toEqual([]);
  });

  it('opens an inner door once it is clearly nearer than the outer one', () => {
    const traces = [
      createSteadyTrace(-55, 0, 4000, 'outer'),
      createSteadyTrace(-68, 0, 4000, 'inner'),
      createSteadyTrace(-68, 4100, 9000, 'outer'),
      createSteadyTrace(-55, 4100, 9000, 'inner'),
    ];

    expect(listUnlockedDoors(traces)).toEqual(['outer', 'inner']);
  });
});

describe.each(SEEDS)('a noisy signal with seed %i', (seed) => {
  it('opens nothing when it is strong for under 2 s', () => {
    const getMeanRssi = (timeS) => (timeS >= 10 && timeS < 11.7 ? -55 : -84);

    expect(listUnlockedDoors([createNoisyTrace({ seed, durationS: 30, getMeanRssi })])).toEqual([]);
  });

  it('opens once for a walk up to the door', () => {
    const getMeanRssi = (timeS) => getRssiAtDistance(Math.max(0.8, 30 - 1.4 * timeS));

    expect(listUnlockedDoors([createNoisyTrace({ seed, durationS: 32, getMeanRssi })])).toEqual([
      'front',
    ]);
  });

  it('opens once in ten minutes beside the door, while the body shadows the phone', () => {
    const getMeanRssi = (timeS) => -68 + 10 * Math.cos(timeS / 20);

    expect(listUnlockedDoors([createNoisyTrace({ seed, durationS: 600, getMeanRssi })])).toEqual([
      'front',
    ]);
  });

  it('opens only the stronger of two doors', () => {
    const traces = [
      createNoisyTrace({ seed, durationS: 120, getMeanRssi: () => -62, doorId: 'side' }),
      createNoisyTrace({ seed: seed + 100, durationS: 120, getMeanRssi: () => -55 }),
    ];

    expect(listUnlockedDoors(traces)).toEqual(['front']);
  });

  it('opens one of two equally strong doors in ten minutes', () => {
    const traces = [
      createNoisyTrace({ seed, durationS: 600, getMeanRssi: () => -60, doorId: 'side' }),
      createNoisyTrace({ seed: seed + 100, durationS: 600, getMeanRssi: () => -60 }),
    ];

    expect(listUnlockedDoors(traces)).toHaveLength(1);
  });
});
