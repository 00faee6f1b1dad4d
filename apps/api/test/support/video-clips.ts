import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import type { Test } from 'supertest';
import type { TestClient } from './test-client';

/** From the "tkhd" tag of a version 0 track header to its display matrix. */
const DISPLAY_MATRIX_OFFSET = 44;
const FIXED_POINT_ONE = 0x1_00_00;

/** Encodes FFmpeg's test pattern. Later `outputArguments` override the H.264 default. */
export async function createClip({
  size = '320x180',
  durationS = 1,
  frameRate = 2,
  hasAudio = false,
  extension = 'mp4',
  outputArguments = [] as string[],
} = {}): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), 'foyer-clip-'));
  const path = join(directory, `clip.${extension}`);
  const ffmpegArguments = [
    ['-loglevel', 'error', '-f', 'lavfi', '-i', `testsrc2=size=${size}:rate=${frameRate}`],
    hasAudio ? ['-f', 'lavfi', '-i', 'sine'] : [],
    ['-t', String(durationS), '-c:v', 'libx264', '-preset', 'ultrafast', ...outputArguments, path],
  ].flat();
  try {
    await execa('ffmpeg', ffmpegArguments);
    return await readFile(path);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Sets a 90° display matrix, as a phone held upright does. FFmpeg's option for it varies by version. */
export function rotateClip(clip: Buffer): Buffer {
  const rotatedClip = Buffer.from(clip);
  const matrixOffset = clip.lastIndexOf('tkhd') + DISPLAY_MATRIX_OFFSET;
  for (const [index, value] of [0, FIXED_POINT_ONE, 0, -FIXED_POINT_ONE, 0].entries()) {
    rotatedClip.writeInt32BE(value, matrixOffset + index * 4);
  }
  return rotatedClip;
}

export function uploadClip(
  { manager, path }: { manager: TestClient; path: string },
  clip: Buffer,
  title = 'Lobby tour',
): Test {
  return manager.post(`${path}/videos`).query({ title }).type('video/mp4').send(clip);
}
