import { MAX_PHOTO_MEGABYTES } from '@foyer/contracts/photos';
import { createFileReader } from '#platform/http/file-upload';

export const readPhotoUpload = createFileReader({
  maxBytes: MAX_PHOTO_MEGABYTES * 1024 * 1024,
  tooLargeResponse: {
    code: 'photo_too_large',
    reason: /* i18n */ {
      id: 'This photo is over {megabyteCount} MB. Choose a smaller one.',
      values: { megabyteCount: MAX_PHOTO_MEGABYTES },
    },
  },
  missingFileReason: /* i18n */ 'The photo did not arrive. Try again.',
});
