import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { type ControllerPairing, controllerPairingSchema } from '@foyer/contracts/door-controllers';
import * as z from 'zod';
import { parseJson } from '../parse-json';
import { SetupError } from '../setup-error';
import { readStateFile, replaceStateFile } from './state-files';

const FILE_NAME = 'pairing.json';
const ARCHIVE_FILE_NAME = 'pairing.rejected.json';
const FORMAT_VERSION = 1;

const pairingFileSchema = controllerPairingSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
});

/** Returns null while the controller is unpaired. */
export async function readPairing(stateDirectory: string): Promise<ControllerPairing | null> {
  const path = join(stateDirectory, FILE_NAME);
  const content = await readStateFile(path);
  if (content === null) return null;

  const pairing = parseJson(content, pairingFileSchema);
  if (pairing) return pairing;
  throw new SetupError(
    `${path} is not a pairing file with formatVersion ${FORMAT_VERSION}. ` +
      'Run the release that wrote it, or delete it and set PAIRING_CODE to a new code.',
  );
}

export async function writePairing(
  stateDirectory: string,
  pairing: ControllerPairing,
): Promise<void> {
  const content = JSON.stringify({ formatVersion: FORMAT_VERSION, ...pairing });
  await replaceStateFile(join(stateDirectory, FILE_NAME), `${content}\n`);
}

/** Unpairs the controller. The file is kept, since a wrong API_URL also gets a token rejected. */
export async function archivePairing(stateDirectory: string): Promise<void> {
  await rename(join(stateDirectory, FILE_NAME), join(stateDirectory, ARCHIVE_FILE_NAME));
}
