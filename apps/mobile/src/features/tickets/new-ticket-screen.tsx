import {
  createTicketSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_TICKET_PHOTOS,
} from '@foyer/contracts/tickets';
import { ChipGroup, FormScreen, RowGroup, SwitchRow, showToast } from '@foyer/mobile-ui';
import { router, Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';
import { type PhotoSource, PhotosField } from '../photos/photos-field';
import { type DraftPhoto, usePhotoUploads } from '../photos/use-photo-uploads';
import { CATEGORY_OPTIONS } from './ticket-appearance';
import { useTicketSubmission } from './use-ticket-submission';

const draftSchema = createTicketSchema
  .omit({ photoUrls: true })
  .extend({ photos: z.custom<DraftPhoto[]>() });

export function NewTicketScreen(): ReactElement {
  const { communityId } = useCurrentMembership();
  const createTicket = useTicketSubmission(communityId);
  const uploads = usePhotoUploads(communityId);
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const { form, screenProps } = useModalForm({
    schema: draftSchema,
    defaultValues: { category: undefined, description: '', photos: [], permissionToEnter: false },
    onSubmit: async ({ photos, ...fields }) => {
      const uploadedPhotos = await Promise.all(photos.map(uploads.uploadPhoto));
      return createTicket({ ...fields, photoUrls: uploadedPhotos.map((photo) => photo.url) });
    },
    onSaved: () => {
      router.back();
      showToast('success', 'Request sent');
    },
  });
  const { control } = form;
  const category = useController({ control, name: 'category' });
  const photos = useController({ control, name: 'photos' }).field;
  const permissionToEnter = useController({ control, name: 'permissionToEnter' }).field;

  return (
    <FormScreen
      {...screenProps}
      submitLabel="Send request"
      isSubmitDisabled={pendingSource !== null}
    >
      <Stack.Screen options={{ title: 'New request' }} />
      <ChipGroup
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category.field.value}
        error={category.fieldState.error?.message}
        onChange={category.field.onChange}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What’s wrong, where, and since when?"
        multiline
        counterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <PhotosField
        photos={photos.value}
        onChange={photos.onChange}
        pendingSource={pendingSource}
        onPendingSourceChange={setPendingSource}
        uploads={uploads}
        maxCount={MAX_TICKET_PHOTOS}
        disabled={screenProps.isSubmitting}
      />
      <RowGroup>
        <SwitchRow
          title="Permission to enter"
          subtitle="Staff may come in while you’re out"
          value={permissionToEnter.value === true}
          onValueChange={permissionToEnter.onChange}
        />
      </RowGroup>
    </FormScreen>
  );
}
