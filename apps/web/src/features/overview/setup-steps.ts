import type { Overview } from '@foyer/contracts/overview';
import type { Devices } from '../devices/use-devices';

interface SetupStep {
  title: string;
  detail: string;
  actionLabel: string;
  href: string;
  isDone: boolean;
  isOptional?: boolean;
}

export function getSetupSteps(overview: Overview, { doors, kiosks }: Devices): SetupStep[] {
  return [
    {
      title: 'Add your units',
      detail: 'Import the CSV or Excel roster from your property system.',
      actionLabel: 'Import units',
      href: '/manage/import',
      isDone: overview.unitCount > 0,
    },
    {
      title: 'Add your doors',
      detail: 'Name each entrance and choose who may open it.',
      actionLabel: 'Add doors',
      href: '/manage/doors',
      isDone: doors.length > 0,
    },
    {
      title: 'Pair a door controller',
      detail: 'Connect the lock with a code, then run a test unlock.',
      actionLabel: 'Pair a door',
      href: '/manage/doors',
      isDone: doors.some((door) => door.controller),
    },
    {
      title: 'Invite residents',
      detail: 'Send invitations by email, or print a letter for each unit.',
      actionLabel: 'Invite',
      href: '/manage/units',
      isDone: overview.hasResidentInvite || overview.joinedUnitCount > 0,
    },
    {
      title: 'Set up a kiosk',
      detail: 'Let visitors call residents from a tablet at the entrance.',
      actionLabel: 'Add a kiosk',
      href: '/manage/doors',
      isDone: kiosks.some((kiosk) => kiosk.isPaired),
      isOptional: true,
    },
    {
      title: 'Give guests directions',
      detail: 'Mark the entrances and the route to each building.',
      actionLabel: 'Open the map',
      href: '/manage/directions',
      isDone: overview.hasEntrance,
      isOptional: true,
    },
  ];
}
