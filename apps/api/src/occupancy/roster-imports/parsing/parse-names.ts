import type { FieldValues } from './person-columns';

const VACANCY_PLACEHOLDER =
  /^\W*((vacant|model|admin|down|empty|unoccupied|(leasing )?office)\W*(unit|(un)?rented|(not )?ready|leased)?\W*){1,2}$/i;
const COMPANY_SUFFIX = /\b(llc|llp|inc|ltd|corp|company)\.?$/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|m\.?d|ph\.?d|esq)\.?$/i;
const PERSON_SEPARATOR = / ?[;&、\n] ?| (?:and|\/|\+) /i;
const LIST_COMMA = /, ?(?! ?(?:jr|sr|ii|iii|iv|m\.?d|ph\.?d|esq)\b)/i;
/** The last word, with particles such as "de la" and without a suffix. */
const LAST_NAME =
  / ((?:(?:al|bin|da|de|del|della|den|der|di|dos|du|el|la|le|los|st\.?|van|von) )*\S+)(?: [js]r\.?| ii+)?$/i;
/** Systems that require both names, or that flag a tenant, fill in marks such as "*" and "N/A". */
const NAME_PLACEHOLDER = /\*|(?<=^|[ ,])([.?_#~–—-]+|\(?(n\/a|none|unknown|tbd)\)?)(?=$|[ ,;])/gi;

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

function removePlaceholders(text = ''): string {
  return text.replace(NAME_PLACEHOLDER, '').replace(/ +/g, ' ').trim();
}

function getNameText({ name, firstName, lastName }: FieldValues): string {
  const fullName = removePlaceholders(name?.join('; '));
  const givenName = removePlaceholders(firstName?.[0]);
  const familyName = removePlaceholders(lastName?.[0]);
  if (fullName === '' || (givenName && familyName)) {
    return `${givenName} ${familyName}`.replace(/[,\s]+/g, ' ').trim();
  }
  // Beside "Surname", a column titled "Name" holds the given name.
  return fullName.includes(familyName) ? fullName : `${fullName} ${familyName}`;
}

/** In a column of several people, "Bo Lee, Cy Lee" is two of them, and so is "Lee, Bo, Lee, Cy". */
function separatePeople(text: string): string {
  const parts = text.split(LIST_COMMA).filter(Boolean);
  if (parts.length % 2 === 1 || parts.every((part) => part.includes(' '))) return parts.join('; ');
  return parts.map((part, index) => (index % 2 === 0 ? `${part},` : `${part};`)).join(' ');
}

function listNameTexts(nameValues: FieldValues[]): string[] {
  return nameValues.flatMap((values) => [
    getNameText(values),
    ...(values.otherNames ?? []).map((cell) =>
      removePlaceholders(cell).split(PERSON_SEPARATOR).map(separatePeople).join('; '),
    ),
  ]);
}

export function isVacancyPlaceholder(text: string): boolean {
  return VACANCY_PLACEHOLDER.test(text);
}

/** Whether a cell may be either "Last names, First names" or a list of people. */
export function hasAmbiguousComma(nameValues: FieldValues[]): boolean {
  return listNameTexts(nameValues).some((text) =>
    /^[^,;&]+ [^,;&]+, ?[^,;& ]+ [^,;&.]{2}/.test(text),
  );
}

function parseNameText(text: string): string[] {
  if (!/[\p{L}\d]/u.test(text) || isVacancyPlaceholder(text)) return [];
  if (COMPANY_SUFFIX.test(text)) return [text.replaceAll('\n', ' ')];

  const names = text.split(PERSON_SEPARATOR).filter(Boolean);
  // In "Ito, Ken & Yui" and "Ken & Yui Ito", the lone given name shares the other's last name.
  const sharedLastName = /^([^,;&]+),/.exec(text)?.[1] ?? LAST_NAME.exec(names.at(-1) ?? '')?.[1];
  return names.map((name) => {
    const isGivenNameOnly = sharedLastName && !/[ ,]/.test(name);
    return restoreLetterCase(isGivenNameOnly ? `${name} ${sharedLastName}` : reorderName(name));
  });
}

/** The display name of each person in a row. A vacant unit has none. */
export function parseNames(nameValues: FieldValues[]): string[] {
  return listNameTexts(nameValues).flatMap(parseNameText);
}
