import { SwitchRow } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useMembershipSetting } from './use-membership-setting';

export function DoNotDisturbRow(): ReactElement {
  const { value, setValue } = useMembershipSetting('dnd');
  return (
    <SwitchRow
      title="Do Not Disturb"
      subtitle={value ? 'Kiosk calls won’t ring' : 'Kiosk calls will ring'}
      icon="moon-outline"
      tone="info"
      value={value}
      onValueChange={setValue}
    />
  );
}
