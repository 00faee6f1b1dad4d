import { SwitchRow } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useMembershipSetting } from '../memberships/use-membership-setting';

export function DirectoryListingRow(): ReactElement {
  const { value, setValue } = useMembershipSetting('listedInDirectory');

  return (
    <SwitchRow
      title="Show my name"
      subtitle={
        value
          ? 'Visitors can find you by name at the kiosk'
          : 'The kiosk shows only your unit number'
      }
      icon="tablet-portrait-outline"
      value={value}
      onValueChange={setValue}
    />
  );
}
