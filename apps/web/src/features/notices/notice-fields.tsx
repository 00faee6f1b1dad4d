import { useBuildings } from '@foyer/api-client/buildings';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import { getAudienceHint } from '@foyer/contracts/notice-text';
import type { CreateNoticeInput } from '@foyer/contracts/notices';
import { CheckboxGroup } from '@foyer/web-ui/checkbox-group';
import { type ReactElement, type SyntheticEvent, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { LocalTimeField } from '../../components/local-time-field';
import { QueryView } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';

interface FieldProps {
  control: Control<CreateNoticeInput>;
}

interface InstantFieldProps extends FieldProps {
  name: 'startsAt' | 'endsAt';
  label: string;
}

export function InstantField({ control, name, label }: InstantFieldProps): ReactElement {
  const { timezone } = useCommunity();
  const { field, fieldState } = useController({ control, name });
  const [initialText] = useState(field.value ? formatLocalTime(field.value, timezone) : '');

  function updateValue({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const isEmpty = input.value === '' && !input.validity.badInput;
    // The schema refuses '', so a half-typed time is not taken for no time.
    const instant = createLocalTimeSchema(timezone).safeParse(input.value).data ?? '';
    field.onChange(isEmpty ? null : instant);
  }

  return (
    <LocalTimeField
      ref={field.ref}
      label={label}
      hint={name === 'startsAt' ? formatTimeZoneNote(timezone) : undefined}
      defaultValue={initialText}
      error={fieldState.error?.message}
      onChange={updateValue}
      // Typing part of a time fires no change event.
      onKeyUp={updateValue}
    />
  );
}

export function BuildingsField({ control }: FieldProps): ReactElement {
  const query = useBuildings(useCommunity().id);
  const { field, fieldState } = useController({ control, name: 'buildings' });
  const selectedNames = field.value ?? [];

  return (
    <QueryView query={query}>
      {(buildings) =>
        buildings.length > 1 && (
          <CheckboxGroup
            label="Buildings"
            isInline
            hint={getAudienceHint(selectedNames)}
            error={fieldState.error?.message}
            options={buildings.map(({ name }) => ({ value: name, label: name }))}
            value={selectedNames}
            onChange={field.onChange}
          />
        )
      }
    </QueryView>
  );
}
