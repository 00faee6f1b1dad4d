import { emailSchema } from '@foyer/contracts/users';
import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';

/** A lowercase email address or an E.164 phone number. `channel` is also the column in `users`. */
export interface Identifier {
  channel: 'email' | 'phone';
  value: string;
}

export function normalizeEmail(input: string): string | undefined {
  return emailSchema.safeParse(input).data;
}

/** `defaultCountry` applies to a number without a country calling code. */
export function normalizePhoneNumber(
  input: string,
  defaultCountry: CountryCode,
): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(input, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

export function parseIdentifier(
  input: string,
  defaultCountry: CountryCode,
): Identifier | undefined {
  const channel = input.includes('@') ? 'email' : 'phone';
  const value =
    channel === 'email' ? normalizeEmail(input) : normalizePhoneNumber(input, defaultCountry);
  return value ? { channel, value } : undefined;
}
