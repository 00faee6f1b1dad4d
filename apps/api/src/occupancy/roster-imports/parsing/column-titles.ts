import type { RosterField } from '@foyer/contracts/roster-imports';

const MAX_TITLE_LENGTH = 50;

/** Words that do not change what a column holds: "Primary Tenant Email Address" is "email". */
const QUALIFIERS =
  /\b(residents?|tenants?|occupants?|lessees?|lease ?holders?|contact|primary|secondary|alternate|other|personal|full|legal|numbers?|num|no|nr|date|s|\d)\b/g;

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
const PERSON_TITLE = /^(primary )?(resident|tenant|occupant|lessee|lease ?holder)( ?s| 1)?$/;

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

export function matchTitle(title: string): TitleMatch | undefined {
  if (title === '' || title.length > MAX_TITLE_LENGTH || /@|\d\d/.test(title)) return undefined;
  const words = title
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
  if (PERSON_TITLE.test(words)) return { field: 'name', rank: Number.MAX_SAFE_INTEGER };
  // "Unit 1" and "Building 2" are values, while "Phone 1" is a title.
  if (/^(unit|apt|apartment|flat|suite|room|building|bldg|floor)( no)? \d$/.test(words)) {
    return undefined;
  }
  return MATCH_BY_SYNONYM.get(words.replace(QUALIFIERS, '').replaceAll(' ', ''));
}

export function countKnownTitles(titles: string[]): number {
  return new Set(titles.flatMap((title) => matchTitle(title)?.field ?? [])).size;
}

export function isUnitField(field: RosterField | null | undefined): boolean {
  return field === 'unit' || field === 'buildingAndUnit';
}
