import type { RosterResident } from '@foyer/contracts/roster-imports';
import { foldAccents } from '@foyer/contracts/text-folding';
import type { CountryCode } from 'libphonenumber-js';
import { normalizeEmail, normalizePhoneNumber } from '#identity/users/identifier';
import type { FieldValues } from './person-columns';

const EMAIL_SEPARATOR = /[\s,;:|/<>()"]+/;
/** Punctuation, "or", a slash after a whole number, or the space before the next number's label. */
const PHONE_SEPARATOR = /[,;|&\n]| or |(?<=\d{4}|[a-z]\)) ?\/|(?<=\d) (?=[a-z][a-z ]{0,15}:)/i;
const MOBILE_LABEL = /\b(mobile|mob|cell|cellular|m|c)\b/i;

export type Contact = Pick<RosterResident, 'email' | 'phone'>;

interface RowNames {
  names: string[];
  /** How many of `names` come from the first name column. */
  mainNameCount: number;
}

type OwnerTest = (words: string[], givenName: string, familyName: string) => boolean;

/** From the strongest evidence to the weakest: ada.obi, aobi, adaobi, theobis. */
const OWNER_TESTS: OwnerTest[] = [
  (words, givenName) => words.includes(givenName),
  (words, givenName, familyName) => words.join('').startsWith(`${givenName[0]}${familyName}`),
  (words, givenName) => words.join('').startsWith(givenName),
  (words, _givenName, familyName) => familyName.length > 2 && words.join('').includes(familyName),
];

function listWords(text: string): string[] {
  return (
    foldAccents(text)
      .toLowerCase()
      .match(/\p{L}+/gu) ?? []
  );
}

/** The only one of `names` that `text` refers to. */
function findOwner(text: string, names: string[]): string | undefined {
  const words = listWords(text);
  for (const isOwner of OWNER_TESTS) {
    const owners = names.filter((name) => {
      const [givenName = name, ...otherWords] = listWords(name);
      return isOwner(words, givenName, otherWords.at(-1) ?? givenName);
    });
    if (owners.length === 1) return owners[0];
  }
  return undefined;
}

/**
 * Returns the entries of each of `names`. An entry belongs to the person whom its label names. If no
 * label does and `isParallelList` is set, entries go in order. The rest belong to the main resident.
 */
function assignEntries(
  entries: { value: string; label: string }[],
  { names, mainNameCount }: RowNames,
  isParallelList: boolean,
): string[][] {
  if (names.length === 1 && mainNameCount === 1) return [entries.map(({ value }) => value)];
  const owners = entries.map(({ label }) => findOwner(label, names));
  if (isParallelList && entries.length === names.length && !owners.some(Boolean)) {
    return entries.map(({ value }) => [value]);
  }
  const listValues = (owner: string | undefined): string[] =>
    entries.filter((_entry, index) => owners[index] === owner).map(({ value }) => value);
  const unclaimedValues = mainNameCount > 0 ? listValues(undefined) : [];
  return names.map((name, index) => [...listValues(name), ...(index === 0 ? unclaimedValues : [])]);
}

export function listEmails({ email = [] }: FieldValues): string[] {
  const candidates = email.flatMap((cell) => cell.split(EMAIL_SEPARATOR));
  return [...new Set(candidates.flatMap((candidate) => normalizeEmail(candidate) ?? []))];
}

/** Each number with its label, such as "Home: 212 555 0100". */
function listPhoneEntries({ mobilePhone = [], phone = [] }: FieldValues): string[] {
  const splitCells = (cells: string[]): string[] =>
    cells.flatMap((cell) => cell.split(PHONE_SEPARATOR)).filter((entry) => /\d/.test(entry));
  return [
    ...splitCells(mobilePhone).map((entry) => `mobile ${entry}`),
    ...splitCells(phone).filter((entry) => !/\bfax\b/i.test(entry)),
  ];
}

/** The first valid mobile number, or else the first valid number. */
function selectPhone(entries: string[], defaultCountry: CountryCode): string | null {
  for (const entry of [...entries.filter((item) => MOBILE_LABEL.test(item)), ...entries]) {
    const digits = /[+(\d][\d ()./‐‑–-]*\d/.exec(entry.replace(/\.0$/, ''))?.[0];
    const phoneNumber = digits && normalizePhoneNumber(digits, defaultCountry);
    if (phoneNumber) return phoneNumber;
  }
  return null;
}

/**
 * The contact details of each of `names`. Where one cell names them all, as "Ken & Yui Ito" does, a
 * cell with one value per person follows the order of the names.
 */
export function assignContacts(
  values: FieldValues,
  rowNames: RowNames,
  defaultCountry: CountryCode,
): Contact[] {
  const { names, mainNameCount } = rowNames;
  const hasOneNameCell = mainNameCount === names.length;
  const emails = listEmails(values).map((value) => ({ value, label: value.replace(/@.*/, '') }));
  const phones = listPhoneEntries(values).map((value) => ({
    value,
    label: value.replace(/\P{L}+/gu, ' ').trim(),
  }));
  // "Home" and "Mobile" are two numbers of one person.
  const hasOnePhoneLabel = new Set(phones.map(({ label }) => label)).size === 1;
  const emailsByPerson = assignEntries(emails, rowNames, hasOneNameCell);
  const phonesByPerson = assignEntries(phones, rowNames, hasOneNameCell && hasOnePhoneLabel);
  return names.map((_name, index) => ({
    email: emailsByPerson[index]?.[0] ?? null,
    phone: selectPhone(phonesByPerson[index] ?? [], defaultCountry),
  }));
}
