import { useBuildings } from '@foyer/api-client/buildings';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import { getAudienceHint } from '@foyer/contracts/notice-text';
import type { CreateNoticeInput } from '@foyer/contracts/notices';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { type ReactElement, type SyntheticEvent, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { LocalTimeField } from '../../components/local-time-field';
import { QueryView } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';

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

  function toggleBuilding(name: string, isSelected: boolean): void {
    const otherNames = selectedNames.filter((selectedName) => selectedName !== name);
    field.onChange(isSelected ? [...otherNames, name] : otherNames);
  }

  return (
    <QueryView query={query}>
      {(buildings) =>
        buildings.length > 1 && (
          <fieldset className="min-w-0">
            <legend className="font-semibold text-sm">Buildings</legend>
            <div className="flex flex-wrap gap-x-6">
              {buildings.map(({ id, name }) => (
                <Checkbox
                  key={id}
                  label={name}
                  checked={selectedNames.includes(name)}
                  onChange={({ target }) => toggleBuilding(name, target.checked)}
                />
              ))}
            </div>
            {fieldState.error ? (
              <p role="alert" className="text-danger text-sm">
                {fieldState.error.message}
              </p>
            ) : (
              <p className="text-sm text-text-muted">{getAudienceHint(selectedNames)}</p>
            )}
          </fieldset>
        )
      }
    </QueryView>
  );
}
