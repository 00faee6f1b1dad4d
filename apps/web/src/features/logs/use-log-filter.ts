import { createDateRangeSchema, type DateRangeFields } from '@foyer/contracts/date-range';
import { useSearchParams } from 'next/navigation';
import * as z from 'zod';
import { useCommunity } from '../portal/community-context';

interface DateRangeState {
  /** undefined while a field is invalid. */
  range: { from?: string; to?: string } | undefined;
  errors: Partial<Record<keyof DateRangeFields, string[]>>;
}

export function useDateRange(): DateRangeState {
  const schema = createDateRangeSchema(useCommunity().timezone);
  const { data, error } = schema.safeParse(Object.fromEntries(useSearchParams()));
  return { range: data, errors: error ? z.flattenError(error).fieldErrors : {} };
}

/**
 * A log's filter lives in the URL, so that a reload, Back and a shared link keep it. Returns
 * undefined while a value is invalid.
 */
export function useLogFilter<Filter>(filterSchema: z.ZodType<Filter>): Filter | undefined {
  const values = Object.fromEntries(useSearchParams());
  const { range } = useDateRange();
  return range && filterSchema.safeParse({ ...values, ...range }).data;
}

export function hasFilterValues(filter: object): boolean {
  return Object.values(filter).some(Boolean);
}
