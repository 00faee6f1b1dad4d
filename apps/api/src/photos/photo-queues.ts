import { MAX_PHOTO_MEGAPIXELS } from '@foyer/contracts/photos';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Metadata } from 'sharp';

const MILLION = 1_000_000;

/**
 * Each queue decodes one photo at a time, which bounds the process's memory and leaves one of libuv's
 * four threads free. A kiosk's snapshot fits the first, and a phone's usual photo the second, so
 * neither waits for a larger one.
 */
const QUEUES = [
  { maxMegapixels: 2.1, maxDecoderMegabytes: 10, enqueue: pLimit(1) },
  { maxMegapixels: 25, maxDecoderMegabytes: 20, enqueue: pLimit(1) },
  { maxMegapixels: MAX_PHOTO_MEGAPIXELS, maxDecoderMegabytes: 200, enqueue: pLimit(1) },
];

/** libvips holds about this many rows of an image that it decodes sequentially. */
const BUFFERED_ROW_COUNT = 1000;

function estimateDecoderBytes(metadata: Metadata): number {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = metadata;
  if (format === 'webp') return width * height * 8;
  if (format === 'jpeg' && isProgressive) {
    // Every sample has a 16-bit coefficient until the last scan.
    const samplesPerPixel = chromaSubsampling === '4:2:0' ? 2 : channels;
    return width * height * samplesPerPixel * 2;
  }
  const rowCount = isProgressive ? height : Math.min(height, BUFFERED_ROW_COUNT);
  return width * rowCount * channels * (depth === 'ushort' ? 2 : 1);
}

/** Returns undefined for a photo that needs more memory than any queue allows. */
export function findPhotoQueue(metadata: Metadata): LimitFunction | undefined {
  const megapixels = (metadata.width * metadata.height) / MILLION;
  const decoderMegabytes = estimateDecoderBytes(metadata) / MILLION;
  return QUEUES.find(
    (queue) => megapixels <= queue.maxMegapixels && decoderMegabytes <= queue.maxDecoderMegabytes,
  )?.enqueue;
}
