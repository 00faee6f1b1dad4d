import { type AccessLogFilter, accessLogFilterSchema } from '@foyer/contracts/access-events';
import { createLocalTimeSchema } from '@foyer/contracts/local-time';
import * as z from 'zod';

/** The value of each control that is set. A partly typed time is an empty string. */
export type FilterValues = Partial<Record<keyof AccessLogFilter, string>>;

export type FilterErrors = Partial<Record<keyof AccessLogFilter, string[]>>;

export function parseFilterValues(
  values: FilterValues,
  timeZone: string,
): { filter: AccessLogFilter | undefined; errors: FilterErrors } {
  const timeSchema = createLocalTimeSchema(timeZone).optional();
  const { data, error } = accessLogFilterSchema
    .extend({ from: timeSchema, to: timeSchema })
    .refine(({ from, to }) => !from || !to || from < to, {
      path: ['to'],
      error: 'The end must be after the start',
    })
    .safeParse(values);
  return { filter: data, errors: error ? z.flattenError(error).fieldErrors : {} };
}

export function countFilterValues(values: FilterValues): number {
  return Object.values(values).filter((value) => value !== undefined).length;
}
