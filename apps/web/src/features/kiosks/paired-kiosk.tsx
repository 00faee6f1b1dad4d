import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { CallScreen } from '../visits/call-screen';
import { PinScreen } from '../visits/pin-screen';
import { DirectoryScreen } from './directory-screen';
import { KioskSession } from './kiosk-session';
import { OUT_OF_SERVICE_CONTENT, StartingScreen, StatusScreen } from './status-screen';
import { useWakeLock } from './use-wake-lock';

interface PairedKioskProps {
  token: string;
  onUnpaired: () => void;
}

export function PairedKiosk({ token, onUnpaired }: PairedKioskProps): ReactElement {
  const [session] = useState(() => new KioskSession(token, onUnpaired));
  const { call, directory, doorNotice, isOffline, cameraStream } = useStore(session.store);
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  useWakeLock();
  useEffect(() => {
    session.startSession();
    return () => session.stopSession();
  }, [session]);

  if (call) {
    return (
      <CallScreen
        call={call}
        cameraStream={cameraStream}
        onClose={() => session.closeCall()}
        onCallAgain={() => session.startCall(call.unit)}
      />
    );
  }
  if (isEnteringPin) {
    return (
      <PinScreen
        cameraStream={cameraStream}
        onUnlock={(pin) => session.unlockWithPin(pin)}
        onClose={() => setIsEnteringPin(false)}
      />
    );
  }
  if (isOffline) return <StatusScreen {...OUT_OF_SERVICE_CONTENT} />;
  if (!directory) return <StartingScreen />;
  return (
    <DirectoryScreen
      directory={directory}
      doorNotice={doorNotice}
      cameraStream={cameraStream}
      onSearchStart={() => void session.refreshDirectory()}
      onCall={(unit) => session.startCall(unit)}
      onPinEntryStart={() => setIsEnteringPin(true)}
    />
  );
}
