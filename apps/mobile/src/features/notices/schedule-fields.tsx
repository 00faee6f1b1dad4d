import type { CreateNoticeInput } from '@foyer/contracts/notices';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { DateTimeField, RowGroup, SwitchRow } from '@foyer/mobile-ui';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useTimeZone } from '../memberships/current-membership';

const SUGGESTED_DURATION_HOURS = 2;

export function getDefaultStart(timeZone: string): string {
  const tomorrow = addDays(toWallClock(new Date(), timeZone), 1);
  return fromWallClock(startOfHour(tomorrow), timeZone).toISOString();
}

export function ScheduleFields({ control }: { control: Control<CreateNoticeInput> }): ReactElement {
  const timeZone = useTimeZone();
  const [kind, location] = useWatch({ control, name: ['kind', 'location'] });
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });
  const startsAt = start.field.value ? new Date(start.field.value) : null;
  const endsAt = end.field.value ? new Date(end.field.value) : null;

  function toggleStart(hasStart: boolean): void {
    end.field.onChange(null);
    start.field.onChange(hasStart ? getDefaultStart(timeZone) : null);
  }

  function moveStart(date: Date): void {
    start.field.onChange(date.toISOString());
    if (!startsAt || !endsAt) return;
    const durationMs = endsAt.getTime() - startsAt.getTime();
    if (durationMs > 0) end.field.onChange(new Date(date.getTime() + durationMs).toISOString());
  }

  return (
    <>
      {kind !== 'event' && (
        <RowGroup>
          <SwitchRow
            title="Add a start time"
            value={startsAt !== null}
            onValueChange={toggleStart}
          />
        </RowGroup>
      )}
      {startsAt && (
        <>
          <DateTimeField
            label="Starts"
            value={startsAt}
            timeZone={timeZone}
            error={start.fieldState.error?.message}
            onChange={moveStart}
          />
          <RowGroup>
            <SwitchRow
              title="Add an end time"
              value={endsAt !== null}
              onValueChange={(hasEnd) =>
                end.field.onChange(
                  hasEnd ? addHours(startsAt, SUGGESTED_DURATION_HOURS).toISOString() : null,
                )
              }
            />
          </RowGroup>
        </>
      )}
      {endsAt && (
        <DateTimeField
          label="Ends"
          value={endsAt}
          timeZone={timeZone}
          error={end.fieldState.error?.message}
          onChange={(date) => end.field.onChange(date.toISOString())}
        />
      )}
      {startsAt || location ? (
        <FormTextField
          control={control}
          name="location"
          label="Place (optional)"
          placeholder="Courtyard"
        />
      ) : null}
    </>
  );
}
