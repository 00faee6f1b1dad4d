import { matchesTicketInput, useCreateTicket } from '@foyer/api-client/tickets';
import { TICKET_PRIORITY_OPTIONS, TICKET_TARGET_OPTIONS } from '@foyer/contracts/ticket-labels';
import {
  createTicketSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_TICKET_PHOTOS,
} from '@foyer/contracts/tickets';
import {
  ChipGroup,
  FormScreen,
  RowGroup,
  SegmentedControl,
  SwitchRow,
  showToast,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership, useHasStaffPermission } from '../memberships/current-membership';
import { PhotosField } from '../photos/photos-field';
import { draftPhotosSchema, useDraftPhotos } from '../photos/use-draft-photos';
import { listCategoryOptions } from './ticket-appearance';
import { UnitField } from './unit-field';

const draftSchema = createTicketSchema
  .omit({ photoUrls: true })
  .extend({ photos: draftPhotosSchema });

const STAFF_DEFAULTS = { unitId: null, location: '', priority: 'normal' } as const;

export function NewTicketScreen(): ReactElement {
  const { i18n } = useLingui();
  const isFilingAsStaff = useHasStaffPermission('tickets.submit_as_staff');
  const createTicket = useIdempotentRequest({
    sendRequest: useCreateTicket(useCurrentMembership().communityId).mutateAsync,
    matchesInput: matchesTicketInput,
  });
  const draftPhotos = useDraftPhotos();
  const { form, screenProps } = useModalForm({
    schema: draftSchema,
    defaultValues: {
      category: undefined,
      description: '',
      photos: [],
      permissionToEnter: false,
      ...(isFilingAsStaff && STAFF_DEFAULTS),
    },
    onSubmit: async ({ photos, ...fields }) =>
      createTicket({ ...fields, photoUrls: await draftPhotos.getPhotoUrls(photos) }),
    onSaved: () => {
      router.back();
      showToast('success', i18n.t({ id: 'tickets.sent', message: 'Request sent' }));
    },
  });
  const { control } = form;
  const category = useController({ control, name: 'category' });
  const photos = useController({ control, name: 'photos' }).field;
  const permissionToEnter = useController({ control, name: 'permissionToEnter' }).field;
  const unitId = useController({ control, name: 'unitId' });
  const priority = useController({ control, name: 'priority' }).field;
  const isCommonArea = unitId.field.value === null;

  function selectTarget(target: string): void {
    unitId.field.onChange(target === 'unit' ? '' : null);
    form.setValue('location', '');
  }

  return (
    <FormScreen
      {...screenProps}
      submitLabel={i18n.t({ id: 'tickets.send', message: 'Send request' })}
      isSubmitDisabled={draftPhotos.isPicking}
    >
      <Stack.Screen options={{ title: i18n.t({ id: 'tickets.new', message: 'New request' }) }} />
      {isFilingAsStaff && (
        <>
          <SegmentedControl
            options={TICKET_TARGET_OPTIONS}
            value={isCommonArea ? 'common_area' : 'unit'}
            onChange={selectTarget}
          />
          {isCommonArea ? (
            <FormTextField
              control={control}
              name="location"
              label="Where (optional)"
              placeholder="Lobby, garage, pool"
            />
          ) : (
            <UnitField
              value={unitId.field.value}
              onChange={unitId.field.onChange}
              error={unitId.fieldState.error?.message}
            />
          )}
          <ChipGroup
            label="Priority"
            options={TICKET_PRIORITY_OPTIONS}
            value={priority.value}
            onChange={priority.onChange}
          />
        </>
      )}
      <ChipGroup
        label={i18n.t('Category')}
        options={listCategoryOptions()}
        value={category.field.value}
        error={category.fieldState.error?.message}
        onChange={category.field.onChange}
      />
      <FormTextField
        control={control}
        name="description"
        label={i18n.t('Description')}
        placeholder={i18n.t('What’s wrong, where, and since when?')}
        multiline
        counterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <PhotosField
        photos={photos.value}
        onChange={photos.onChange}
        {...draftPhotos.fieldProps}
        maxCount={MAX_TICKET_PHOTOS}
        disabled={screenProps.isSubmitting}
      />
      {!isCommonArea && (
        <RowGroup>
          <SwitchRow
            title={i18n.t('Permission to enter')}
            subtitle={
              isFilingAsStaff
                ? 'The resident said that staff may come in while they’re out'
                : i18n.t('Staff may come in while you’re out')
            }
            value={permissionToEnter.value === true}
            onValueChange={permissionToEnter.onChange}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
