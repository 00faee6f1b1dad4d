import { expect, it } from 'vitest';
import { listPrivacySections } from '../src/privacy-text';

function getText(overrides) {
  const sections = listPrivacySections({
    communityName: 'Maple Court',
    address: '100 Maple Street',
    privacyContact: '',
    accessLogRetentionDays: 90,
    hasKiosk: true,
    hasApiKey: false,
    outsideServices: ['email'],
    ...overrides,
  });
  return sections.flatMap(({ statements }) => statements).join('\n');
}

it.each([
  [1, 'After 1 day, entries', 'photos are deleted after 1 day.'],
  [30, 'After 30 days, entries', 'photos are deleted after 30 days.'],
  [365, 'After 365 days, entries', 'photos are deleted after 90 days.'],
  [null, 'has set no time limit', 'photos are deleted after 90 days.'],
])('states a retention period of %s days', (accessLogRetentionDays, logText, photoText) => {
  const text = getText({ accessLogRetentionDays });

  expect(text).toContain(logText);
  expect(text).toContain(photoText);
});

it('mentions nothing that the community does not use', () => {
  expect(getText({ hasKiosk: false })).not.toMatch(/kiosk|Mapbox|smart-home|other software/i);
});

it('names the contact that the manager entered', () => {
  expect(getText({ privacyContact: 'Dana Cole, 555-0100' })).toContain('Dana Cole, 555-0100');
});
