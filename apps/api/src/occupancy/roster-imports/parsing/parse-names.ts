import type { FieldValues } from './map-columns';

const VACANCY_PLACEHOLDER =
  /^\W*((vacant|model|admin|down|empty|unoccupied|(leasing )?office)\W*(unit|(un)?rented|(not )?ready|leased)?\W*){1,2}$/i;
const COMPANY_SUFFIX = /\b(llc|llp|inc|ltd|corp|company)\.?$/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|m\.?d|ph\.?d|esq)\.?$/i;
const PERSON_SEPARATOR = / ?[;&\n] ?| (?:and|\/) /i;

/** Capitalizes a name written in one letter case. Mixed case, as in "de la Cruz", is kept. */
function restoreLetterCase(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name
    .toLowerCase()
    .replace(/ (ii|iii|iv)$|(?<![\p{L}\p{M}])\p{L}/gu, (letters) => letters.toUpperCase());
}

/** Converts "Last, First" and "Last, Jr., First" to the spoken order. */
function reorderName(name: string): string {
  const parts = name.split(',').map((part) => part.trim());
  const [lastName, ...givenNames] = parts.filter((part) => !NAME_SUFFIX.test(part));
  const suffixes = parts.filter((part) => NAME_SUFFIX.test(part));
  return [...givenNames, lastName, ...suffixes].filter(Boolean).join(' ');
}

function getNameText({ name, firstName, lastName }: FieldValues): string {
  const fullName = name?.join('; ') ?? '';
  const [givenName = ''] = firstName ?? [];
  const [familyName = ''] = lastName ?? [];
  if (fullName === '' || (givenName && familyName)) {
    return `${givenName} ${familyName}`.replace(/[,\s]+/g, ' ').trim();
  }
  // Beside "Surname", a column titled "Name" holds the given name.
  return fullName.includes(familyName) ? fullName : `${fullName} ${familyName}`;
}

/** Whether the text may be either "Last names, First names" or a list of people. */
export function hasAmbiguousComma(values: FieldValues): boolean {
  return /^[^,;&]+ [^,;&]+, ?[^,;& ]+ [^,;&.]{2}/.test(getNameText(values));
}

/** The display name of each person in a row. A vacant unit has none. */
export function parseNames(values: FieldValues): string[] {
  const text = getNameText(values);
  if (!/[\p{L}\d]/u.test(text) || VACANCY_PLACEHOLDER.test(text)) return [];
  if (COMPANY_SUFFIX.test(text)) return [text.replaceAll('\n', ' ')];

  const names = text.split(PERSON_SEPARATOR).filter(Boolean);
  // In "Ito, Ken & Yui" and "Ken & Yui Ito", the lone given name shares the other's last name.
  const sharedLastName = /^([^,;&]+),/.exec(text)?.[1] ?? / (.+)$/.exec(names.at(-1) ?? '')?.[1];
  return names.map((name) => {
    const isGivenNameOnly = sharedLastName && !/[ ,]/.test(name);
    return restoreLetterCase(isGivenNameOnly ? `${name} ${sharedLastName}` : reorderName(name));
  });
}
