import {
  includeLastMinute,
  MAX_RECALL_DAYS,
  type RecallFilter,
  recallFilterSchema,
} from '@foyer/contracts/entry-photos';
import type { Kiosk } from '@foyer/contracts/kiosks';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { Button } from '@foyer/web-ui/button';
import { Select } from '@foyer/web-ui/select';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { Form } from '../../components/form';
import { LocalTimeField } from '../../components/local-time-field';
import { toRecordOption } from '../../components/options';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';

interface RecallFormProps {
  kiosks: Kiosk[];
  initialFilter: RecallFilter | undefined;
  onSubmit: (filter: RecallFilter) => void;
}

export function RecallForm({ kiosks, initialFilter, onSubmit }: RecallFormProps): ReactElement {
  const { timezone } = useCommunity();
  const timeSchema = createLocalTimeSchema(timezone);
  const today = toWallClock(new Date(), timezone);
  const defaultFrom = fromWallClock(startOfDay(subDays(today, 1)), timezone);
  const defaultTo = fromWallClock(endOfDay(today), timezone);
  const { formProps, registerField } = useApiForm({
    schema: z
      .object({ kioskId: z.string(), from: timeSchema, to: timeSchema })
      .pipe(recallFilterSchema),
    defaultValues: {
      kioskId: initialFilter?.kioskId ?? kiosks[0]?.id,
      from: formatLocalTime(initialFilter?.from ?? defaultFrom, timezone),
      to: formatLocalTime(initialFilter?.to ?? defaultTo, timezone),
    },
    onSubmit: async (filter) => onSubmit(includeLastMinute(filter)),
  });
  const kioskOptions = kiosks.map(({ id, name, retiredAt }) =>
    toRecordOption({ id, name, isRetired: retiredAt !== null }),
  );

  return (
    <Form {...formProps}>
      <div className="flex flex-wrap items-start gap-3 *:min-w-0 *:flex-1 *:basis-64">
        <Select label="Kiosk" options={kioskOptions} {...registerField('kioskId')} />
        <LocalTimeField label="From" {...registerField('from', { deps: 'to' })} />
        <LocalTimeField label="Until" {...registerField('to')} />
      </div>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <p className="flex gap-2 text-sm text-text-muted">
          <ShieldCheck aria-hidden className="mt-0.5 size-4 shrink-0" />
          Up to {MAX_RECALL_DAYS} days at a time. Each recall is logged with your name.
        </p>
        <Button type="submit" className="max-sm:w-full">
          Show photos
        </Button>
      </div>
    </Form>
  );
}
