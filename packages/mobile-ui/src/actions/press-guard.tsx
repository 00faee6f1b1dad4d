import { PRESS_GUARD_DURATION_MS } from '@foyer/design-tokens';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * true for `durationMs` after `contentKey` changes, when a press was probably meant for the earlier
 * content. Pass the result to `disabled`, or render a PressBlocker.
 */
export function usePressGuard(contentKey: unknown, durationMs = PRESS_GUARD_DURATION_MS): boolean {
  const [guard, setGuard] = useState({ contentKey, isActive: false });
  // An effect would leave the first frame of the new content unguarded.
  if (guard.contentKey !== contentKey) setGuard({ contentKey, isActive: true });

  useEffect(() => {
    if (!guard.isActive) return;
    const timer = setTimeout(() => setGuard({ ...guard, isActive: false }), durationMs);
    return () => clearTimeout(timer);
  }, [guard, durationMs]);

  return guard.isActive;
}

/** Covers its parent invisibly, and takes every touch. */
export function PressBlocker(): ReactElement {
  return (
    <View
      testID="press-blocker"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
