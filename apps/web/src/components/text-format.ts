import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The portal's text is English, so its numbers do not follow the browser's locale. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

/** Groups the digits of an E.164 number: "+1 510 555 0142". */
export function formatPhone(phone: string | null): string | null {
  return phone && (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}
