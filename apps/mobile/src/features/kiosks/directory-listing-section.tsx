import { RowGroup, SectionHeader, SwitchRow } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { useMembershipSetting } from '../memberships/use-membership-setting';

export function DirectoryListingSection(): ReactElement | null {
  const { unit } = useCurrentMembership();
  const { value, setValue } = useMembershipSetting('listedInDirectory');
  if (!unit) return null;

  return (
    <>
      <SectionHeader title="Entry kiosk" />
      <RowGroup>
        <SwitchRow
          title="Show my name"
          subtitle={value ? 'Visitors can find you by name' : 'Visitors see only your unit number'}
          icon="tablet-portrait-outline"
          value={value}
          onValueChange={setValue}
        />
      </RowGroup>
    </>
  );
}
