/** Options for timestamp columns. Millisecond precision lets a value round-trip through Date. */
export const INSTANT = { withTimezone: true, precision: 3, mode: 'date' } as const;
