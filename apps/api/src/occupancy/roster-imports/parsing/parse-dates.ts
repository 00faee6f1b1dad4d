import { DATE_ORDERS, type DateOrder } from '@foyer/contracts/roster-imports';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
/** date-fns reads a two-digit year as the one within 50 years of this date. */
const REFERENCE_DATE = new Date(2010, 0, 1);

const ORDERED_FORMATS: Record<DateOrder, string[]> = {
  month_first: ['M d yy', 'M d yyyy'],
  day_first: ['d M yy', 'd M yyyy'],
};
const MONTH_NAME_FORMATS = ['MMMM d yy', 'MMMM d yyyy', 'd MMMM yy', 'd MMMM yyyy'];

/** Drops the weekday and the time, and separates the remaining parts with single spaces. */
function normalizeDate(text: string): string {
  return text
    .replace(/[T ]\d\d?:\d\d.*$|^(mon|tue|wed|thu|fri|sat|sun)\w*|(?<=\d)(st|nd|rd|th)\b/gi, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
}

function getFormats(text: string, dateOrder: DateOrder): string[] {
  if (/^\d{4}/.test(text)) return ['yyyy M d', 'yyyyMMdd'];
  return /[a-z]/i.test(text) ? MONTH_NAME_FORMATS : ORDERED_FORMATS[dateOrder];
}

function parseDate(cell: string, dateOrder: DateOrder): string | undefined {
  const text = normalizeDate(cell);
  const date = /^\d{5}$/.test(text)
    ? addDays(SPREADSHEET_EPOCH, Number(text))
    : getFormats(text, dateOrder)
        .map((format) => parse(text, format, REFERENCE_DATE))
        .find(isValid);
  return date && formatISO(date, { representation: 'date' });
}

/** Returns each day, as YYYY-MM-DD, that a cell can mean: none, one, or two if it is ambiguous. */
export type DateLookup = (cell: string) => string[];

/** Without `dateOrder`, a cell such as 25/03/2027 decides the order, unless another contradicts it. */
export function createDateLookup(cells: Iterable<string>, dateOrder?: DateOrder): DateLookup {
  const daysByCell = new Map<string, Record<DateOrder, string | undefined>>();
  const provenOrders = new Set<DateOrder>();
  for (const cell of new Set(cells)) {
    const monthFirstDay = parseDate(cell, 'month_first');
    const dayFirstDay = parseDate(cell, 'day_first');
    daysByCell.set(cell, { month_first: monthFirstDay, day_first: dayFirstDay });
    if (monthFirstDay && !dayFirstDay) provenOrders.add('month_first');
    if (dayFirstDay && !monthFirstDay) provenOrders.add('day_first');
  }
  const fileOrder = dateOrder ?? (provenOrders.size === 1 ? [...provenOrders][0] : undefined);

  return (cell) => {
    const days = daysByCell.get(cell);
    const day = fileOrder && days?.[fileOrder];
    return day ? [day] : [...new Set(DATE_ORDERS.flatMap((order) => days?.[order] ?? []))];
  };
}
