import { type AuditLogFilter, auditLogFilterSchema } from '@foyer/contracts/audit-events';
import { createLocalTimeSchema } from '@foyer/contracts/local-time';
import { useSearchParams } from 'next/navigation';
import * as z from 'zod';
import { useCommunity } from '../portal/community-context';

type FilterName = keyof AuditLogFilter;

interface AuditFilterState {
  /** The value of each control that is set. */
  values: Partial<Record<FilterName, string>>;
  errors: Partial<Record<FilterName, string[]>>;
  /** undefined while a value is invalid. */
  filter: AuditLogFilter | undefined;
}

/** The filter lives in the URL, so that a reload or a shared link keeps it. */
export function useAuditFilter(): AuditFilterState {
  const values = Object.fromEntries(useSearchParams());
  const timeSchema = createLocalTimeSchema(useCommunity().timezone).optional();
  const { data, error } = auditLogFilterSchema
    .extend({ from: timeSchema, to: timeSchema })
    .safeParse(values);
  return { values, filter: data, errors: error ? z.flattenError(error).fieldErrors : {} };
}

export function clearFilter(): void {
  window.history.replaceState(null, '', window.location.pathname);
}
