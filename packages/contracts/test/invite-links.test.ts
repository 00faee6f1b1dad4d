import { expect, it } from 'vitest';
import { buildInviteLink, parseInviteCode } from '../src/invite-links';

it('puts the formatted code in the fragment of /join', () => {
  expect(buildInviteLink('https://foyer.example.com/', 'abcd2345wxyz')).toBe(
    'https://foyer.example.com/join#ABCD-2345-WXYZ',
  );
});

it.each([
  'https://foyer.example.com/join#ABCD-2345-WXYZ',
  'http://localhost:4000/join/#abcd2345wxyz',
  ' abcd 2345-wxyz\n',
])('parses the code of %j', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD-2345-WXYZ');
});

it.each([
  '',
  'https://foyer.example.com/key#ABCD-2345-WXYZ',
  'https://foyer.example.com/join#ABCD-2345',
  'WIFI:S:Lobby',
])('returns null for %j', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});
