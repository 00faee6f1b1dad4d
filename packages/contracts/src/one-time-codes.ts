import * as z from 'zod';
import { registerValidationMessage } from './messages';

/** Invite and pairing codes omit 0, 1, I, L, O and U, which are misread on paper. */
export const ONE_TIME_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ONE_TIME_CODE_LENGTH = 12;

export function normalizeOneTimeCode(input: string): string {
  return input.replace(/[\s\u2010-\u2015\u2212-]/g, '').toUpperCase();
}

export function formatOneTimeCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

const CODE_FORMAT_MESSAGE = registerValidationMessage(
  /* i18n */ {
    id: 'Enter the {length} letters and digits of the code',
    values: { length: ONE_TIME_CODE_LENGTH },
  },
);

/** Accepts any letter case, spaces and dashes, and outputs the normalized code. */
export const oneTimeCodeSchema = z
  .string(CODE_FORMAT_MESSAGE)
  .overwrite(normalizeOneTimeCode)
  .length(ONE_TIME_CODE_LENGTH);
