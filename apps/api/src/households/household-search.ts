import { type SQL, sql } from 'drizzle-orm';
import { getSearchParameters } from '../points/word-search';

const IGNORED_CHARACTERS = /[\u0300-\u036f'’]/g;
const PHONE_NUMBER_PATTERN = /^[\d\s()+.\p{Pd}]+$/u;
const MIN_PHONE_DIGIT_COUNT = 7;

/** Removes accents and apostrophes, as getHouseholdSearchParameters does for the search. */
export function foldText(text: SQL): SQL {
  return sql`regexp_replace(normalize(${text}, NFKD), ${IGNORED_CHARACTERS.source}, '', 'g')`;
}

/** Accepts "Apt. #204", "lucia" for "Lucía", and a phone number in national or international form. */
export function getHouseholdSearchParameters(search: string): { searchPatterns: string[] } {
  const digitCount = search.replace(/\D/g, '').length;
  const isPhoneNumber = PHONE_NUMBER_PATTERN.test(search) && digitCount >= MIN_PHONE_DIGIT_COUNT;
  // E.164 has neither a trunk prefix (0) nor an international prefix (00).
  const text = isPhoneNumber ? search.replace(/^[\s(]*0+/, '') : search;
  return getSearchParameters(
    text
      .normalize('NFKD')
      .replace(IGNORED_CHARACTERS, '')
      .replace(/[#().]/g, ' ')
      .replace(/(^|\s)(unit|apt|apartment)\s/gi, ' '),
  );
}
