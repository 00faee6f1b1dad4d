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
/** How long a press waits for the doors to load. Later, the resident may no longer be at the door. */
const MAX_PRESS_AGE_MS = 10_000;

interface ShortcutUnlockProps {
  door: Door;
  pressedAtMs: number;
  /** Must unmount the component, so that no remount repeats the tap. */
  onStart: () => void;
}

/** Taps `door` once. A toast gives the result, since its tile may not be on screen. */
function ShortcutUnlock({ door, pressedAtMs, onStart }: ShortcutUnlockProps): null {
  const tapDoor = useDoorTap(door);

  const unlockDoor = useEffectEvent(async (): Promise<void> => {
    onStart();
    if (Date.now() - pressedAtMs > MAX_PRESS_AGE_MS) {
      showToast(
        'error',
        i18n.t('That took too long. Tap {doorName} to open it.', { doorName: door.name }),
      );
      return;
    }
    await tapDoor();
    const activity = getDoorActivity(door.id);
    if (activity?.status === 'open')
      showToast('success', i18n.t('{doorName} is open', { doorName: door.name }));
    if (activity?.status === 'failed') showToast('error', activity.reason);
  });

  useEffect(() => void unlockDoor(), []);
  return null;
}

/** Puts the selected community's most tapped doors in the launcher, and opens the one pressed. */
export function DoorShortcuts(): ReactElement | null {
  const { launcherShortcuts, crashReporter } = useAdapters();
  const { data: doors } = useDoors(useCurrentMembership().communityId);
  const tapCounts = useDoorUsageStore((state) => state.tapCountsByDoorId);
  const [press, setPress] = useState<{ doorId: string; pressedAtMs: number }>();
  const token = useShortcutToken((doorId) => setPress({ doorId, pressedAtMs: Date.now() }));
  const pressedDoor = doors?.find((door) => door.id === press?.doorId);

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

  if (!press || !pressedDoor) return null;
  return (
    <ShortcutUnlock
      key={press.pressedAtMs}
      door={pressedDoor}
      pressedAtMs={press.pressedAtMs}
      onStart={() => setPress(undefined)}
    />
  );
}
