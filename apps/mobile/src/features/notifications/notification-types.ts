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
    label: /* i18n */ 'Request updates',
    icon: 'construct-outline',
    tone: 'info',
  },
  missed_call: { label: /* i18n */ 'Missed calls', icon: 'call-outline', tone: 'accent' },
  guest_arrival: { label: /* i18n */ 'Guest arrivals', icon: 'key-outline', tone: 'success' },
  key_overuse: {
    label: /* i18n */ 'Keys used unusually often',
    icon: 'key-outline',
    tone: 'warning',
  },
  key_ending: {
    label: /* i18n */ 'Keys that end or are revoked',
    icon: 'key-outline',
    tone: 'warning',
  },
  pass_ending: {
    label: /* i18n */ 'Passes about to end',
    icon: 'id-card-outline',
    tone: 'warning',
    isStaffOnly: true,
  },
  parcel: { label: /* i18n */ 'Parcels', icon: 'cube-outline', tone: 'success' },
  personal_pin: {
    label: /* i18n */ 'Changes to your PIN',
    icon: 'keypad-outline',
    tone: 'warning',
  },
  maintenance_notice: {
    label: /* i18n */ 'Building maintenance',
    icon: 'hammer-outline',
    tone: 'warning',
  },
  event_notice: { label: /* i18n */ 'Events', icon: 'calendar-outline', tone: 'accent' },
  general_notice: { label: /* i18n */ 'General notices', icon: 'megaphone-outline', tone: 'info' },
  video: { label: /* i18n */ 'New videos', icon: 'play-outline', tone: 'accent' },
  reward: {
    label: /* i18n */ 'Points and rewards',
    icon: 'gift-outline',
    tone: 'success',
  },
  roster_changes: {
    label: /* i18n */ 'Roster changes to review',
    icon: 'document-text-outline',
    tone: 'warning',
    isStaffOnly: true,
  },
  household_request: {
    label: /* i18n */ 'Household requests',
    icon: 'people-outline',
    tone: 'info',
  },
  move: { label: /* i18n */ 'Move-ins and move-outs', icon: 'home-outline', tone: 'info' },
  device_offline: {
    label: /* i18n */ 'Offline doors and kiosks',
    icon: 'cloud-offline-outline',
    tone: 'warning',
    isStaffOnly: true,
  },
  door_left_open: {
    label: /* i18n */ 'Doors left open',
    icon: 'alert-circle-outline',
    tone: 'warning',
    isStaffOnly: true,
  },
  pin_failures: {
    label: /* i18n */ 'Wrong PINs at a kiosk',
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
    default:
      // A newer server can send a kind that this build does not know.
      subject.kind satisfies never;
      return '/notifications';
  }
}
