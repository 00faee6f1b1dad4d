import type { Video, VideoState } from './videos';

export const VIDEO_STATE_CHIPS = {
  processing: { label: 'Processing', tone: 'info' },
  ready: { label: 'Ready', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
} as const satisfies Record<VideoState, object>;

export function getVideoNote({ state, failureReason }: Video): string | null {
  return state === 'processing' ? 'Residents are notified when it’s ready.' : failureReason;
}

const BYTES_PER_MEGABYTE = 1024 ** 2;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "0:42" or "1:05:09" */
export function formatVideoDuration(durationS: number): string {
  const hours = Math.floor(durationS / 3600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = padToTwoDigits(Math.floor(durationS) % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "46 MB" or "1.4 GB" */
export function formatFileSize(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < 1024 ? `${megabytes} MB` : `${(megabytes / 1024).toFixed(1)} GB`;
}
