import { useCreateKey } from '@foyer/api-client/keys';
import type { Door } from '@foyer/contracts/doors';
import {
  getPresetWindow,
  KEY_PRESETS,
  listDefaultKeyDoors,
  type WindowPreset,
} from '@foyer/contracts/key-presets';
import { KEY_WINDOW_LIMIT, MAX_KEY_WINDOW_DAYS } from '@foyer/contracts/key-window';
import type { SharedKey } from '@foyer/contracts/keys';
import type { Unit } from '@foyer/contracts/units';
import { Banner, ChipGroup, FormScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useCurrentMembership } from '../memberships/current-membership';
import { HolderAndDoorFields } from './holder-and-door-fields';
import {
  describeKeyKind,
  getKeyKind,
  getKindFields,
  KEY_KIND_OPTIONS,
  type KeyKind,
} from './key-kinds';
import { KeyWindowFields } from './key-window-fields';
import { useKeyForm } from './use-key-form';
import { WeeklyHoursFields } from './weekly-hours-fields';

interface NewKeyFormProps {
  doors: Door[];
  /** A key whose holder, doors, kind and length the new one takes. */
  repeatedKey?: SharedKey;
}

function getKindPreset(kind: KeyKind): WindowPreset {
  return kind === 'weekly' ? KEY_WINDOW_LIMIT.maxDuration : 'two_hours';
}

function getRepeatedPreset({ startsAt, endsAt }: SharedKey): WindowPreset {
  const minuteCount = differenceInMinutes(endsAt, startsAt, { roundingMethod: 'ceil' });
  return { minutes: Math.min(minuteCount, MAX_KEY_WINDOW_DAYS * minutesInDay) };
}

function listInitialDoors({ doors, repeatedKey }: NewKeyFormProps, unit: Unit | null): Door[] {
  if (repeatedKey) return doors.filter((door) => repeatedKey.doorIds.includes(door.id));
  return listDefaultKeyDoors(doors, unit?.building);
}

export function NewKeyForm({ doors, repeatedKey }: NewKeyFormProps): ReactElement {
  const { i18n } = useLingui();
  const { community, unit } = useCurrentMembership();
  const [kind, setKind] = useState<KeyKind>(repeatedKey ? getKeyKind(repeatedKey) : 'visit');
  const { form, screenProps, windowControls } = useKeyForm({
    initialValues: {
      holderName: repeatedKey?.holderName ?? '',
      doorIds: listInitialDoors({ doors, repeatedKey }, unit).map((door) => door.id),
      ...getKindFields(kind, repeatedKey?.weeklyHours),
    },
    initialPreset: repeatedKey ? getRepeatedPreset(repeatedKey) : getKindPreset(kind),
    limit: KEY_WINDOW_LIMIT,
    sendRequest: useCreateKey(community.id).mutateAsync,
    onSaved: ({ id }) => router.replace(`/keys/${id}?isNew=true`),
  });
  const { control } = form;
  const { preset } = windowControls;
  const doorIds = useWatch({ control, name: 'doorIds' });
  const weeklyHours = useController({ control, name: 'weeklyHours' });

  /** Keeps a start that the resident has chosen. */
  function setWindowLength(lengthPreset: WindowPreset): void {
    if (preset) windowControls.applyPreset(lengthPreset);
    else
      windowControls.setWindow(
        getPresetWindow(lengthPreset, community.timezone, windowControls.value.startsAt),
      );
  }

  function changeKind(newKind: KeyKind): void {
    const fields = getKindFields(newKind, weeklyHours.field.value);
    setKind(newKind);
    form.setValue('singleUse', fields.singleUse);
    form.setValue('delivery', fields.delivery);
    weeklyHours.field.onChange(fields.weeklyHours);
    if (getKindPreset(newKind) !== getKindPreset(kind)) setWindowLength(getKindPreset(newKind));
  }

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Create and share')}>
      <ChipGroup
        label={i18n.t('What kind of key?')}
        options={KEY_KIND_OPTIONS.map((option) => ({ ...option, label: i18n.t(option.label) }))}
        value={kind}
        onChange={changeKind}
        hint={describeKeyKind(kind)}
      />
      <HolderAndDoorFields control={control} doors={doors} />
      {kind === 'single_use' && doorIds.length > 1 && (
        <Banner
          tone="warning"
          message={i18n.t(
            'A single-use key opens only one of these doors. A Delivery key lets someone through all of them.',
          )}
          action={{
            label: i18n.t('Make it a Delivery key'),
            onPress: () => changeKind('delivery'),
          }}
        />
      )}
      {weeklyHours.field.value ? (
        <WeeklyHoursFields
          value={weeklyHours.field.value}
          onChange={weeklyHours.field.onChange}
          error={weeklyHours.fieldState.error?.message}
        />
      ) : (
        <ChipGroup
          label={i18n.t('When')}
          options={KEY_PRESETS.map((option) => ({ ...option, label: i18n.t(option.label) }))}
          value={typeof preset === 'string' ? preset : null}
          onChange={windowControls.applyPreset}
        />
      )}
      <KeyWindowFields
        controls={windowControls}
        hint={i18n.t('Up to {dayCount} days, in local time at {communityName}.', {
          dayCount: MAX_KEY_WINDOW_DAYS,
          communityName: community.name,
        })}
      />
    </FormScreen>
  );
}
