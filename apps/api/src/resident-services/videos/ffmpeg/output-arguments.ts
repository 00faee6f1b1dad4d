import type { SourceProperties } from './probe-source';
import { fitFrameSize, selectRenditions } from './renditions';
import { THREAD_COUNT } from './run-ffmpeg';

export const MASTER_PLAYLIST_NAME = 'master.m3u8';
export const POSTER_NAME = 'poster.jpg';

const SEGMENT_DURATION_S = 4;
const MAX_FRAME_RATE = 30;
const POSTER_CANDIDATE_COUNT = 8;

/** Converts any source to 8-bit SDR, which every H.264 decoder plays. FFmpeg applies the rotation. */
function buildSourceFilter(
  source: SourceProperties,
  shortSide: number,
  maxFrameRate: number,
): string {
  const { width, height } = fitFrameSize(source.size, shortSide);
  const frameRate = Math.min(source.frameRate ?? maxFrameRate, maxFrameRate);
  const toneMapping = [
    `zscale=tin=${source.hdrTransfer}:pin=bt2020:min=bt2020nc:t=linear:npl=203`,
    'format=gbrpf32le',
    'zscale=pin=bt2020:p=bt709',
    'tonemap=mobius:desat=0',
    'zscale=t=bt709:m=bt709:r=tv',
  ];
  const filters = [
    `fps=${frameRate}:eof_action=pass`,
    `scale=${width}:${height}:out_range=tv`,
    ...(source.hdrTransfer ? toneMapping : []),
    'format=yuv420p',
  ];
  return `[0:${source.videoStreamIndex}]${filters.join(',')}`;
}

export function buildHlsArguments(source: SourceProperties): string[] {
  const renditions = selectRenditions(source.size);
  const splitLabels = renditions.map((_, index) => `[split${index}]`).join('');
  const filterGraph = [
    `${buildSourceFilter(source, 1080, MAX_FRAME_RATE)},split=${renditions.length}${splitLabels}`,
    ...renditions.map(
      ({ width, height }, index) => `[split${index}]scale=${width}:${height},setsar=1[out${index}]`,
    ),
  ];
  const streamArguments = renditions.flatMap(({ maxBitrateKbps }, index) => [
    ['-map', `[out${index}]`],
    [`-maxrate:v:${index}`, `${maxBitrateKbps}k`],
    [`-bufsize:v:${index}`, `${maxBitrateKbps}k`],
    source.hasAudio ? ['-map', '0:a:0'] : [],
  ]);
  const variants = renditions.map((_, index) =>
    source.hasAudio ? `v:${index},a:${index}` : `v:${index}`,
  );

  return [
    ['-filter_complex', filterGraph.join(';')],
    ['-filter_complex_threads', THREAD_COUNT, '-threads', THREAD_COUNT],
    ...streamArguments,
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23'],
    // Players switch quality at segment boundaries, so keyframes must align across renditions.
    ['-force_key_frames:v', `expr:gte(t,n_forced*${SEGMENT_DURATION_S})`],
    ['-c:a', 'aac', '-b:a', '128k', '-ac', '2', '-ar', '48000'],
    // Phones record the location in the metadata.
    ['-map_metadata', '-1'],
    ['-f', 'hls', '-hls_playlist_type', 'vod', '-hls_time', String(SEGMENT_DURATION_S)],
    ['-hls_flags', 'independent_segments'],
    ['-hls_segment_filename', 'rendition-%v-%05d.ts'],
    ['-master_pl_name', MASTER_PLAYLIST_NAME],
    ['-var_stream_map', variants.join(' ')],
    ['rendition-%v.m3u8'],
  ].flat();
}

/** The thumbnail filter picks a representative frame of the first seconds, which skips a fade-in. */
export function buildPosterArguments(source: SourceProperties): string[] {
  const filters = [
    buildSourceFilter(source, 720, 2),
    `thumbnail=${POSTER_CANDIDATE_COUNT}`,
    'scale=out_color_matrix=bt601:out_range=pc',
    'format=yuvj420p',
    'setsar=1',
  ];
  return [
    ['-filter_complex', filters.join(',')],
    ['-frames:v', '1', '-q:v', '4', '-update', '1'],
    [POSTER_NAME],
  ].flat();
}
