import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { Prompts } from '../src/audio/prompts';
import { hasUnlockTone } from '../src/audio/unlock-tone';
import { createTone } from './support/tones';

describe('hasUnlockTone', () => {
  it.each([
    [[852, 1477], true],
    [[825, 1525], true],
    [[852, 1477, 400], true],
    [[852], false],
    [[697, 1209], false],
    [[], false],
  ])('for the frequencies %j is %s', (frequenciesHz, expectedResult) => {
    expect(hasUnlockTone(createTone(frequenciesHz, 160))).toBe(expectedResult);
  });

  it('matches under 2% of the frames of speech', async () => {
    const prompts = await Prompts.load(join(import.meta.dirname, '../prompts'));
    const speech = prompts.getSamples('en', 'menu');
    const frames = Array.from({ length: speech.length / 160 }, (_, index) =>
      speech.subarray(index * 160, (index + 1) * 160),
    );

    expect(frames.filter(hasUnlockTone).length / frames.length).toBeLessThan(0.02);
  });
});
