import type { CountryCode } from 'libphonenumber-js';
import { normalizeEmail, normalizePhoneNumber } from '#identity/users/identifier';
import type { FieldValues } from './map-columns';

const EMAIL_SEPARATOR = /[\s,;:|/<>()"]+/;
/** Punctuation, "or", a slash after a whole number, or the space before the next number's label. */
const PHONE_SEPARATOR = /[,;|\n]| or |(?<=\d{4}|[a-z]\)) ?\/|(?<=\d) (?=[a-z][a-z ]{0,15}:)/i;
const MOBILE_LABEL = /\b(mobile|mob|cell|cellular|m|c)\b/i;

/** The first valid address. */
export function selectEmail({ email = [] }: FieldValues): string | null {
  for (const candidate of email.flatMap((cell) => cell.split(EMAIL_SEPARATOR))) {
    const address = normalizeEmail(candidate);
    if (address) return address;
  }
  return null;
}

/** The first valid mobile number, or else the first valid number that is not a fax. */
export function selectPhone(
  { mobilePhone = [], phone = [] }: FieldValues,
  defaultCountry: CountryCode,
): string | null {
  const otherEntries = phone.flatMap((cell) => cell.split(PHONE_SEPARATOR));
  const entries = [
    ...mobilePhone.flatMap((cell) => cell.split(PHONE_SEPARATOR)),
    ...otherEntries.filter((entry) => MOBILE_LABEL.test(entry)),
    ...otherEntries.filter((entry) => !/\bfax\b/i.test(entry)),
  ];
  for (const entry of entries) {
    const digits = /[+(\d][\d ()./‐‑–-]*\d/.exec(entry.replace(/\.0$/, ''))?.[0];
    const phoneNumber = digits && normalizePhoneNumber(digits, defaultCountry);
    if (phoneNumber) return phoneNumber;
  }
  return null;
}
