import { PressBlocker, usePressGuard } from '@foyer/mobile-ui';
import { useSegments } from 'expo-router';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { useSelectionStore } from '../features/memberships/selection-store';

/** Longer than a double tap, and about as long as a screen's transition, so nobody waits for it. */
const SCREEN_GUARD_DURATION_MS = 400;

const IsScreenGuardedContext = createContext(false);
const AreControlsGuardedContext = createContext(false);

/** Equal for a launch and for every tab, because neither replaces the control under a finger. */
function getScreenKey(segments: string[]): string {
  const screenName = segments.slice(1).join('/');
  return screenName === 'loading' || segments.includes('(tabs)') ? '' : screenName;
}

export function ScreenChangeGuardProvider({ children }: PropsWithChildren): ReactElement {
  // Showing or dismissing AccessEndedBanner moves the door tiles.
  const hasAccessEnded = useSelectionStore((state) => state.endedCommunityName !== null);
  const contentKey = `${getScreenKey(useSegments())}:${hasAccessEnded}`;
  const isScreenGuarded = usePressGuard(contentKey, SCREEN_GUARD_DURATION_MS);
  const areControlsGuarded = usePressGuard(contentKey);
  return (
    <IsScreenGuardedContext value={isScreenGuarded}>
      <AreControlsGuardedContext value={areControlsGuarded}>{children}</AreControlsGuardedContext>
    </IsScreenGuardedContext>
  );
}

function GuardedScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      {use(IsScreenGuardedContext) && <PressBlocker />}
    </>
  );
}

/** A stack's `screenLayout`. It keeps the second half of a double tap from the next screen. */
export function renderGuardedScreen({ children }: PropsWithChildren): ReactElement {
  return <GuardedScreen>{children}</GuardedScreen>;
}

/** Blocks its parent for longer than the rest of the screen. For controls that act without asking. */
export function ScreenChangeGuard(): ReactElement | null {
  return use(AreControlsGuardedContext) ? <PressBlocker /> : null;
}
