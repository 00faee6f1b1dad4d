import type { DirectoryUnit, KioskDirectory } from '@foyer/contracts/kiosks';
import { FoyerMark } from '@foyer/web-ui/foyer-mark';
import type { ReactElement } from 'react';
import { CameraNotice } from './camera-notice';
import { DoorNotice } from './door-notice';
import { KioskLayout } from './kiosk-layout';
import type { CameraStream } from './kiosk-media';
import { UnitFinder } from './unit-finder';
import { useAutoUpdate } from './use-auto-update';
import { useIdleState } from './use-idle-state';

interface DirectoryScreenProps {
  directory: KioskDirectory;
  doorNotice: string | null;
  cameraStream: CameraStream;
  onSearchStart: () => void;
  onCall: (unit: DirectoryUnit) => void;
  onPinEntryStart: () => void;
}

export function DirectoryScreen({
  directory,
  doorNotice,
  cameraStream,
  ...finderProps
}: DirectoryScreenProps): ReactElement {
  const { isIdle, idleCount } = useIdleState();
  useAutoUpdate(isIdle);

  return (
    <KioskLayout>
      <header className="flex flex-wrap items-center gap-x-5 small-kiosk:gap-x-3">
        <FoyerMark className="size-16 small-kiosk:size-12" />
        <div className="min-w-0 flex-1 basis-56">
          <p className="truncate font-bold text-accent text-sm uppercase tracking-widest">
            {directory.kioskName}
          </p>
          <h1 className="line-clamp-3 small-kiosk:line-clamp-2 font-bold text-3xl small-kiosk:text-2xl leading-tight tracking-tight landscape:text-4xl">
            Welcome to {directory.communityName}
          </h1>
        </div>
        <CameraNotice stream={cameraStream} text="Calling takes your photo and shares live video" />
      </header>
      {doorNotice && <DoorNotice notice={doorNotice} />}
      {/* The key clears the search, the scroll position and the keyboard for the next visitor. */}
      <UnitFinder key={idleCount} units={directory.units} {...finderProps} />
    </KioskLayout>
  );
}
