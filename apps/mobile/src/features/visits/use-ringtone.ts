import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters';

export function useRingtone(isRinging: boolean): void {
  const { callMedia } = useAdapters();
  useEffect(() => {
    if (!isRinging) return;
    callMedia.startRinging();
    return () => callMedia.stopRinging();
  }, [callMedia, isRinging]);
}
