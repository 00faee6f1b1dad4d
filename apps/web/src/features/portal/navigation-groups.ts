import {
  Building2,
  Camera,
  DoorOpen,
  FileUp,
  KeyRound,
  LayoutDashboard,
  type LucideIcon,
  Plug,
  Route,
  ScrollText,
  Settings,
  ShieldCheck,
  UsersRound,
} from 'lucide-react';

interface NavigationGroup {
  title: string;
  links: { href: string; label: string; icon: LucideIcon }[];
}

export const NAVIGATION_GROUPS: NavigationGroup[] = [
  {
    title: 'Community',
    links: [
      { href: '/manage', label: 'Overview', icon: LayoutDashboard },
      { href: '/manage/doors', label: 'Doors and kiosks', icon: DoorOpen },
      { href: '/manage/directions', label: 'Directions', icon: Route },
      { href: '/manage/settings', label: 'Settings', icon: Settings },
    ],
  },
  {
    title: 'People',
    links: [
      { href: '/manage/units', label: 'Units and residents', icon: Building2 },
      { href: '/manage/access-groups', label: 'Access groups', icon: UsersRound },
      { href: '/manage/import', label: 'Import roster', icon: FileUp },
      { href: '/manage/managers', label: 'Managers', icon: ShieldCheck },
    ],
  },
  {
    title: 'Security',
    links: [
      { href: '/manage/access-log', label: 'Access log', icon: ScrollText },
      { href: '/manage/entry-photos', label: 'Entry photos', icon: Camera },
      { href: '/manage/keys', label: 'Active keys', icon: KeyRound },
      { href: '/manage/api-keys', label: 'API keys', icon: Plug },
    ],
  },
];
