import type { DirectoryUnit, KioskDirectory } from '@foyer/contracts/kiosks';
import { Button } from '@foyer/web-ui/button';
import { FoyerMark } from '@foyer/web-ui/foyer-mark';
import { useLingui } from '@lingui/react';
import { Headset, KeyRound, type LucideIcon, Package } from 'lucide-react';
import type { ReactElement } from 'react';
import { CameraNotice } from './camera-notice';
import { DoorNotice } from './door-notice';
import { KioskLayout } from './kiosk-layout';
import type { CameraStream } from './kiosk-media';
import { LanguageSwitch } from './language-switch';
import { UnitFinder } from './unit-finder';
import { useAutoUpdate } from './use-auto-update';
import { useIdleState } from './use-idle-state';

interface StartButtonProps {
  icon: LucideIcon;
  label: string;
  onClick: () => void;
}

function StartButton({ icon: Icon, label, onClick }: StartButtonProps): ReactElement {
  return (
    <Button
      variant="secondary"
      size="extraLarge"
      className="rounded-card border-accent px-4 small-kiosk:px-2 text-accent small-kiosk:portrait:flex-col small-kiosk:portrait:gap-1 small-kiosk:portrait:text-base"
      icon={<Icon aria-hidden />}
      onClick={onClick}
    >
      {label}
    </Button>
  );
}

interface DirectoryScreenProps {
  directory: KioskDirectory;
  doorNotice: string | null;
  cameraStream: CameraStream;
  onSearchStart: () => void;
  onCall: (unit: DirectoryUnit) => void;
  onOfficeCall: () => void;
  onPinEntryStart: () => void;
  onDeliveryStart: () => void;
  onPinSubmit: (pin: string) => void;
}

export function DirectoryScreen({
  directory,
  doorNotice,
  cameraStream,
  onOfficeCall,
  onPinEntryStart,
  onDeliveryStart,
  ...finderProps
}: DirectoryScreenProps): ReactElement {
  const { i18n } = useLingui();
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
            {i18n.t('Welcome to {communityName}', { communityName: directory.communityName })}
          </h1>
        </div>
        <CameraNotice
          stream={cameraStream}
          text={i18n.t('Calling takes your photo and shares live video')}
        />
      </header>
      {doorNotice && <DoorNotice notice={doorNotice} />}
      {/* The key clears the search, the scroll position and the keyboard for the next visitor. */}
      <UnitFinder key={idleCount} units={directory.units} {...finderProps} />
      <div className="grid auto-cols-fr grid-flow-col gap-4 small-kiosk:gap-2">
        <StartButton icon={KeyRound} label={i18n.t('I have a PIN')} onClick={onPinEntryStart} />
        <StartButton icon={Package} label={i18n.t('Delivery')} onClick={onDeliveryStart} />
        <StartButton icon={Headset} label={i18n.t('Call the office')} onClick={onOfficeCall} />
      </div>
      <LanguageSwitch />
    </KioskLayout>
  );
}
