import {
  type CreateNoticeInput,
  createNoticeSchema,
  MAX_NOTICE_BODY_LENGTH,
  type NoticeKind,
  type UpdateNoticeInput,
} from '@foyer/contracts/notices';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { ChipGroup, DateTimeField, FormScreen, RowGroup, SwitchRow } from '@foyer/mobile-ui';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useTimeZone } from '../memberships/current-membership';
import { NOTICE_KIND_CHIPS } from './notice-kinds';

const KIND_ORDER: NoticeKind[] = ['general', 'maintenance', 'event'];
const KIND_OPTIONS = KIND_ORDER.map((value) => ({ value, label: NOTICE_KIND_CHIPS[value].label }));

export function getDefaultStart(timeZone: string): string {
  const tomorrow = addDays(toWallClock(new Date(), timeZone), 1);
  return fromWallClock(startOfHour(tomorrow), timeZone).toISOString();
}

interface NoticeFormProps {
  title: string;
  submitLabel: string;
  /** Tells the manager whether residents will be notified. */
  hint: string;
  defaultValues: CreateNoticeInput;
  onSubmit: (input: CreateNoticeInput, changes: UpdateNoticeInput | undefined) => Promise<unknown>;
}

export function NoticeForm({
  title,
  submitLabel,
  hint,
  ...formOptions
}: NoticeFormProps): ReactElement {
  const timeZone = useTimeZone();
  const { form, screenProps } = useModalForm({ schema: createNoticeSchema, ...formOptions });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const { field: startsAt, fieldState: startsAtState } = useController({
    control: form.control,
    name: 'startsAt',
  });

  function selectKind(selectedKind: NoticeKind): void {
    kind.onChange(selectedKind);
    if (selectedKind === 'event' && !startsAt.value) startsAt.onChange(getDefaultStart(timeZone));
  }

  return (
    <FormScreen {...screenProps} submitLabel={submitLabel}>
      <Stack.Screen options={{ title }} />
      <ChipGroup label="Kind" options={KIND_OPTIONS} value={kind.value} onChange={selectKind} />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label="Message"
        hint={hint}
        multiline
        counterLimit={MAX_NOTICE_BODY_LENGTH}
      />
      {kind.value !== 'event' && (
        <RowGroup>
          <SwitchRow
            title="Add a start time"
            value={Boolean(startsAt.value)}
            onValueChange={(hasStart) =>
              startsAt.onChange(hasStart ? getDefaultStart(timeZone) : null)
            }
          />
        </RowGroup>
      )}
      {startsAt.value ? (
        <DateTimeField
          label="Starts"
          value={new Date(startsAt.value)}
          timeZone={timeZone}
          error={startsAtState.error?.message}
          onChange={(date) => startsAt.onChange(date.toISOString())}
        />
      ) : null}
    </FormScreen>
  );
}
