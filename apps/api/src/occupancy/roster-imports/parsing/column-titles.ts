import type { RosterField } from '@foyer/contracts/roster-imports';

const MAX_TITLE_LENGTH = 50;

/** Words that do not change what a column holds: "Primary Tenant Email Address" is "email". */
const QUALIFIERS =
  /\b(residents?|tenants?|occupants?|lessees?|lease ?holders?|contact|primary|secondary|second|third|alternate|other|personal|full|legal|numbers?|num|no|nr|date|s|\d)\b/g;

/** Titles without qualifiers and spaces. Where several columns match, the earliest synonym wins. */
const SYNONYMS: [RosterField, string][] = [
  [
    'unit',
    'unit apartment apt flat unitapt aptunit aptsuite unitlabel unitname units suite unitcode unitid room',
  ],
  ['building', 'building buildingname bldg block tower wing buildingcode property propertyname'],
  ['buildingAndUnit', 'buildingunit buildingandunit bldgunit bldgapt buildingapt propertyunit'],
  ['floor', 'floor flr level storey story'],
  ['name', 'name names displayname namelastfirst household'],
  ['firstName', 'firstname first givenname forename fname'],
  ['lastName', 'lastname last surname familyname lname'],
  ['email', 'email emails emailaddress emailaddresses mail homeemail workemail'],
  ['mobilePhone', 'mobile mobilephone cell cellphone cellular phonemobile phonecell'],
  ['phone', 'phone phones telephone tel homephone workphone officephone phonehome phonework'],
  ['status', 'status leasestatus unitleasestatus occupancystatus occupancy unitstatus'],
  ['residentType', 'type role relationship'],
  ['moveIn', 'movein movedin leasefrom leasestart leasebegin start'],
  ['moveOut', 'moveout movedout vacated'],
];

/** "Resident" alone holds a tenant code in reports that also have "Name", so it ranks last. */
const PERSON_TITLE =
  /^((primary|secondary|second|third|\d) )?(resident|tenant|occupant|lessee|lease ?holder)( ?s|( no)? \d)?$/;

/** People beside the one whom a row is about, as in "Additional Tenants" or "Spouse Email". */
const OTHER_PEOPLE =
  /\b((additional|addl|other|extra|co|joint) ?(resident|tenant|occupant|lessee|lease ?holder)|room ?mate|spouse|(household|family) member)( ?s)?\b/;

const NUMBER_BY_ORDINAL: Record<string, string> = { secondary: '2', second: '2', third: '3' };

export const FIRST_PERSON_KEY = '1';

export interface TitleMatch {
  field: RosterField;
  /** Lower is a better match. */
  rank: number;
}

const MATCH_BY_SYNONYM = new Map<string, TitleMatch>(
  SYNONYMS.flatMap(([field, synonyms]) =>
    synonyms.split(' ').map((synonym, rank) => [synonym, { field, rank }] as const),
  ),
);

function normalizeTitle(title: string): string {
  return title
    .replace(/([a-z])([A-Z])|([a-zA-Z])(\d)/g, '$1$3 $2$4')
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(/[^\p{L}\d]+|(?<=\d)(?=\p{L})/gu, ' ')
    .trim();
}

/** Whose column a title names: "2" for "Email 2", or "spouse" for "Spouse Email". */
export function findPersonKey(title: string): string | undefined {
  const words = normalizeTitle(title);
  const relation = OTHER_PEOPLE.exec(words)?.[1]?.replaceAll(' ', '') ?? '';
  const position = /\b(\d|secondary|second|third)\b/.exec(words)?.[0] ?? '';
  return `${relation}${NUMBER_BY_ORDINAL[position] ?? position}` || undefined;
}

export function matchTitle(title: string): TitleMatch | undefined {
  if (title === '' || title.length > MAX_TITLE_LENGTH || /@|\d\d/.test(title)) return undefined;
  const words = normalizeTitle(title);
  if (PERSON_TITLE.test(words)) return { field: 'name', rank: Number.MAX_SAFE_INTEGER };
  // "Unit 1" and "Building 2" are values, while "Phone 1" is a title.
  if (/^(unit|apt|apartment|flat|suite|room|building|bldg|floor)( no)? \d$/.test(words)) {
    return undefined;
  }
  const synonym = words.replace(OTHER_PEOPLE, '').replace(QUALIFIERS, '').replaceAll(' ', '');
  const isOtherNames = OTHER_PEOPLE.test(words) && /^(names?)?$/.test(synonym);
  return isOtherNames ? { field: 'otherNames', rank: 0 } : MATCH_BY_SYNONYM.get(synonym);
}

export function countKnownTitles(titles: string[]): number {
  return new Set(titles.flatMap((title) => matchTitle(title)?.field ?? [])).size;
}

export function isUnitField(field: RosterField | null | undefined): boolean {
  return field === 'unit' || field === 'buildingAndUnit';
}
