import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useIsCallActive } from './call-store';

/** Selects the Home tab when a call ends. A form, video or other screen above the tabs stays open. */
export function useHomeAfterCall(): void {
  const isCallActive = useIsCallActive();
  const segments: string[] = useSegments();
  const isTabFocused = segments.includes('(tabs)');
  const wasCallActiveRef = useRef(false);

  useEffect(() => {
    if (wasCallActiveRef.current && !isCallActive && isTabFocused) router.navigate('/');
    wasCallActiveRef.current = isCallActive;
  }, [isCallActive, isTabFocused]);
}
