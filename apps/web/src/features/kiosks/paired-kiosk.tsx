import { PressGuard } from '@foyer/web-ui/press-guard';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { DeliveryScreen } from '../parcels/delivery-screen';
import { CallScreen } from '../visits/call-screen';
import { PinScreen } from '../visits/pin-screen';
import { usePinEntry } from '../visits/use-pin-entry';
import { DirectoryScreen } from './directory-screen';
import { KeypadOnlyScreen } from './keypad-only-screen';
import { KioskSession } from './kiosk-session';
import { PrivacyDialogProvider } from './privacy-dialog';
import { OUT_OF_SERVICE_CONTENT, StartingScreen, StatusScreen } from './status-screen';
import { useKioskLanguage } from './use-kiosk-language';
import { useWakeLock } from './use-wake-lock';

interface CurrentScreenProps {
  session: KioskSession;
  /** The unlock request of the delivery in progress. */
  deliveryRequestId: string | undefined;
  setDeliveryRequestId: (requestId: string | undefined) => void;
}

function CurrentScreen({
  session,
  deliveryRequestId,
  setDeliveryRequestId,
}: CurrentScreenProps): ReactElement {
  const { call, directory, doorNotice, isOffline, cameraStream, hasMicrophone } = useStore(
    session.store,
  );
  const pinEntry = usePinEntry({
    sendPin: (unlock) => session.unlockWithPin(unlock),
    onDelivery: setDeliveryRequestId,
  });

  useKioskLanguage(directory?.locale, call !== null || pinEntry.attempt?.status === 'open');
  if (call) {
    return (
      <CallScreen
        call={call}
        cameraStream={cameraStream}
        hasMicrophone={hasMicrophone}
        afterHoursPhone={directory?.afterHoursPhone}
        onClose={() => session.closeCall()}
        onCallAgain={() => session.startCall(call.callee)}
      />
    );
  }
  if (deliveryRequestId) {
    return (
      <DeliveryScreen
        api={session.api}
        requestId={deliveryRequestId}
        isDoorOpen={pinEntry.attempt?.status === 'open'}
        onClose={() => setDeliveryRequestId(undefined)}
      />
    );
  }
  if (isOffline && !pinEntry.isInUse) return <StatusScreen {...OUT_OF_SERVICE_CONTENT} />;
  if (!directory) return <StartingScreen />;

  const pinScreenProps = {
    entry: pinEntry,
    kioskName: directory.kioskName,
    doorNotice,
    cameraStream,
  };
  if (directory.isKeypadOnly && !pinEntry.isDelivery)
    return <KeypadOnlyScreen {...pinScreenProps} />;
  if (pinEntry.isInUse) return <PinScreen {...pinScreenProps} onBack={pinEntry.resetEntry} />;
  return (
    <DirectoryScreen
      directory={directory}
      doorNotice={doorNotice}
      cameraStream={cameraStream}
      onSearchStart={() => void session.refreshDirectory()}
      onCall={(unit) => session.startCall(unit)}
      onOfficeCall={() => session.startCall('office')}
      onPinEntryStart={() => pinEntry.changePin('')}
      onDeliveryStart={pinEntry.startDelivery}
      onPinSubmit={pinEntry.submitPin}
    />
  );
}

interface PairedKioskProps {
  token: string;
  onUnpaired: () => void;
}

export function PairedKiosk({ token, onUnpaired }: PairedKioskProps): ReactElement {
  const [session] = useState(() => new KioskSession(token, onUnpaired));
  const callPhase = useStore(session.store, ({ call }) => call?.phase);
  const communityId = useStore(session.store, ({ directory }) => directory?.communityId);
  const [deliveryRequestId, setDeliveryRequestId] = useState<string>();
  useWakeLock();
  useEffect(() => {
    session.startSession();
    return () => session.stopSession();
  }, [session]);

  return (
    <PrivacyDialogProvider communityId={communityId}>
      <PressGuard contentKey={callPhase ?? deliveryRequestId}>
        <CurrentScreen
          session={session}
          deliveryRequestId={deliveryRequestId}
          setDeliveryRequestId={setDeliveryRequestId}
        />
      </PressGuard>
    </PrivacyDialogProvider>
  );
}
