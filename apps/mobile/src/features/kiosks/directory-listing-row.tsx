import { SwitchRow } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useMembershipSetting } from '../memberships/use-membership-setting';

export function DirectoryListingRow(): ReactElement {
  const { i18n } = useLingui();
  const { value, setValue } = useMembershipSetting('listedInDirectory');

  return (
    <SwitchRow
      title={i18n.t('Show my name')}
      subtitle={
        value
          ? i18n.t('Visitors can find you by name at the kiosk')
          : i18n.t('The kiosk shows only your unit number')
      }
      icon="tablet-portrait-outline"
      value={value}
      onValueChange={setValue}
    />
  );
}
