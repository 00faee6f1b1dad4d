import type { I18n } from '@lingui/core';
import { type DateValue, formatDateValue } from './date-styles';
import { createI18n } from './i18n';
import { SOURCE_LOCALE } from './locales';

/** A string value is what someone typed, and is never translated. */
type PlainValue = string | number | DateValue;

/** A sentence whose reader is not known yet. Without `message`, the `id` is the English. */
export interface MessageDescriptor {
  id: string;
  message?: string;
  values?: Record<string, PlainValue | MessageDescriptor>;
}

/** A sentence that can be stored: its `id` is a code, which outlives a rewording of `message`. */
export interface CodedMessage {
  id: string;
  message: string;
  values?: Record<string, PlainValue | CodedMessage>;
}

/** A string is an English sentence without placeholders. */
export type Message = string | MessageDescriptor;

const englishI18n = createI18n(SOURCE_LOCALE);
const validationMessageByText = new Map<string, MessageDescriptor>();

/** Zod's messages are strings. This returns the English, by which renderMessage finds `descriptor`. */
export function registerValidationMessage(descriptor: MessageDescriptor): string {
  const text = renderMessage(englishI18n, descriptor);
  validationMessageByText.set(text, descriptor);
  return text;
}

function renderValue(i18n: I18n, value: PlainValue | MessageDescriptor): string | number {
  if (typeof value === 'number') return value;
  if (typeof value === 'object' && 'wallClock' in value) return formatDateValue(i18n, value);
  const text = typeof value === 'string' ? value : renderMessage(i18n, value);
  // Lingui decodes escape sequences in its result, including those that a value brings.
  return text.replaceAll('\\', '\\u005c');
}

/** A string that is in no catalog is returned unchanged. */
export function renderMessage(i18n: I18n, message: Message): string {
  if (typeof message === 'string') {
    const descriptor = validationMessageByText.get(message);
    if (descriptor) return renderMessage(i18n, descriptor);
    return Object.hasOwn(i18n.messages, message) ? i18n.t(message) : message;
  }
  const values = Object.entries(message.values ?? {}).map(([name, value]) => [
    name,
    renderValue(i18n, value),
  ]);
  return i18n.t(message.id, Object.fromEntries(values), message);
}
