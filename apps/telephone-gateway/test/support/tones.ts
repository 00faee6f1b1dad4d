/** 8 kHz samples of equally loud sine tones. */
export function createTone(frequenciesHz: number[], sampleCount: number): Int16Array {
  return Int16Array.from({ length: sampleCount }, (_, index) =>
    frequenciesHz.reduce(
      (sum, frequencyHz) => sum + 8000 * Math.sin((2 * Math.PI * frequencyHz * index) / 8000),
      0,
    ),
  );
}
