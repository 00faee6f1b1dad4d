import { useUpdateNotificationSetting } from '@foyer/api-client/notifications';
import type { NotificationType } from '@foyer/contracts/notifications';
import { SwitchRow } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { NOTIFICATION_APPEARANCES } from './notification-types';

interface TypeSwitchRowProps {
  type: NotificationType;
  setting: 'isEnabled' | 'isEmailed';
  value: boolean;
}

export function TypeSwitchRow({ type, setting, value }: TypeSwitchRowProps): ReactElement {
  const { i18n } = useLingui();
  const update = useUpdateNotificationSetting();
  const { label, icon, tone } = NOTIFICATION_APPEARANCES[type];
  const pendingValue = update.isPending ? update.variables[setting] : undefined;
  return (
    <SwitchRow
      title={i18n.t(label)}
      icon={icon}
      tone={tone}
      value={pendingValue ?? value}
      onValueChange={(newValue) => update.mutate({ type, [setting]: newValue })}
    />
  );
}
