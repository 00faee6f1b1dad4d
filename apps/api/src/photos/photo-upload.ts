import { MAX_PHOTO_MEGABYTES } from '@foyer/contracts/photos';
import { createFileReader } from '#platform/http/file-upload';

export const readPhotoUpload = createFileReader({
  maxBytes: MAX_PHOTO_MEGABYTES * 1024 * 1024,
  tooLargeResponse: {
    code: 'photo_too_large',
    reason: `This photo is over ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.`,
  },
  missingFileReason: 'The photo did not arrive. Try again.',
});
