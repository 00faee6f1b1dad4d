import { useMemberships } from '@foyer/api-client/memberships';
import type { Membership } from '@foyer/contracts/memberships';
import { hasPermission } from '@foyer/contracts/permissions';
import { confirmAction } from '@foyer/mobile-ui';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useSessionToken } from '../auth/session-store';
import { resetRingPhoneChoice, setRingPhoneChoice, useRingPhoneChoice } from './ring-phone-store';

export const RING_PHONE_TEXTS = {
  offer: {
    title: 'Ring this phone for visitors?',
    message: 'Calls from the entrance then ring even when Foyer is closed or your phone is locked.',
  },
  notifications_off: {
    title: 'Calls can’t ring on this phone',
    message: 'Allow Foyer’s notifications, with sound for Visitor calls.',
  },
  battery_optimized: {
    title: 'Let Foyer run in the background',
    message:
      'In Foyer’s phone settings, set battery usage to Unrestricted. Otherwise calls stop ringing after your phone restarts.',
  },
};

export function canRingPhone(membership: Membership): boolean {
  return Platform.OS === 'android' && hasPermission(membership, 'calls.answer');
}

/** The returned function turns "Ring this phone" on, and asks for what that needs. */
export function useEnableRingPhone(): () => Promise<void> {
  const { foregroundService, notifications } = useAdapters();

  return async () => {
    await notifications.requestPermission();
    setRingPhoneChoice('on');
    if (!(await foregroundService.isBatteryOptimized())) return;
    // Google Play restricts the system's own prompt for this exemption.
    const isConfirmed = await confirmAction({
      ...RING_PHONE_TEXTS.battery_optimized,
      confirmLabel: 'Open phone settings',
      cancelLabel: 'Not now',
      isDestructive: false,
    });
    if (isConfirmed) await Linking.openSettings();
  };
}

/** The returned function asks a member who has just joined. Home repeats a declined offer. */
export function useOfferRingPhone(): (membership: Membership) => Promise<void> {
  const choice = useRingPhoneChoice();
  const enableRingPhone = useEnableRingPhone();

  return async (membership) => {
    if (choice !== 'undecided' || !canRingPhone(membership)) return;
    const isConfirmed = await confirmAction({
      ...RING_PHONE_TEXTS.offer,
      confirmLabel: 'Ring this phone',
      cancelLabel: 'Not now',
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
