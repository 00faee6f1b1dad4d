import { foldAccents } from '@foyer/contracts/text-folding';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';
import { isCommunityMember, memberships } from './memberships.tables';

const PHONE_NUMBER_PATTERN = /^[\d\s()+.\p{Pd}]+$/u;
const MIN_PHONE_DIGIT_COUNT = 7;
/** E.164 has neither a trunk prefix (0) nor an international prefix (00). */
const DIALING_PREFIX_PATTERN = /^[\s(]*0+/;
/** Such a word is not compared with people: unit 212 would match every number of that area code. */
const UNIT_NUMBER_PATTERN = /^\d{1,3}$/;

/** For a query that joins `memberships` and `users`. */
export const memberSearchText = sql`(${memberships.searchText} || ' ' || ${users.searchText})`;

/** Lowercase LIKE patterns, as SQL expressions. */
export interface SearchPatterns {
  wordPatterns: SQL[];
  unitNumberPatterns: SQL[];
  longestPattern: SQL;
}

export function matchesAllPatterns(text: SQLWrapper, patterns: SQL[]): SQL {
  return sql`${text} like all(array[${sql.join(patterns, sql`, `)}]::text[])`;
}

/** Selects the units in which a member matches `longestPattern`. It reads only indexes. */
export function buildMemberUnitIdQuery(
  communityId: string,
  { longestPattern }: SearchPatterns,
): SQL {
  return sql`
    select ${memberships.unitId} from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
    where ${isCommunityMember(communityId)} and ${memberSearchText} like ${longestPattern}`;
}

/**
 * True if every word occurs in the enclosing query's `units` row or in `residentText`.
 * `candidateUnitIds` selects the units in which a resident matches `longestPattern`, which spares
 * the other units the evaluation of `residentText`.
 */
export function buildSearchCondition(
  { wordPatterns, unitNumberPatterns, longestPattern }: SearchPatterns,
  residentText: SQLWrapper,
  candidateUnitIds: SQL,
): SQL {
  const householdText = sql`concat_ws(' ', ${units.searchText}, ${residentText})`;
  return sql`${matchesAllPatterns(units.searchText, unitNumberPatterns)}
    and (${units.searchText} like ${longestPattern} or ${units.id} in (${candidateUnitIds}))
    and ${matchesAllPatterns(householdText, wordPatterns)}`;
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

function toLikePattern(word: string): SQL {
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`lower(${pattern})`;
}

/**
 * Accepts "Apt. #204", "lucia" for "Lucía", and a phone number in national or international form.
 * Returns undefined if `search` has no word.
 */
export function parseSearch(search: string): SearchPatterns | undefined {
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
