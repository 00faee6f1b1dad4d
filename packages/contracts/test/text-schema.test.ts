import { expect, it } from 'vitest';
import { createTextSchema } from '../src/common';

it.each([
  ['NUL', 'a\0b'],
  ['an unpaired surrogate', 'a\ud83d'],
])('refuses text with %s', (_title, text) => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});

it('accepts a character outside the Basic Multilingual Plane', () => {
  expect(createTextSchema(10).parse('𠮷田')).toBe('𠮷田');
});
