import { expect, it } from 'vitest';
import { createRequiredTextSchema, createTextSchema } from '../src/common';

it.each([
  ['NUL', 'a\0b'],
  ['an unpaired surrogate', 'a\ud83d'],
])('refuses text with %s', (_title, text) => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});

it('accepts a character outside the Basic Multilingual Plane', () => {
  expect(createTextSchema(10).parse('𠮷田')).toBe('𠮷田');
});

it.each([
  ['zero-width spaces', '\u200b \u200b'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille pattern', '\u2800'],
])('treats required text of only %s as empty', (_title, text) => {
  const { error } = createRequiredTextSchema(10, 'Enter your name').safeParse(text);

  expect(error?.issues).toMatchObject([{ message: 'Enter your name' }]);
});

it('accepts a name that contains a zero-width non-joiner', () => {
  expect(createRequiredTextSchema(10, 'Enter your name').safeParse('علی\u200cرضا').success).toBe(
    true,
  );
});
