import type { DirectoryUnit, KioskDirectory } from '@foyer/contracts/kiosks';
import { FoyerMark } from '@foyer/web-ui/foyer-mark';
import type { ReactElement } from 'react';
import { CameraNotice } from './camera-notice';
import { UnitFinder } from './unit-finder';
import { useIdleCount } from './use-idle-count';

interface DirectoryScreenProps {
  directory: KioskDirectory;
  cameraStream: MediaStream | null;
  onSearchStart: () => void;
  onCall: (unit: DirectoryUnit) => void;
  onPinEntryStart: () => void;
}

export function DirectoryScreen({
  directory,
  cameraStream,
  onSearchStart,
  onCall,
  onPinEntryStart,
}: DirectoryScreenProps): ReactElement {
  // As a key, it clears the search, the scroll position and the keyboard for the next visitor.
  const idleCount = useIdleCount();

  return (
    <main className="mx-auto flex h-dvh min-h-150 max-w-7xl select-none flex-col gap-6 p-5 md:p-8 portrait:min-h-220 max-sm:portrait:min-h-250">
      <header className="flex flex-wrap items-center gap-5">
        <FoyerMark size={64} />
        <div className="min-w-0 flex-1 basis-56">
          <p className="truncate font-bold text-accent text-sm uppercase tracking-widest">
            {directory.kioskName}
          </p>
          <h1 className="line-clamp-2 font-bold text-3xl leading-tight tracking-tight lg:text-4xl">
            Welcome to {directory.communityName}
          </h1>
        </div>
        <CameraNotice stream={cameraStream} text="Calling takes your photo and shares live video" />
      </header>
      <UnitFinder
        key={idleCount}
        units={directory.units}
        onSearchStart={onSearchStart}
        onCall={onCall}
        onPinEntryStart={onPinEntryStart}
      />
    </main>
  );
}
