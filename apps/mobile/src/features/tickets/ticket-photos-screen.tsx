import { matchesCommentInput, useCreateTicketComment } from '@foyer/api-client/tickets';
import { createTicketCommentSchema, MAX_TICKET_PHOTOS } from '@foyer/contracts/tickets';
import { FormScreen, RowGroup, SwitchRow } from '@foyer/mobile-ui';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';
import { PhotosField } from '../photos/photos-field';
import { draftPhotosSchema, useDraftPhotos } from '../photos/use-draft-photos';

const draftSchema = createTicketCommentSchema
  .omit({ photoUrls: true })
  .extend({ photos: draftPhotosSchema });

/** A staff comment with photos. */
export function TicketPhotosScreen(): ReactElement {
  const { id, visibility } = useLocalSearchParams<{ id: string; visibility?: string }>();
  const createComment = useIdempotentRequest({
    sendRequest: useCreateTicketComment(useCurrentMembership().communityId, id).mutateAsync,
    matchesInput: matchesCommentInput,
  });
  const draftPhotos = useDraftPhotos();
  const { form, screenProps } = useModalForm({
    schema: draftSchema,
    defaultValues: { body: '', photos: [], isInternal: visibility === 'internal' },
    onSubmit: async ({ photos, ...fields }) =>
      createComment({ ...fields, photoUrls: await draftPhotos.getPhotoUrls(photos) }),
  });
  const { control } = form;
  const photos = useController({ control, name: 'photos' }).field;
  const isInternal = useController({ control, name: 'isInternal' }).field;

  return (
    <FormScreen
      {...screenProps}
      submitLabel="Add to request"
      isSubmitDisabled={draftPhotos.isPicking}
    >
      <Stack.Screen options={{ title: 'Add photos' }} />
      <PhotosField
        photos={photos.value}
        onChange={photos.onChange}
        {...draftPhotos.fieldProps}
        maxCount={MAX_TICKET_PHOTOS}
        disabled={screenProps.isSubmitting}
      />
      <FormTextField control={control} name="body" label="What do they show?" multiline />
      <RowGroup>
        <SwitchRow
          title="Internal comment"
          subtitle="Only managers and technicians see it"
          value={isInternal.value === true}
          onValueChange={isInternal.onChange}
        />
      </RowGroup>
    </FormScreen>
  );
}
