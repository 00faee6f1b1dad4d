import { PressBlocker, usePressGuard } from '@foyer/mobile-ui';
import { useSegments } from 'expo-router';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { useSelectionStore } from '../features/memberships/selection-store';

const IsGuardedContext = createContext(false);

/** A launch and a change of tab start no guard, because neither replaces the control under a finger. */
export function ScreenChangeGuardProvider({ children }: PropsWithChildren): ReactElement {
  const segments: string[] = useSegments();
  const isMemberRoute = segments.includes('(resident)') || segments.includes('(manager)');
  const stackRoute =
    isMemberRoute && !segments.includes('(tabs)') ? segments.slice(1).join('/') : '';
  // Showing or dismissing AccessEndedBanner moves the door tiles.
  const hasAccessEnded = useSelectionStore((state) => state.endedCommunityName !== null);
  const isGuarded = usePressGuard(`${stackRoute}:${hasAccessEnded}`);
  return <IsGuardedContext value={isGuarded}>{children}</IsGuardedContext>;
}

/** Blocks its parent for a moment after a screen opens or closes. For controls that act without asking. */
export function ScreenChangeGuard(): ReactElement | null {
  return use(IsGuardedContext) ? <PressBlocker /> : null;
}
