import { afterEach, expect, it } from 'vitest';
import { createI18n, i18n } from '../src/i18n';
import { findLocale } from '../src/locales';
import { registerValidationMessage, renderMessage } from '../src/messages';
import { formatInstant } from '../src/time-format';

const spanishI18n = createI18n('es', {
  Today: ['Hoy'],
  'Key for {name}': ['Llave para ', ['name']],
  'Enter {count} digits': ['Ingrese ', ['count'], ' dígitos'],
});

afterEach(() => i18n.activate('en'));

it.each([
  [['es-MX', 'en'], 'es'],
  [['fr-CA', 'zh_CN', 'en'], 'zh-Hans'],
  [['EN-gb', 'es'], 'en'],
  [['est', '*'], undefined],
])('matches the language tags %j to %s', (languageTags, expectedLocale) => {
  expect(findLocale(languageTags)).toBe(expectedLocale);
});

it('fills in English placeholders without a catalog', () => {
  expect(i18n.t('Key for {name}', { name: 'Ana' })).toBe('Key for Ana');
});

it.each(['Today', '{name}', "'{", 'C:\\u0041\\x41'])('leaves the value %j as typed', (name) => {
  expect(renderMessage(spanishI18n, { id: 'Key for {name}', values: { name } })).toBe(
    `Llave para ${name}`,
  );
});

it.each(['Row {3} is empty', 'constructor'])('returns %j, which no catalog has', (text) => {
  expect(renderMessage(spanishI18n, text)).toBe(text);
});

it('translates a validation message by its English text', () => {
  const text = registerValidationMessage({ id: 'Enter {count} digits', values: { count: 6 } });

  expect([text, renderMessage(spanishI18n, text)]).toEqual(['Enter 6 digits', 'Ingrese 6 dígitos']);
});

it.each([
  ['es', 'fullDate', 'viernes, 5 de marzo de 2027'],
  ['es', 'time', '23:59'],
  ['zh-Hans', 'longDate', '2027年3月5日'],
])('formats a date in %s as %s, in the given time zone', (locale, style, expectedText) => {
  i18n.loadAndActivate({ locale, messages: {} });

  expect(formatInstant('2027-03-06T07:59:00Z', 'America/Los_Angeles', style)).toBe(expectedText);
});
