import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import wavefile from 'wavefile';

export async function writeWaveFile(
  path: string,
  samples: Int16Array,
  sampleRateHz = 8000,
): Promise<void> {
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, sampleRateHz, '16', samples);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, wave.toBuffer());
}
