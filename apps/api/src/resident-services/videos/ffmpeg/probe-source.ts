import * as z from 'zod';
import { InvalidVideoError } from './invalid-video-error';
import type { FrameSize } from './renditions';
import { runFfmpegProgram } from './run-ffmpeg';

const PROBE_TIMEOUT_MS = 300_000;
const MAX_DURATION_HOURS = 3;
const MAX_DIMENSION = 8192;

const PROBED_ENTRIES = [
  'format=duration',
  'stream=index,codec_type,width,height,sample_aspect_ratio,avg_frame_rate,color_transfer',
  'stream_disposition=attached_pic',
  'stream_side_data=rotation',
].join(':');

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  avg_frame_rate: z.string().default('0/0'),
  color_transfer: z.string().optional(),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
type Stream = z.infer<typeof streamSchema>;

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ duration: z.coerce.number().positive() }),
});

export interface SourceProperties {
  /** As displayed: rotated, with square pixels. */
  size: FrameSize;
  durationS: number;
  /** undefined when the container states none. */
  frameRate: number | undefined;
  videoStreamIndex: number;
  hasAudio: boolean;
  /** The transfer function of an HDR video: PQ or HLG. */
  hdrTransfer: string | undefined;
}

/** Parses "30000/1001" or "4:3". ffprobe writes an unknown ratio with a zero. */
function parseRatio(text: string): number | undefined {
  const [numerator = 0, denominator = 0] = text.split(/[/:]/).map(Number);
  return numerator > 0 && denominator > 0 ? numerator / denominator : undefined;
}

function getDisplaySize(stream: Stream): FrameSize {
  const width = Math.round(stream.width * (parseRatio(stream.sample_aspect_ratio) ?? 1));
  const isTransposed = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return isTransposed ? { width: stream.height, height: width } : { width, height: stream.height };
}

function isVideoStream({ codec_type, disposition, width, height }: Stream): boolean {
  return codec_type === 'video' && disposition.attached_pic === 0 && width > 0 && height > 0;
}

export async function probeSource(
  sourcePath: string,
  signal: AbortSignal,
): Promise<SourceProperties> {
  const json = await runFfmpegProgram('ffprobe', ['-show_entries', PROBED_ENTRIES, '-of', 'json'], {
    sourcePath,
    signal,
    timeoutMs: PROBE_TIMEOUT_MS,
  });
  const probe = probeSchema.safeParse(JSON.parse(json));
  if (!probe.success) throw new InvalidVideoError(z.prettifyError(probe.error));

  const { streams, format } = probe.data;
  const video = streams.find(isVideoStream);
  if (!video) throw new InvalidVideoError('The source has no video stream');
  if (format.duration > MAX_DURATION_HOURS * 3600) {
    throw new InvalidVideoError(
      `duration must be at most ${MAX_DURATION_HOURS} h, got ${format.duration} s`,
      `This video is longer than ${MAX_DURATION_HOURS} hours. Trim it and upload it again.`,
    );
  }
  if (Math.max(video.width, video.height) > MAX_DIMENSION) {
    throw new InvalidVideoError(
      `width and height must be at most ${MAX_DIMENSION}, got ${video.width}x${video.height}`,
      'This video’s resolution is above 8K. Export a smaller copy and upload that.',
    );
  }
  return {
    size: getDisplaySize(video),
    durationS: format.duration,
    frameRate: parseRatio(video.avg_frame_rate),
    videoStreamIndex: video.index,
    hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    hdrTransfer: ['smpte2084', 'arib-std-b67'].find((name) => name === video.color_transfer),
  };
}
