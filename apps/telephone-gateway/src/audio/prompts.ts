import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PROMPT_LANGUAGES, type PromptLanguage } from '@foyer/contracts/telephone-gateways';
import wavefile from 'wavefile';
import * as z from 'zod';
import { SetupError } from '../setup-error';
import { SAMPLE_RATE_HZ } from './g711';

const PROMPT_NAMES = [
  'menu',
  'door-opened',
  'door-failed',
  'audio-failed',
  'call-ended',
  'test-call',
] as const;
export type PromptName = (typeof PROMPT_NAMES)[number];

const LINEAR_PCM_FORMAT = 1;
const waveFormatSchema = z.object({
  audioFormat: z.literal(LINEAR_PCM_FORMAT),
  numChannels: z.literal(1),
  bitsPerSample: z.literal(16),
  sampleRate: z.literal(SAMPLE_RATE_HZ),
});

function getPromptPath(language: PromptLanguage, name: PromptName): string {
  return join(language, `${name}.wav`);
}

const PROMPT_PATHS = PROMPT_LANGUAGES.flatMap((language) =>
  PROMPT_NAMES.map((name) => getPromptPath(language, name)),
);

async function readSamples(path: string): Promise<Int16Array> {
  const bytes = await readFile(path);
  try {
    const wave = new wavefile.WaveFile(bytes);
    waveFormatSchema.parse(wave.fmt);
    return Int16Array.from(wave.getSamples());
  } catch (cause) {
    throw new SetupError(
      `${path} must be a mono 16-bit PCM WAV file at ${SAMPLE_RATE_HZ} Hz. ` +
        `Convert it with: ffmpeg -i <recording> -ac 1 -ar ${SAMPLE_RATE_HZ} <prompt>.wav`,
      { cause },
    );
  }
}

/** Rejects a misspelled name, which would otherwise leave the built-in prompt in use unnoticed. */
async function listReplacedPaths(directory: string): Promise<string[]> {
  if (!existsSync(directory)) throw new SetupError(`PROMPT_DIRECTORY ${directory} does not exist`);
  const entries = await readdir(directory, { recursive: true });
  const paths = entries.filter((path) => /\.wav$/i.test(path));
  const unknownPath = paths.find((path) => !PROMPT_PATHS.includes(path));
  if (unknownPath) {
    throw new SetupError(
      `PROMPT_DIRECTORY holds ${unknownPath}; each path must be one of ${PROMPT_PATHS.join(', ')}`,
    );
  }
  return paths;
}

/** The recordings that a resident hears. All are read at start, so a bad file fails no call. */
export class Prompts {
  private constructor(private readonly samplesByPath: Map<string, Int16Array>) {}

  static async load(builtInDirectory: string, replacementDirectory?: string): Promise<Prompts> {
    const samplesByPath = new Map<string, Int16Array>();
    for (const path of PROMPT_PATHS) {
      samplesByPath.set(path, await readSamples(join(builtInDirectory, path)));
    }
    if (replacementDirectory) {
      for (const path of await listReplacedPaths(replacementDirectory)) {
        samplesByPath.set(path, await readSamples(join(replacementDirectory, path)));
      }
    }
    return new Prompts(samplesByPath);
  }

  getSamples(language: PromptLanguage, name: PromptName): Int16Array {
    const samples = this.samplesByPath.get(getPromptPath(language, name));
    if (!samples) throw new RangeError(`No prompt has language "${language}" and name "${name}"`);
    return samples;
  }
}
