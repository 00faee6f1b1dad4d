import { findPhotoId } from '#photos/photos.service';
import { createFieldError } from '#platform/errors/api-error';

export function throwUnavailablePhotoError(): never {
  throw createFieldError(
    'photoUrls',
    /* i18n */ 'A photo is no longer available. Remove the photos and add them again.',
    'photo_unavailable',
  );
}

export function parsePhotoIds(photoUrls: string[]): string[] {
  return [...new Set(photoUrls.map((url) => findPhotoId(url) ?? throwUnavailablePhotoError()))];
}
