import { EDIT_HINT, NOTICE_KIND_OPTIONS } from '@foyer/contracts/notice-text';
import {
  type CreateNoticeInput,
  createNoticeSchema,
  MAX_NOTICE_BODY_LENGTH,
  type Notice,
  type NoticeKind,
  type UpdateNoticeInput,
} from '@foyer/contracts/notices';
import { ChipGroup, FormScreen } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useTimeZone } from '../memberships/current-membership';
import { PictureField } from '../photos/picture-field';
import { DeliveryFields } from './delivery-fields';
import { getDefaultStart, ScheduleFields } from './schedule-fields';

interface NoticeFormProps {
  /** Omitted for a new post. */
  notice?: Notice;
  defaultValues: CreateNoticeInput;
  onSubmit: (input: CreateNoticeInput, changes: UpdateNoticeInput | undefined) => Promise<unknown>;
}

export function NoticeForm({ notice, ...formOptions }: NoticeFormProps): ReactElement {
  const timeZone = useTimeZone();
  const { form, screenProps } = useModalForm({ schema: createNoticeSchema, ...formOptions });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const { field: startsAt } = useController({ control: form.control, name: 'startsAt' });
  const pictureId = useController({ control: form.control, name: 'pictureId' });

  function selectKind(selectedKind: NoticeKind): void {
    kind.onChange(selectedKind);
    if (selectedKind === 'event' && !startsAt.value) startsAt.onChange(getDefaultStart(timeZone));
  }

  return (
    <FormScreen {...screenProps} submitLabel={notice ? 'Save' : 'Post'}>
      <Stack.Screen options={{ title: notice ? 'Edit post' : 'New post' }} />
      <ChipGroup
        label="Kind"
        options={NOTICE_KIND_OPTIONS}
        value={kind.value}
        onChange={selectKind}
      />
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
        hint={notice && EDIT_HINT}
        multiline
        counterLimit={MAX_NOTICE_BODY_LENGTH}
      />
      <ScheduleFields control={form.control} />
      {!notice && <DeliveryFields control={form.control} />}
      <PictureField
        initialPicture={notice?.picture ?? null}
        error={pictureId.fieldState.error?.message}
        onChange={pictureId.field.onChange}
      />
    </FormScreen>
  );
}
