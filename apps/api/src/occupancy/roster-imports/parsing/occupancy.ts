export type Occupancy = 'current' | 'past' | 'future' | 'applicant' | 'vacant' | 'non_resident';

const MIXED_OCCUPANCY = /\bcurrent (and )?(past(?! due)|former|future)\b|\bpast (and )?current\b/;

const NEGATED_PATTERNS: [Occupancy, RegExp][] = [
  ['future', /\bnot (yet (active|current|moved in)|moved in)\b/],
  ['past', /\b(not|non|no longer) ?(currently |an? )?(active|current)\b/],
  ['past', /\bno longer (an? )?(resident|tenant|occupant|lives|living|here)\b/],
  ['non_resident', /\b(non ?|not (an? )?)(resident|occupant|tenant)s?\b|\bnot approved\b/],
  ['vacant', /\bnot occupied\b/],
  ['current', /\b(not|non) ?renew/],
];
const NEGATED_WORD = /\b(not|non|never|no longer|no)( yet)? (moved )?\w+/g;

/** The first match wins, so "Past due" is current, and "Evicted" is past while "Evict" is not. */
const OCCUPANCY_PATTERNS: [Occupancy, RegExp][] = [
  ['non_resident', /\b(co ?sign[eo]r|guarantor|emergency contact)s?\b/],
  ['current', /\bpast due\b/],
  ['past', /\b(past|former|previous|moved ?out|evicted|vacated|inactive|terminated|deceased)\b/],
  [
    'current',
    /\b(current|notice|ntv|evict|evictions?|occupied|active|renew\w*|holdover|expired|month to month|mtm|moving out|pending move ?out)\b/,
  ],
  ['applicant', /\b(applicants?|applied|approved|pending(?! move ?in)|prospects?|wait ?list)\b/],
  ['future', /\b(future|upcoming|incoming|pre ?leased|pending move ?in)\b/],
  ['non_resident', /\b(cancell?ed|denied)\b/],
  ['vacant', /\b(vacant|model|admin|down|unoccupied|available|empty)\b/],
];

function findOccupancy(patterns: [Occupancy, RegExp][], words: string): Occupancy | undefined {
  return patterns.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Interprets a status, a resident type or a section's heading. */
export function parseOccupancy(text: string): Occupancy | undefined {
  const words = text.toLowerCase().replace(/[^a-z]+/g, ' ');
  if (MIXED_OCCUPANCY.test(words)) return undefined;
  // Any other negated word says nothing, so "Occupied No Notice" is read as "Occupied".
  return (
    findOccupancy(NEGATED_PATTERNS, words) ??
    findOccupancy(OCCUPANCY_PATTERNS, words.replace(NEGATED_WORD, ''))
  );
}
