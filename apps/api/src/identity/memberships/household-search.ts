import { foldAccents } from '@foyer/contracts/text-folding';
import { type SQL, sql } from 'drizzle-orm';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';
import { isCommunityMember, memberships } from './memberships.tables';

const PHONE_NUMBER_PATTERN = /^[\d\s()+.\p{Pd}]+$/u;
const MIN_PHONE_DIGIT_COUNT = 7;
/** E.164 has neither a trunk prefix (0) nor an international prefix (00). */
const DIALING_PREFIX_PATTERN = /^[\s(]*0+/;
/** Such a word is not compared with people: unit 212 would match every number of that area code. */
const UNIT_NUMBER_PATTERN = /^\d{1,3}$/;

/** LIKE patterns for the placeholders of this file's conditions. */
type SearchParameters = {
  wordPatterns: string[];
  unitNumberPatterns: string[];
  longestPattern: string;
};

function buildPatternArray(name: keyof SearchParameters): SQL {
  return sql`array(select lower(unnest(${sql.placeholder(name)}::text[])))`;
}

export const longestPattern = sql`(select lower(${sql.placeholder('longestPattern')}))`;

// Reads only indexes, and spares most units the lookup of their residents.
export const memberUnitIds = sql`
  select ${memberships.unitId} from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
  where ${isCommunityMember(sql.placeholder('communityId'))} and ${users.searchText} like ${longestPattern}`;

/** True if every word occurs in the enclosing query's `units` row or in `residentText`. */
export function buildSearchCondition(residentText: SQL, candidateUnitIds = memberUnitIds): SQL {
  return sql`${units.searchText} like all(${buildPatternArray('unitNumberPatterns')})
    and (${units.searchText} like ${longestPattern} or ${units.id} in (${candidateUnitIds}))
    and concat_ws(' ', ${units.searchText}, ${residentText}) like all(${buildPatternArray('wordPatterns')})`;
}

function resemblesPhoneNumber(search: string): boolean {
  const digitCount = search.replace(/\D/g, '').length;
  return PHONE_NUMBER_PATTERN.test(search) && digitCount >= MIN_PHONE_DIGIT_COUNT;
}

function splitSearchWords(search: string): string[] {
  return foldAccents(search)
    .replace(/[#().]/g, ' ')
    .replace(/(^|\s)(unit|apt|apartment)\s/gi, ' ')
    .split(/[\s,\p{Pd}]+/u)
    .filter(Boolean);
}

function toLikePattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * Accepts "Apt. #204", "lucia" for "Lucía", and a phone number in national or international form.
 * Returns undefined if `search` has no word.
 */
export function parseSearch(search: string): SearchParameters | undefined {
  // Digit groups stay separate words, because "1200 304" may also be a building and a unit.
  const isPhoneNumber = resemblesPhoneNumber(search);
  const words = splitSearchWords(
    isPhoneNumber ? search.replace(DIALING_PREFIX_PATTERN, '') : search,
  );
  const unitNumbers = isPhoneNumber ? [] : words.filter((word) => UNIT_NUMBER_PATTERN.test(word));
  const [longestWord] = words.toSorted((first, second) => second.length - first.length);
  if (!longestWord) return undefined;
  return {
    wordPatterns: words.map(toLikePattern),
    unitNumberPatterns: unitNumbers.map(toLikePattern),
    longestPattern: toLikePattern(longestWord),
  };
}
