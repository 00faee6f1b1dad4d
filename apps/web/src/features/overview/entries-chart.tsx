import type { DailyEntries } from '@foyer/contracts/overview';
import { Card } from '@foyer/web-ui/card';
import { EmptyState } from '@foyer/web-ui/empty-state';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { ChartColumn } from 'lucide-react';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { formatNumber } from '../../components/text-format';

interface DayBarProps extends DailyEntries {
  maxEntryCount: number;
}

/** A column on a wide window and a row on a narrow one. The last bar, today's, is emphasised. */
function DayBar({ date, entryCount, maxEntryCount }: DayBarProps): ReactElement {
  // `date` has no offset, so parsing and formatting it in the browser's zone keeps the day.
  const day = parseISO(date);
  return (
    <li className="group relative flex flex-1 items-center gap-2 text-text-muted text-xs last:font-bold last:text-text md:flex-col-reverse">
      <time dateTime={date} className="whitespace-nowrap max-md:w-[5rem] md:text-center">
        <span className="md:block">{format(day, 'EEE')}</span> {format(day, 'MMM d')}
      </time>{' '}
      <div className="flex flex-1 items-center gap-1.5 md:h-44 md:w-full md:flex-none md:flex-col-reverse md:border-b">
        <div
          className="shrink-0 bg-info/60 forced-color-adjust-none group-last:bg-info group-hover:bg-info max-md:h-4 max-md:rounded-r-sm md:w-3/5 md:rounded-t-md"
          style={{ flexBasis: `calc((100% - 2rem) * ${entryCount / maxEntryCount})` }}
        />
        <Link
          href={`/manage/access-log?from=${date}&to=${date}&relayStatus=pulsed`}
          prefetch={false}
          className="whitespace-nowrap tabular-nums after:absolute after:inset-0"
        >
          {formatNumber(entryCount)}
        </Link>
      </div>
    </li>
  );
}

/** The chart is a list with every date and count as text, so it needs no separate alternative. */
export function EntriesChart({ days }: { days: DailyEntries[] }): ReactElement {
  const entryCounts = days.map((day) => day.entryCount);
  const totalCount = entryCounts.reduce((sum, entryCount) => sum + entryCount, 0);
  const maxEntryCount = Math.max(...entryCounts);

  return (
    <Card variant="panel" className="space-y-4">
      <div className="flex flex-wrap items-baseline justify-between gap-x-4">
        <h2 className="font-bold text-xl tracking-tight">Entries per day</h2>
        <p className="text-sm text-text-muted">
          {formatNumber(totalCount)} in the last {days.length} days
        </p>
      </div>
      {totalCount === 0 ? (
        <EmptyState
          icon={ChartColumn}
          title="No recent entries"
          message="Each time a door opens by phone, key or kiosk, it is counted here."
        />
      ) : (
        <ol aria-label="Entries per day" className="flex max-md:flex-col max-md:gap-2">
          {days.map((day) => (
            <DayBar key={day.date} {...day} maxEntryCount={maxEntryCount} />
          ))}
        </ol>
      )}
    </Card>
  );
}
