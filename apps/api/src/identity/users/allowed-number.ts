// Only this metadata set knows which numbers are premium-rate.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Config } from '#platform/config/config';

/** Whether an E.164 number is in an allowed country, and not premium-rate. */
export function isAllowedNumber(config: Config, phoneNumber: string): boolean {
  const { DEFAULT_PHONE_COUNTRY, CALL_COUNTRIES = [DEFAULT_PHONE_COUNTRY] } = config;
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  if (!parsedNumber?.country || parsedNumber.getType() === 'PREMIUM_RATE') return false;
  return CALL_COUNTRIES.includes(parsedNumber.country);
}
