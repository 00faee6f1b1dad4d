import { Row, RowGroup, SectionHeader, SwitchRow } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useMembershipSetting } from '../memberships/use-membership-setting';
import { BlockerBanner } from './auto-unlock-banner';
import { useAutoUnlockBlocker } from './auto-unlock-service';
import { isTransientBlocker } from './ble-requirements';
import { getBleRuntime } from './ble-runtime';

export function AutoUnlockSection(): ReactElement {
  const { i18n } = useLingui();
  const adapters = useAdapters();
  const setting = useMembershipSetting('bleAutoUnlock');
  const blocker = useAutoUnlockBlocker();
  // The setting is shared by the member's phones, so one phone's permissions do not change it.
  const isOverridden = setting.value && blocker !== null && !isTransientBlocker(blocker);

  async function handleValueChange(isOn: boolean): Promise<void> {
    if (isOn && !(await getBleRuntime(adapters)?.autoUnlock.requestAccess())) return;
    setting.setValue(isOn);
  }

  return (
    <>
      <SectionHeader title={i18n.t('Doors')} />
      <RowGroup>
        <SwitchRow
          title={i18n.t('Auto-unlock')}
          subtitle={i18n.t('Doors open over Bluetooth as you walk up')}
          icon="bluetooth-outline"
          tone="info"
          value={setting.value && !isOverridden}
          onValueChange={handleValueChange}
        />
        {isOverridden && (
          <Row
            title={i18n.t('Stop using auto-unlock')}
            subtitle={i18n.t('On all your phones')}
            icon="close-outline"
            tone="neutral"
            trailing={null}
            onPress={() => setting.setValue(false)}
          />
        )}
      </RowGroup>
      {blocker && <BlockerBanner blocker={blocker} />}
    </>
  );
}
