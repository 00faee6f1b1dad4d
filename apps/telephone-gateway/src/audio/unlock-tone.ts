import { SAMPLE_RATE_HZ } from './g711';

/** The two DTMF frequencies of the digit 9. */
const TONE_FREQUENCIES_HZ = [852, 1477];
/** A DTMF receiver may accept a tone that is up to 3.5% off its frequency. */
const FREQUENCY_FACTORS = [0.97, 0.985, 1, 1.015, 1.03];
const MIN_SINGLE_ENERGY_SHARE = 0.03;
const MIN_COMBINED_ENERGY_SHARE = 0.6;

/** The Goertzel algorithm, scaled so that a pure tone yields the frame's whole energy. */
function getToneEnergy(samples: Int16Array, frequencyHz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  let current = 0;
  let previous = 0;
  for (const sample of samples) {
    const next = sample + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return (2 * (current ** 2 + previous ** 2 - coefficient * current * previous)) / samples.length;
}

/** Whether a frame is dominated by the tone of the key that opens the door. */
export function hasUnlockTone(samples: Int16Array): boolean {
  const frameEnergy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  const energyShares = TONE_FREQUENCIES_HZ.map((frequencyHz) => {
    const energies = FREQUENCY_FACTORS.map((factor) =>
      getToneEnergy(samples, frequencyHz * factor),
    );
    return Math.max(...energies) / frameEnergy;
  });
  return (
    energyShares.every((share) => share >= MIN_SINGLE_ENERGY_SHARE) &&
    energyShares.reduce((sum, share) => sum + share) >= MIN_COMBINED_ENERGY_SHARE
  );
}
