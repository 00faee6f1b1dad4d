import { SwitchRow } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useMembershipSetting } from './use-membership-setting';

export function DoNotDisturbRow(): ReactElement {
  const { i18n } = useLingui();
  const { value, setValue } = useMembershipSetting('dnd');
  return (
    <SwitchRow
      title={i18n.t('Do Not Disturb')}
      subtitle={value ? i18n.t('Kiosk calls won’t ring') : i18n.t('Kiosk calls will ring')}
      icon="moon-outline"
      tone="info"
      value={value}
      onValueChange={setValue}
    />
  );
}
