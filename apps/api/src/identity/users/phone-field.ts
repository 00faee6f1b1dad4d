import type { CountryCode } from 'libphonenumber-js';
import { createFieldError } from '#platform/errors/api-error';
import { normalizePhoneNumber } from './identifier';

/** Returns E.164, or null for an empty `text`. Throws an error on `fieldName` for an invalid one. */
export function parsePhoneField(
  fieldName: string,
  text: string | undefined,
  defaultCountry: CountryCode,
): string | null {
  if (!text) return null;
  const phoneNumber = normalizePhoneNumber(text, defaultCountry);
  if (!phoneNumber) throw createFieldError(fieldName, /* i18n */ 'Enter a valid phone number');
  return phoneNumber;
}
