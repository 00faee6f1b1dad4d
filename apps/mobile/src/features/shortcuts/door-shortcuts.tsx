import { useDoors } from '@foyer/api-client/doors';
import type { Door } from '@foyer/contracts/doors';
import { i18n } from '@foyer/contracts/i18n';
import { showToast } from '@foyer/mobile-ui';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { getDoorActivity } from '../doors/door-activity-store';
import { useDoorTap } from '../doors/use-door-tap';
import { useCurrentMembership } from '../memberships/current-membership';
import { useDoorUsageStore } from './door-usage-store';
import { useShortcutToken } from './use-shortcut-token';

/** Neither system's launcher shows more. */
const MAX_SHORTCUT_COUNT = 4;

/** Taps `door` once. A toast gives the result, since its tile may not be on screen. */
function ShortcutUnlock({ door, onFinish }: { door: Door; onFinish: () => void }): null {
  const tapDoor = useDoorTap(door);

  const unlockDoor = useEffectEvent(async (): Promise<void> => {
    await tapDoor();
    const activity = getDoorActivity(door.id);
    if (activity?.status === 'open')
      showToast('success', i18n.t('{doorName} is open', { doorName: door.name }));
    if (activity?.status === 'failed') showToast('error', activity.reason);
    onFinish();
  });

  useEffect(() => void unlockDoor(), []);
  return null;
}

/** Puts the selected community's most tapped doors in the launcher, and opens the one pressed. */
export function DoorShortcuts(): ReactElement | null {
  const { launcherShortcuts, crashReporter } = useAdapters();
  const { data: doors } = useDoors(useCurrentMembership().communityId);
  const tapCounts = useDoorUsageStore((state) => state.tapCountsByDoorId);
  const [pressedDoor, setPressedDoor] = useState<Door>();
  const token = useShortcutToken((doorId) =>
    setPressedDoor(doors?.find((door) => door.id === doorId)),
  );

  useEffect(() => {
    function updateShortcuts(): void {
      if (!doors || !token) return;
      const shortcuts = [...doors]
        .sort((first, second) => (tapCounts[second.id] ?? 0) - (tapCounts[first.id] ?? 0))
        .slice(0, MAX_SHORTCUT_COUNT)
        .map(({ id, name }) => ({
          id,
          title: i18n.t('Open {doorName}', { doorName: name }),
          token,
        }));
      launcherShortcuts.setShortcuts(shortcuts).catch(crashReporter.reportError);
    }

    updateShortcuts();
    return i18n.on('change', updateShortcuts);
  }, [doors, tapCounts, token, launcherShortcuts, crashReporter]);

  if (!pressedDoor) return null;
  return (
    <ShortcutUnlock
      key={pressedDoor.id}
      door={pressedDoor}
      onFinish={() => setPressedDoor(undefined)}
    />
  );
}
