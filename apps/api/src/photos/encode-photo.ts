import type { Message } from '@foyer/contracts/messages';
import { MAX_PHOTO_MEGAPIXELS, STORED_PHOTO_SIZE } from '@foyer/contracts/photos';
import { HttpStatus } from '@nestjs/common';
import sharp from 'sharp';
import { ApiError, createFieldError } from '#platform/errors/api-error';
import { findPhotoQueue } from './photo-queues';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_SIZE = 480;

// No photo is decoded twice, and the cache would keep each decoder's memory.
sharp.cache(false);

/** An image's bytes, or the path of its file. */
export type PhotoSource = Buffer | string;

interface EncodedPhoto {
  fullSize: Buffer;
  thumbnail: Buffer;
}

function throwInvalidPhotoError(): never {
  throw createFieldError(
    'file',
    /* i18n */ 'This file could not be read as a photo. Choose a JPEG, PNG or WebP image.',
    'invalid_photo',
  );
}

/** sharp writes no metadata by default, which removes the location. */
function encodeJpeg(image: PhotoSource, maxSize: number): Promise<Buffer> {
  // The default level, "warning", refuses the slightly irregular files of some phone cameras.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

function createTooLargeError(reason: Message): ApiError {
  return new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, { code: 'photo_too_large', reason });
}

/** Checks the header before it decodes any pixel, so that an oversized image is refused quickly. */
export async function encodePhoto(image: PhotoSource): Promise<EncodedPhoto> {
  const metadata = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidPhotoError);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) throwInvalidPhotoError();
  if (metadata.width * metadata.height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw createTooLargeError(
      /* i18n */ {
        id: 'This photo is over {megapixelCount} megapixels. Choose a smaller one.',
        values: { megapixelCount: MAX_PHOTO_MEGAPIXELS },
      },
    );
  }
  const enqueue = findPhotoQueue(metadata);
  if (!enqueue) {
    throw createTooLargeError(
      /* i18n */ 'This photo has too many pixels for its format. Choose a smaller one.',
    );
  }

  return enqueue(async () => {
    const fullSize = await encodeJpeg(image, STORED_PHOTO_SIZE).catch(throwInvalidPhotoError);
    return { fullSize, thumbnail: await encodeJpeg(fullSize, THUMBNAIL_SIZE) };
  });
}
