import { readFileSync } from 'node:fs';
import { formatter } from '@lingui/format-po';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { beforeEach, describe, expect, it } from 'vitest';
import { formatCheckInWindow } from '../src/check-in-text';
import { createTextSchema } from '../src/common';
import { i18n } from '../src/i18n';
import { describeKeyLimits, formatWeeklyHours } from '../src/key-text';
import { KEY_WINDOW_LIMIT } from '../src/key-window';
import { createKeySchema } from '../src/keys';
import { renderMessage } from '../src/messages';
import { oneTimeCodeSchema } from '../src/one-time-codes';
import { reportParcelsSchema } from '../src/parcels';
import { formatPoints } from '../src/points';
import { listPrivacySections } from '../src/privacy-text';
import { rateTicketSchema } from '../src/ticket-ratings';
import { createTicketSchema } from '../src/tickets';
import { findUntranslatedTexts, PSEUDO_LOCALE } from './support/pseudo-locale';

const OVERNIGHT_HOURS = { weekdays: ['thu', 'tue'], startTime: '22:00', endTime: '10:00' };

function activateCatalog(locale) {
  const content = readFileSync(new URL(`../locales/${locale}.po`, import.meta.url), 'utf8');
  const entries = Object.entries(formatter({ explicitIdAsDefault: true }).parse(content));
  const messages = Object.fromEntries(
    entries.map(([id, { translation }]) => [id, compileMessage(translation)]),
  );
  i18n.loadAndActivate({ locale, messages });
}

it.each([
  ['en', 1, '1 point'],
  ['en', 12_500, '12,500 points'],
  ['es', 1, '1 punto'],
  ['es', 50, '50 puntos'],
  ['zh-Hans', 1, '1 积分'],
])('formats a point count in %s for %i', (locale, pointCount, expectedText) => {
  activateCatalog(locale);

  expect(formatPoints(pointCount)).toBe(expectedText);
});

it.each([
  ['en', 'Tue, Thu, 10:00 PM – 10:00 AM next day'],
  ['es', 'Mar, Jue, 22:00 – 10:00 del día siguiente'],
  ['zh-Hans', '周二、周四 22:00 – 次日 10:00'],
])('formats overnight weekly hours in %s', (locale, expectedText) => {
  activateCatalog(locale);

  expect(formatWeeklyHours(OVERNIGHT_HOURS)).toBe(expectedText);
});

describe('in the pseudo-locale', () => {
  beforeEach(() => activateCatalog(PSEUDO_LOCALE));

  it.each([
    ['an empty key', createKeySchema, {}],
    ['a short ticket description', createTicketSchema, { description: 'a' }],
    ['a score of 0', rateTicketSchema, { score: 0 }],
    ['a parcel report without units', reportParcelsSchema, { unitIds: [] }],
    ['a short code', oneTimeCodeSchema, 'ABCD'],
    ['long text with a NUL', createTextSchema(3), 'long\0'],
  ])('the errors for %s have no English', (_name, schema, input) => {
    const { issues } = schema.safeParse(input).error;

    const texts = issues.map(({ message }) => renderMessage(i18n, message));

    expect(findUntranslatedTexts(texts)).toEqual([]);
  });

  it('the error for a long key window names the limit', () => {
    expect(renderMessage(i18n, KEY_WINDOW_LIMIT.message)).toBe('钥匙的有效期最长为 30 天');
  });

  it.each([90, null])('the privacy page has no English with a retention of %s days', (dayCount) => {
    const sections = listPrivacySections({
      communityName: '枫苑',
      address: '枫林路 100 号',
      privacyContact: '',
      accessLogRetentionDays: dayCount,
      hasKiosk: true,
      hasApiKey: true,
      outsideServices: [
        'email',
        'sms',
        'telephone',
        'call_relay',
        'file_storage',
        'maps',
        'smart_home',
      ],
    });

    const texts = sections.flatMap(({ title, statements }) => [title, ...statements]);

    expect(findUntranslatedTexts(texts, ['Bugsnag', 'Mapbox'])).toEqual([]);
  });

  it('a key’s limits have no English', () => {
    const key = { singleUse: true, delivery: true, weeklyHours: OVERNIGHT_HOURS };

    expect(findUntranslatedTexts(describeKeyLimits(key))).toEqual([]);
  });

  it.each(['upcoming', 'open', 'closed'])('the %s check-in window has no English', (state) => {
    const window = { state, opensAt: '2027-03-05T18:00:00Z', closesAt: '2027-03-05T21:00:00Z' };

    expect(findUntranslatedTexts([formatCheckInWindow(window, 'UTC')])).toEqual([]);
  });
});
