import { PRESS_GUARD_DURATION_MS } from '@foyer/design-tokens';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

interface PressGuardProps {
  /** Identifies the screen, or the meaning of its buttons. */
  contentKey: unknown;
  children: ReactNode;
}

/** Ignores pointers for a moment after `contentKey` changes. It adds no box to the layout. */
export function PressGuard({ contentKey, children }: PressGuardProps): ReactElement {
  const [guard, setGuard] = useState({ contentKey, isActive: false });
  // An effect would leave the first frame of the new content unguarded.
  if (guard.contentKey !== contentKey) setGuard({ contentKey, isActive: true });

  useEffect(() => {
    if (!guard.isActive) return;
    const timer = setTimeout(
      () => setGuard({ ...guard, isActive: false }),
      PRESS_GUARD_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [guard]);

  return (
    <div
      data-guarded={guard.isActive || undefined}
      className="contents data-guarded:pointer-events-none"
    >
      {children}
    </div>
  );
}
