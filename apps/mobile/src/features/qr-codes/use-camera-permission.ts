import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/adapters';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks on mount, and notices a permission that was granted in the system's settings. */
export function useCameraPermission(): CameraPermission {
  const { qrScanner } = useAdapters();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    void qrScanner
      .requestPermission()
      .then((isGranted) => setPermission(isGranted ? 'granted' : 'denied'));
    // Android's prompt itself changes AppState, so asking again here would loop.
    const subscription = AppState.addEventListener('change', async (status) => {
      if (status === 'active' && (await qrScanner.hasPermission())) setPermission('granted');
    });
    return () => subscription.remove();
  }, [qrScanner]);

  return permission;
}
