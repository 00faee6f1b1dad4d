export type Occupancy = 'current' | 'past' | 'future' | 'vacant' | 'non_resident';

const MIXED_OCCUPANCY = /\bcurrent (and )?(past(?! due)|former|future)\b|\bpast (and )?current\b/;

/** The first match wins, so "Past due" is current, and "Evicted" is past while "Evict" is not. */
const OCCUPANCY_PATTERNS: [Occupancy, RegExp][] = [
  ['non_resident', /\b(co ?sign[eo]r|guarantor|non ?(resident|occupant)|emergency contact)s?\b/],
  ['current', /\bpast due\b/],
  [
    'past',
    /\b(past|former|previous|moved ?out|evicted|vacated|inactive|not current|terminated|deceased)\b/,
  ],
  [
    'current',
    /\b(current|notice|ntv|evict|evictions?|occupied|active|renew\w*|holdover|expired|month to month|mtm|moving out|pending move ?out)\b/,
  ],
  [
    'future',
    /\b(future|applicants?|applied|approved|pending|prospects?|upcoming|pre ?leased|wait ?list)\b/,
  ],
  ['non_resident', /\b(cancell?ed|denied)\b/],
  ['vacant', /\b(vacant|model|admin|down|unoccupied|available|empty)\b/],
];

/** Interprets a status, a resident type or a section's heading. */
export function parseOccupancy(text: string): Occupancy | undefined {
  const words = text.toLowerCase().replace(/[^a-z]+/g, ' ');
  if (MIXED_OCCUPANCY.test(words)) return undefined;
  return OCCUPANCY_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}
