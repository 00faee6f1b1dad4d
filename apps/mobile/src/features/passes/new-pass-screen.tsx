import { useDoors } from '@foyer/api-client/doors';
import { useCreatePass } from '@foyer/api-client/passes';
import { canIssuePassFor } from '@foyer/contracts/door-access';
import type { Door } from '@foyer/contracts/doors';
import { PASS_WINDOW_LIMIT } from '@foyer/contracts/key-window';
import {
  DEFAULT_PASS_HOURS,
  listPresetDoorIds,
  PASS_PRESETS,
  PASS_PURPOSE_OPTIONS,
} from '@foyer/contracts/pass-presets';
import type { PassPurpose } from '@foyer/contracts/passes';
import { ChipGroup, FormScreen, RowGroup, SwitchRow } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { ScreenLoader } from '../../navigation/screen-loader';
import { HolderAndDoorFields } from '../keys/holder-and-door-fields';
import { KeyWindowFields } from '../keys/key-window-fields';
import { useKeyForm } from '../keys/use-key-form';
import { WeeklyHoursFields } from '../keys/weekly-hours-fields';
import { useCurrentMembership } from '../memberships/current-membership';

function NewPassForm({ doors }: { doors: Door[] }): ReactElement {
  const { community } = useCurrentMembership();
  const createPass = useCreatePass(community.id);
  const [purpose, setPurpose] = useState<PassPurpose>('lockout');
  const preset = PASS_PRESETS[purpose];
  const { form, screenProps, windowControls } = useKeyForm({
    initialValues: {
      holderName: '',
      doorIds: listPresetDoorIds(purpose, doors),
      singleUse: false,
      weeklyHours: preset.weeklyHours,
    },
    initialPreset: preset.duration,
    limit: PASS_WINDOW_LIMIT,
    sendRequest: (input) => createPass.mutateAsync({ ...input, purpose }),
    onSaved: ({ id }) => router.replace(`/passes/${id}?isNew=true`),
  });
  const weeklyHours = useController({ control: form.control, name: 'weeklyHours' });

  function changePurpose(newPurpose: PassPurpose): void {
    setPurpose(newPurpose);
    form.setValue('doorIds', listPresetDoorIds(newPurpose, doors));
    weeklyHours.field.onChange(PASS_PRESETS[newPurpose].weeklyHours);
    windowControls.applyPreset(PASS_PRESETS[newPurpose].duration);
  }

  return (
    <FormScreen {...screenProps} submitLabel="Issue and share">
      <ChipGroup
        label="What kind of pass?"
        options={PASS_PURPOSE_OPTIONS}
        value={purpose}
        onChange={changePurpose}
        hint={preset.description}
      />
      <HolderAndDoorFields control={form.control} doors={doors} />
      <KeyWindowFields
        controls={windowControls}
        hint={`Up to a year, in local time at ${community.name}.`}
      />
      <RowGroup>
        <SwitchRow
          title="Weekly hours"
          subtitle="Works only on the days and hours you choose"
          icon="repeat-outline"
          value={Boolean(weeklyHours.field.value)}
          onValueChange={(isOn) => weeklyHours.field.onChange(isOn ? DEFAULT_PASS_HOURS : null)}
        />
      </RowGroup>
      {weeklyHours.field.value && (
        <WeeklyHoursFields
          value={weeklyHours.field.value}
          onChange={weeklyHours.field.onChange}
          error={weeklyHours.fieldState.error?.message}
        />
      )}
    </FormScreen>
  );
}

export function NewPassScreen(): ReactElement {
  const membership = useCurrentMembership();
  return (
    <ScreenLoader
      title="New pass"
      notFoundTitle="No doors to share"
      query={useDoors(membership.communityId)}
    >
      {(doors) => <NewPassForm doors={doors.filter((door) => canIssuePassFor(membership, door))} />}
    </ScreenLoader>
  );
}
