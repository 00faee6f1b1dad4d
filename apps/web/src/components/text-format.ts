import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The portal's text is English, so its numbers do not follow the browser's locale. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Groups the digits of an E.164 number: "+1 510 555 0142". */
export function formatPhone(phone: string | null): string | null {
  return phone && (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}
