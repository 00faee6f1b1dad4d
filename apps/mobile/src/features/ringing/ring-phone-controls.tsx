import { Banner, RowGroup, SwitchRow } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { type Adapters, useAdapters } from '../../adapters/adapters';
import { useCurrentMembership } from '../memberships/current-membership';
import { setRingPhoneChoice, useRingPhoneChoice } from './ring-phone-store';
import { canRingPhone, getRingPhoneText, useEnableRingPhone } from './use-ring-phone';

async function findRingBlocker({
  callNotifier,
  foregroundService,
}: Adapters): Promise<'notifications_off' | 'battery_optimized' | null> {
  if (!(await callNotifier.canRing())) return 'notifications_off';
  return (await foregroundService.isBatteryOptimized()) ? 'battery_optimized' : null;
}

function RingBlockerBanner(): ReactElement | null {
  const { i18n } = useLingui();
  const adapters = useAdapters();
  // A stale query is read again when the user returns from the system's settings.
  const { data: blocker } = useQuery({
    queryKey: ['ring-blocker'],
    queryFn: () => findRingBlocker(adapters),
    staleTime: 0,
  });
  if (!blocker) return null;
  return (
    <Banner
      {...getRingPhoneText(i18n, blocker)}
      tone="warning"
      action={{ label: i18n.t('Open phone settings'), onPress: () => Linking.openSettings() }}
    />
  );
}

/** On Home: the offer until it is decided, and then whatever keeps the phone from ringing. */
export function RingPhoneBanner(): ReactElement | null {
  const { i18n } = useLingui();
  const choice = useRingPhoneChoice();
  const enableRingPhone = useEnableRingPhone();
  if (!canRingPhone(useCurrentMembership()) || choice === 'off') return null;
  if (choice === 'on') return <RingBlockerBanner />;
  return (
    <Banner
      {...getRingPhoneText(i18n, 'offer')}
      icon="call-outline"
      action={{ label: i18n.t('Ring this phone'), onPress: enableRingPhone }}
      dismissLabel={i18n.t('No thanks')}
      onDismiss={() => setRingPhoneChoice('off')}
    />
  );
}

export function RingPhoneSetting(): ReactElement | null {
  const { i18n } = useLingui();
  const isOn = useRingPhoneChoice() === 'on';
  const enableRingPhone = useEnableRingPhone();
  if (!canRingPhone(useCurrentMembership())) return null;
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={i18n.t('Ring this phone')}
          subtitle={i18n.t('Even when Foyer is closed or the phone is locked')}
          icon="volume-high-outline"
          value={isOn}
          onValueChange={(value) => (value ? enableRingPhone() : setRingPhoneChoice('off'))}
        />
      </RowGroup>
      {isOn && <RingBlockerBanner />}
    </>
  );
}
