import { MAX_ROSTER_COLUMNS, MAX_ROSTER_ROWS } from '@foyer/contracts/roster-imports';

/** A file that cannot be imported at all. `message` is shown to the manager. */
export class RosterFileError extends Error {
  constructor(
    readonly code: 'roster_unreadable' | 'roster_too_large',
    message: string,
  ) {
    super(message);
  }
}

export function createUnreadableError(
  reason = 'This file could not be read. Save it as CSV or Excel (.xlsx), without a password, and try again.',
): RosterFileError {
  return new RosterFileError('roster_unreadable', reason);
}

export function createContentLimitError(): RosterFileError {
  return new RosterFileError(
    'roster_too_large',
    `This file holds too much. A roster can have up to ${MAX_ROSTER_ROWS.toLocaleString('en-US')} rows and ${MAX_ROSTER_COLUMNS} columns. Split it and import each part.`,
  );
}
