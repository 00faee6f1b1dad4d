import type { Permission } from '@foyer/contracts/permissions';
import {
  Building2,
  Camera,
  DoorOpen,
  EyeOff,
  FileUp,
  Gift,
  History,
  IdCard,
  KeyRound,
  LayoutDashboard,
  type LucideIcon,
  Megaphone,
  PhoneOff,
  Plug,
  Route,
  ScrollText,
  Settings,
  ShieldCheck,
  UserSearch,
  UsersRound,
  Wrench,
} from 'lucide-react';

export interface NavigationGroup {
  title: string;
  links: { href: string; label: string; icon: LucideIcon; permission: Permission }[];
}

export const NAVIGATION_GROUPS: NavigationGroup[] = [
  {
    title: 'Community',
    links: [
      { href: '/manage', label: 'Overview', icon: LayoutDashboard, permission: 'overview.read' },
      {
        href: '/manage/doors',
        label: 'Doors and kiosks',
        icon: DoorOpen,
        permission: 'doors.manage',
      },
      {
        href: '/manage/directions',
        label: 'Directions',
        icon: Route,
        permission: 'directions.manage',
      },
      {
        href: '/manage/settings',
        label: 'Settings',
        icon: Settings,
        permission: 'community.manage',
      },
    ],
  },
  {
    title: 'People',
    links: [
      {
        href: '/manage/units',
        label: 'Units and residents',
        icon: Building2,
        permission: 'residents.read',
      },
      {
        href: '/manage/people',
        label: 'Find a person',
        icon: UserSearch,
        permission: 'residents.read',
      },
      {
        href: '/manage/unreachable-units',
        label: 'Unreachable units',
        icon: PhoneOff,
        permission: 'residents.read',
      },
      {
        href: '/manage/access-groups',
        label: 'Access groups',
        icon: UsersRound,
        permission: 'access_groups.manage',
      },
      {
        href: '/manage/import',
        label: 'Import roster',
        icon: FileUp,
        permission: 'rosters.import',
      },
      { href: '/manage/passes', label: 'Passes', icon: IdCard, permission: 'passes.issue' },
      { href: '/manage/staff', label: 'Staff', icon: ShieldCheck, permission: 'staff.manage' },
    ],
  },
  {
    title: 'Resident services',
    links: [
      { href: '/manage/tickets', label: 'Tickets', icon: Wrench, permission: 'tickets.open_board' },
      { href: '/manage/perks', label: 'Perks', icon: Gift, permission: 'rewards.hand_over' },
      { href: '/manage/posts', label: 'Posts', icon: Megaphone, permission: 'notices.post' },
    ],
  },
  {
    title: 'Security',
    links: [
      {
        href: '/manage/access-log',
        label: 'Access log',
        icon: ScrollText,
        permission: 'access_log.read',
      },
      {
        href: '/manage/audit-log',
        label: 'Audit log',
        icon: History,
        permission: 'audit_log.read',
      },
      {
        href: '/manage/entry-photos',
        label: 'Entry photos',
        icon: Camera,
        permission: 'entry_photos.recall',
      },
      { href: '/manage/keys', label: 'Active keys', icon: KeyRound, permission: 'keys.manage' },
      { href: '/manage/privacy', label: 'Privacy', icon: EyeOff, permission: 'privacy.manage' },
      { href: '/manage/api-keys', label: 'API keys', icon: Plug, permission: 'api_keys.manage' },
    ],
  },
];
