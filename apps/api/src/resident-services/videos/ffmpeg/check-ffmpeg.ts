import { execa } from 'execa';
import type { Logger } from 'pino';
import { isFfmpegInstalled } from './run-ffmpeg';

/** Tells the operator at start which videos will fail. Doors must open regardless, so it only logs. */
export async function checkFfmpeg(logger: Logger): Promise<void> {
  if (!(await isFfmpegInstalled())) {
    logger.error('ffmpeg or ffprobe is not on PATH, so video uploads will be refused');
    return;
  }
  const { stdout } = await execa('ffmpeg', ['-hide_banner', '-filters'], { reject: false });
  if (!stdout.includes(' zscale ')) {
    logger.error(
      'FFmpeg lacks the zscale filter, so HDR videos will fail; use a build with libzimg',
    );
  }
}
