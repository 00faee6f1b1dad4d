import { useBuildings } from '@foyer/api-client/buildings';
import { getAudienceHint, URGENT_HINT } from '@foyer/contracts/notice-text';
import type { CreateNoticeInput } from '@foyer/contracts/notices';
import { Field, QueryState, RowGroup, SkeletonCards, SwitchRow } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useCurrentMembership } from '../memberships/current-membership';

/** Who gets a new post, and how. */
export function DeliveryFields({ control }: { control: Control<CreateNoticeInput> }): ReactElement {
  const query = useBuildings(useCurrentMembership().communityId);
  const { field: isUrgent } = useController({ control, name: 'isUrgent' });
  const { field, fieldState } = useController({ control, name: 'buildings' });
  const selectedNames = field.value ?? [];

  function toggleBuilding(name: string, isSelected: boolean): void {
    const otherNames = selectedNames.filter((selectedName) => selectedName !== name);
    field.onChange(isSelected ? [...otherNames, name] : otherNames);
  }

  return (
    <>
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {(buildings) =>
          buildings.length > 1 && (
            <Field
              label="Buildings"
              hint={getAudienceHint(selectedNames)}
              error={fieldState.error?.message}
            >
              <RowGroup>
                {buildings.map(({ id, name }) => (
                  <SwitchRow
                    key={id}
                    title={name}
                    value={selectedNames.includes(name)}
                    onValueChange={(isSelected) => toggleBuilding(name, isSelected)}
                  />
                ))}
              </RowGroup>
            </Field>
          )
        }
      </QueryState>
      <RowGroup>
        <SwitchRow
          title="Urgent"
          subtitle={URGENT_HINT}
          value={isUrgent.value ?? false}
          onValueChange={isUrgent.onChange}
        />
      </RowGroup>
    </>
  );
}
