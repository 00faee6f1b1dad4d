// The call page renders messages, and has no room for the time-zone table that wall-clock imports.
import type { I18n } from '@lingui/core';

/** Stored messages name these styles, so none may be renamed. */
const DATE_STYLES = {
  /** "3:05 PM" */
  time: { hour: 'numeric', minute: '2-digit' },
  /** "Fri, Mar 5" */
  weekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  /** "Friday, March 5" */
  longWeekdayDate: { weekday: 'long', month: 'long', day: 'numeric' },
  /** "Mar 5, 2027" */
  shortDate: { month: 'short', day: 'numeric', year: 'numeric' },
  /** "March 5, 2027" */
  longDate: { month: 'long', day: 'numeric', year: 'numeric' },
  /** "Friday, March 5, 2027" */
  fullDate: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** "Mar" */
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

/** A date or time whose offset is applied, and whose language is still open. */
export interface DateValue {
  wallClock: string;
  style: DateStyle;
}

export function formatDateValue(i18n: I18n, { wallClock, style }: DateValue): string {
  const text = i18n.date(wallClock, { ...DATE_STYLES[style], timeZone: 'UTC' });
  // Only some versions of ICU put a narrow no-break space before "PM".
  return text.replaceAll('\u202f', ' ');
}
