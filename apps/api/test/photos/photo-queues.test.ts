import { expect, it } from 'vitest';
import { findPhotoQueue } from '#photos/photo-queues';

const JPEG = { format: 'jpeg', channels: 3, depth: 'uchar', chromaSubsampling: '4:2:0' };

it('queues a kiosk’s snapshot, a phone’s photo and a huge photo separately', () => {
  const queues = [
    { ...JPEG, width: 1280, height: 960 },
    { ...JPEG, width: 4032, height: 3024 },
    { ...JPEG, width: 11_000, height: 9000 },
  ].map(findPhotoQueue);

  expect([...new Set(queues)].map((queue) => queue.concurrency)).toEqual([1, 1, 1]);
});

it.each([
  ['a progressive JPEG', { ...JPEG, isProgressive: true }],
  ['an interlaced PNG', { format: 'png', channels: 4, isProgressive: true }],
  ['a WebP image', { format: 'webp', channels: 4 }],
])('has no queue for %s of 99 megapixels', (_title, metadata) => {
  expect(findPhotoQueue({ ...metadata, width: 11_000, height: 9000 })).toBeUndefined();
});
