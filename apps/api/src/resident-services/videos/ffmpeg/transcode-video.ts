import { mkdir, readdir } from 'node:fs/promises';
import { InvalidVideoError } from './invalid-video-error';
import { buildHlsArguments, buildPosterArguments, POSTER_NAME } from './output-arguments';
import { probeSource } from './probe-source';
import { runFfmpegProgram } from './run-ffmpeg';

const BASE_TIMEOUT_MS = 600_000;
const TIMEOUT_MS_PER_SOURCE_SECOND = 20_000;

export type TranscodeResult =
  | { state: 'ready'; durationS: number; aspectRatio: number }
  | { state: 'failed'; failureReason: string };

/** Creates `outputDirectory` and writes the poster, playlists and segments into it. */
export async function transcodeVideo(
  sourcePath: string,
  outputDirectory: string,
  signal: AbortSignal,
): Promise<TranscodeResult> {
  const source = await probeSource(sourcePath, signal);
  const durationS = Math.max(1, Math.round(source.durationS));
  const timeoutMs = BASE_TIMEOUT_MS + durationS * TIMEOUT_MS_PER_SOURCE_SECOND;
  const options = { sourcePath, outputDirectory, signal, timeoutMs };

  await mkdir(outputDirectory);
  await runFfmpegProgram('ffmpeg', buildPosterArguments(source), options);
  // FFmpeg can exit with 0 without having decoded a frame.
  if (!(await readdir(outputDirectory)).includes(POSTER_NAME)) {
    throw new InvalidVideoError('The source has no decodable frame');
  }
  await runFfmpegProgram('ffmpeg', buildHlsArguments(source), options);
  return { state: 'ready', durationS, aspectRatio: source.size.width / source.size.height };
}
