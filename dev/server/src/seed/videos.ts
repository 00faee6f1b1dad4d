import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isFfmpegInstalled } from '@foyer/api/resident-services/videos/ffmpeg/run-ffmpeg';
import { VideosService } from '@foyer/api/resident-services/videos/videos.service';
import { execa } from 'execa';
import sharp from 'sharp';
import { drawCourtyardSvg } from './courtyard-svg';
import type { SeedContext } from './seed-context';

const DURATION_S = 4;

/** Pans across the drawing in full HD. */
async function renderWelcomeVideo(outputPath: string): Promise<void> {
  const filters = [
    'scale=out_color_matrix=bt709',
    'format=yuv420p',
    'loop=-1:size=1',
    `crop=1920:1080:(in_w-1920)*t/${DURATION_S}:0`,
  ];
  const ffmpegArguments = [
    ['-loglevel', 'error', '-f', 'png_pipe', '-framerate', '20', '-i', 'pipe:0'],
    ['-vf', filters.join(','), '-t', String(DURATION_S), '-colorspace', 'bt709'],
    ['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '14', outputPath],
  ].flat();
  const image = await sharp(Buffer.from(drawCourtyardSvg())).png().toBuffer();
  await execa('ffmpeg', ffmpegArguments, { input: image });
}

export async function seedVideos({ app, community, members }: SeedContext): Promise<void> {
  if (!(await isFfmpegInstalled())) {
    console.warn('FFmpeg is not installed, so the sample data has no video.');
    return;
  }
  const directory = await mkdtemp(join(tmpdir(), 'foyer-seed-video-'));
  const path = join(directory, 'welcome.mp4');
  try {
    await renderWelcomeVideo(path);
    const title = `Welcome to ${community.name}`;
    await app.get(VideosService).uploadVideo(members.manager, { title }, createReadStream(path));
  } finally {
    await rm(directory, { recursive: true });
  }
}
