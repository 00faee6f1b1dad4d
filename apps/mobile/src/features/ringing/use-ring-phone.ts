import { useMemberships } from '@foyer/api-client/memberships';
import type { Membership } from '@foyer/contracts/memberships';
import { hasPermission } from '@foyer/contracts/permissions';
import { confirmAction } from '@foyer/mobile-ui';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useSessionToken } from '../auth/session-store';
import { resetRingPhoneChoice, setRingPhoneChoice, useRingPhoneChoice } from './ring-phone-store';

const RING_PHONE_TEXTS = {
  offer: {
    title: /* i18n */ 'Ring this phone for visitors?',
    message:
      /* i18n */ 'Calls from the entrance then ring even when Foyer is closed or your phone is locked.',
  },
  notifications_off: {
    title: /* i18n */ 'Calls can’t ring on this phone',
    message: /* i18n */ 'Allow Foyer’s notifications, with sound for Visitor calls.',
  },
  battery_optimized: {
    title: /* i18n */ 'Let Foyer run in the background',
    message:
      /* i18n */ 'In Foyer’s phone settings, set battery usage to Unrestricted. Otherwise calls stop ringing after your phone restarts.',
  },
};

export function getRingPhoneText(
  i18n: I18n,
  name: keyof typeof RING_PHONE_TEXTS,
): { title: string; message: string } {
  const { title, message } = RING_PHONE_TEXTS[name];
  return { title: i18n.t(title), message: i18n.t(message) };
}

export function canRingPhone(membership: Membership): boolean {
  return Platform.OS === 'android' && hasPermission(membership, 'calls.answer');
}

/** The returned function turns "Ring this phone" on, and asks for what that needs. */
export function useEnableRingPhone(): () => Promise<void> {
  const { i18n } = useLingui();
  const { foregroundService, notifications } = useAdapters();

  return async () => {
    await notifications.requestPermission();
    setRingPhoneChoice('on');
    if (!(await foregroundService.isBatteryOptimized())) return;
    // Google Play restricts the system's own prompt for this exemption.
    const isConfirmed = await confirmAction({
      ...getRingPhoneText(i18n, 'battery_optimized'),
      confirmLabel: i18n.t('Open phone settings'),
      cancelLabel: i18n.t('Not now'),
      isDestructive: false,
    });
    if (isConfirmed) await Linking.openSettings();
  };
}

/** The returned function asks a member who has just joined. Home repeats a declined offer. */
export function useOfferRingPhone(): (membership: Membership) => Promise<void> {
  const { i18n } = useLingui();
  const choice = useRingPhoneChoice();
  const enableRingPhone = useEnableRingPhone();

  return async (membership) => {
    if (choice !== 'undecided' || !canRingPhone(membership)) return;
    const isConfirmed = await confirmAction({
      ...getRingPhoneText(i18n, 'offer'),
      confirmLabel: i18n.t('Ring this phone'),
      cancelLabel: i18n.t('Not now'),
      isDestructive: false,
    });
    if (isConfirmed) await enableRingPhone();
  };
}

/** Turns it off for a user whom nobody can call any more, since Settings then has no switch. */
export function useRingPhoneExpiry(): void {
  const { data: memberships } = useMemberships({ enabled: useSessionToken() !== null });
  const isObsolete = useRingPhoneChoice() === 'on' && memberships?.some(canRingPhone) === false;

  useEffect(() => {
    if (isObsolete) resetRingPhoneChoice();
  }, [isObsolete]);
}
