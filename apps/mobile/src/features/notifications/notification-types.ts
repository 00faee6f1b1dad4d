import type { Notification, NotificationType } from '@foyer/contracts/notifications';
import { getPinAlertFilter } from '@foyer/contracts/pin-alerts';
import type { IconName, Tone } from '@foyer/mobile-ui';
import type { Href } from 'expo-router';

interface TypeAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Set for a type that no resident receives. */
  isStaffOnly?: boolean;
}

export const NOTIFICATION_APPEARANCES: Record<NotificationType, TypeAppearance> = {
  ticket_update: {
    label: 'Request updates',
    icon: 'construct-outline',
    tone: 'info',
  },
  missed_call: { label: 'Missed calls', icon: 'call-outline', tone: 'accent' },
  guest_arrival: { label: 'Guest arrivals', icon: 'key-outline', tone: 'success' },
  key_overuse: { label: 'Keys used unusually often', icon: 'key-outline', tone: 'warning' },
  key_ending: { label: 'Keys that end or are revoked', icon: 'key-outline', tone: 'warning' },
  pass_ending: {
    label: 'Passes about to end',
    icon: 'id-card-outline',
    tone: 'warning',
    isStaffOnly: true,
  },
  parcel: { label: 'Parcels', icon: 'cube-outline', tone: 'success' },
  personal_pin: { label: 'Changes to your PIN', icon: 'keypad-outline', tone: 'warning' },
  maintenance_notice: { label: 'Building maintenance', icon: 'hammer-outline', tone: 'warning' },
  event_notice: { label: 'Events', icon: 'calendar-outline', tone: 'accent' },
  general_notice: { label: 'General notices', icon: 'megaphone-outline', tone: 'info' },
  video: { label: 'New videos', icon: 'play-outline', tone: 'accent' },
  reward: {
    label: 'Points and rewards',
    icon: 'gift-outline',
    tone: 'success',
  },
  roster_changes: {
    label: 'Roster changes to review',
    icon: 'document-text-outline',
    tone: 'warning',
    isStaffOnly: true,
  },
  household_request: {
    label: 'Household requests',
    icon: 'people-outline',
    tone: 'info',
  },
  move: { label: 'Move-ins and move-outs', icon: 'home-outline', tone: 'info' },
  device_offline: {
    label: 'Offline doors and kiosks',
    icon: 'cloud-offline-outline',
    tone: 'warning',
    isStaffOnly: true,
  },
  door_left_open: {
    label: 'Doors left open',
    icon: 'alert-circle-outline',
    tone: 'warning',
    isStaffOnly: true,
  },
  pin_failures: {
    label: 'Wrong PINs at a kiosk',
    icon: 'keypad-outline',
    tone: 'warning',
    isStaffOnly: true,
  },
};

export function getSubjectRoute({ role: view, subject, createdAt }: Notification): Href {
  switch (subject.kind) {
    case 'ticket':
      return `/tickets/${subject.id}`;
    case 'notice':
      return `/notices/${subject.id}`;
    case 'video':
      return `/videos/${subject.id}`;
    case 'roster_import':
    case 'visit':
      return '/notifications';
    case 'reward':
      return '/perks?segment=hand-over';
    case 'points':
      return '/perks?segment=history';
    case 'door':
    case 'membership':
      return '/';
    case 'key':
      return `/keys/${subject.id}`;
    case 'pass':
      return `/passes/${subject.id}`;
    case 'personal_pin':
      return '/personal-pin';
    case 'kiosk':
      return {
        pathname: '/recalled-photos',
        params: getPinAlertFilter({ kioskId: subject.id, alertedAt: createdAt }),
      };
    case 'household_request':
      return view === 'manager' ? `/household-requests/${subject.id}` : '/household';
  }
}
