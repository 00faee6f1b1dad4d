import { availableParallelism } from 'node:os';
import { execa } from 'execa';
import { InvalidVideoError } from './invalid-video-error';

/** FFmpeg's exit code after SIGINT or SIGTERM, which a service manager sends to every process. */
const INTERRUPTED_EXIT_CODE = 255;
/** About a tenth of a contended core. At 19, a busy host would starve the transcode. */
const NICENESS = '10';
const MAX_LOGGED_STDERR_LENGTH = 2000;

/**
 * Playlist formats such as HLS and concat make FFmpeg open other files and URLs. Matroska cannot,
 * and the MP4 and MOV demuxer ignores external references unless `enable_drefs` is set.
 */
const INPUT_RESTRICTIONS = ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'];

/** For each of the decoder, the filter graph and three encoders, so that unlocks keep free cores. */
export const THREAD_COUNT = String(Math.ceil(availableParallelism() / 8));

interface RunOptions {
  /** An untrusted file. */
  sourcePath: string;
  signal: AbortSignal;
  timeoutMs: number;
  outputDirectory?: string;
}

export async function isFfmpegInstalled(): Promise<boolean> {
  const results = await Promise.all(
    ['ffmpeg', 'ffprobe'].map((program) => execa(program, ['-version'], { reject: false })),
  );
  return results.every(({ failed }) => !failed);
}

/** Runs `program` at a low CPU priority, so that it delays no unlock. Returns its stdout. */
export async function runFfmpegProgram(
  program: 'ffmpeg' | 'ffprobe',
  outputArguments: string[],
  { sourcePath, signal, timeoutMs, outputDirectory }: RunOptions,
): Promise<string> {
  const inputArguments = [
    ['-loglevel', 'error', '-threads', THREAD_COUNT],
    [...INPUT_RESTRICTIONS, '-i', sourcePath],
  ].flat();
  const result = await execa(
    'nice',
    ['-n', NICENESS, program, ...inputArguments, ...outputArguments],
    {
      cwd: outputDirectory,
      stdin: 'ignore',
      cancelSignal: signal,
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
      reject: false,
    },
  );
  if (!result.failed) return result.stdout;

  const { exitCode, stderr } = result;
  const message = `${result.shortMessage}\n${stderr.slice(-MAX_LOGGED_STDERR_LENGTH)}`;
  const wasInterrupted = exitCode === undefined || exitCode === INTERRUPTED_EXIT_CODE;
  const isHostFault = stderr.startsWith('nice:') || stderr.includes('No space left on device');
  throw wasInterrupted || isHostFault ? new Error(message) : new InvalidVideoError(message);
}
