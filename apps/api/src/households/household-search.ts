import { sql } from 'drizzle-orm';
import { foldSearchText } from '../database/search-text';
import { expectedResidents, hasNotJoined } from '../expected-residents/expected-residents.tables';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import { getSearchParameters } from '../points/word-search';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';

const PHONE_NUMBER_PATTERN = /^[\d\s()+.\p{Pd}]+$/u;
const MIN_PHONE_DIGIT_COUNT = 7;

const communityId = sql.placeholder('communityId');
const searchPatterns = sql`array(select lower(unnest(${sql.placeholder('searchPatterns')}::text[])))`;

const searchEntries = sql`
  select ${units.id}, ${units.searchText}
  from ${units} where ${units.communityId} = ${communityId}
  union all
  select ${memberships.unitId}, ${users.searchText}
  from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
  where ${memberships.communityId} = ${communityId} and ${isCurrentMembership}
  union all
  select ${expectedResidents.unitId}, ${expectedResidents.searchText}
  from ${expectedResidents} where ${expectedResidents.communityId} = ${communityId} and ${hasNotJoined}`;

/** True for a unit if every pattern matches the unit itself or one of its residents. */
export const matchesSearch = sql`${units.id} in (
  with entries (unit_id, search_text) as materialized (${searchEntries})
  select unit_id from entries where search_text like any(${searchPatterns})
  group by unit_id having string_agg(search_text, ' ') like all(${searchPatterns}))`;

/** Accepts "Apt. #204", "lucia" for "Lucía", and a phone number in national or international form. */
export function listSearchPatterns(search: string): string[] {
  const digitCount = search.replace(/\D/g, '').length;
  const isPhoneNumber = PHONE_NUMBER_PATTERN.test(search) && digitCount >= MIN_PHONE_DIGIT_COUNT;
  // E.164 has neither a trunk prefix (0) nor an international prefix (00).
  const text = isPhoneNumber ? search.replace(/^[\s(]*0+/, '') : search;
  const words = foldSearchText(text)
    .replace(/[#().]/g, ' ')
    .replace(/(^|\s)(unit|apt|apartment)\s/gi, ' ');
  return getSearchParameters(words).searchPatterns;
}
