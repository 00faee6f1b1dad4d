import { useCreateNotice, useUpdateNotice } from '@foyer/api-client/notices';
import { getEditableValues, getNewPostValues } from '@foyer/contracts/notice-form';
import { EDIT_HINT, NOTICE_KIND_OPTIONS, URGENT_HINT } from '@foyer/contracts/notice-text';
import {
  type CreateNoticeInput,
  createNoticeSchema,
  type Notice,
  type NoticeKind,
  type UpdateNoticeInput,
} from '@foyer/contracts/notices';
import { Select } from '@foyer/web-ui/select';
import { Switch } from '@foyer/web-ui/switch';
import { TextArea } from '@foyer/web-ui/text-area';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { setSearchParams } from '../../components/search-params';
import { useApiForm } from '../../components/use-api-form';
import { useIdempotentRequest } from '../../components/use-idempotent-request';
import { PictureField } from '../photos/picture-field';
import { useCommunity } from '../portal/community-context';
import { BuildingsField, InstantField } from './notice-fields';

interface NoticeFormDialogProps {
  /** Omitted for a new post. */
  notice?: Notice;
  defaultValues: CreateNoticeInput;
  onSubmit: (input: CreateNoticeInput, changes: UpdateNoticeInput | undefined) => Promise<void>;
  onClose: () => void;
}

function NoticeFormDialog({
  notice,
  onClose,
  ...formOptions
}: NoticeFormDialogProps): ReactElement {
  const { form, formProps, registerField } = useApiForm({
    schema: createNoticeSchema,
    ...formOptions,
  });
  const { control } = form;
  const isEvent = useWatch({ control, name: 'kind' }) === 'event';
  const { field: isUrgent } = useController({ control, name: 'isUrgent' });
  const { field: pictureId, fieldState: pictureState } = useController({
    control,
    name: 'pictureId',
  });

  return (
    <FormDialog
      title={notice ? 'Edit post' : 'New post'}
      description={notice && EDIT_HINT}
      submitLabel={notice ? 'Save' : 'Post'}
      isWide
      onClose={onClose}
      {...formProps}
    >
      <div className="grid grid-cols-1 gap-x-8 gap-y-5 md:grid-cols-2">
        <div className="flex flex-col gap-5">
          <Select label="Kind" options={NOTICE_KIND_OPTIONS} {...registerField('kind')} />
          <TextField label="Title" autoComplete="off" {...registerField('title')} />
          <TextArea label="Message" rows={6} {...registerField('body')} />
          <PictureField
            initialPicture={notice?.picture ?? null}
            error={pictureState.error?.message}
            onChange={pictureId.onChange}
          />
        </div>
        <div className="flex flex-col gap-5">
          <InstantField
            control={control}
            name="startsAt"
            label={isEvent ? 'Starts' : 'Starts (optional)'}
          />
          <InstantField control={control} name="endsAt" label="Ends (optional)" />
          <TextField
            label="Place (optional)"
            placeholder="Courtyard"
            autoComplete="off"
            {...registerField('location')}
          />
          {!notice && (
            <>
              <BuildingsField control={control} />
              <Switch
                label="Urgent"
                hint={URGENT_HINT}
                checked={isUrgent.value ?? false}
                onCheckedChange={isUrgent.onChange}
              />
            </>
          )}
        </div>
      </div>
    </FormDialog>
  );
}

export function NewNoticeDialog({
  kind,
  onClose,
}: {
  kind: NoticeKind;
  onClose: () => void;
}): ReactElement {
  const createNotice = useIdempotentRequest({
    sendRequest: useCreateNotice(useCommunity().id).mutateAsync,
  });

  async function postNotice(input: CreateNoticeInput): Promise<void> {
    const notice = await createNotice(input);
    toast.success('Posted');
    onClose();
    setSearchParams({ tab: notice.kind === 'event' ? 'events' : 'notices', post: notice.id });
  }

  return (
    <NoticeFormDialog
      defaultValues={getNewPostValues(kind, null)}
      onSubmit={postNotice}
      onClose={onClose}
    />
  );
}

export function EditNoticeDialog({
  notice,
  onClose,
}: {
  notice: Notice;
  onClose: () => void;
}): ReactElement {
  const updateNotice = useUpdateNotice(notice);
  return (
    <NoticeFormDialog
      notice={notice}
      defaultValues={getEditableValues(notice)}
      onSubmit={async (_input, changes) => {
        if (changes) await updateNotice.mutateAsync(changes);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
