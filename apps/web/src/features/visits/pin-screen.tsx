import { formatPin, PIN_LENGTH } from '@foyer/contracts/key-pin';
import { Button } from '@foyer/web-ui/button';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { FoyerMark } from '@foyer/web-ui/foyer-mark';
import { useLingui } from '@lingui/react';
import { ArrowLeft, LockOpen, Package } from 'lucide-react';
import type { ReactElement } from 'react';
import { useKeyDown } from '../../components/use-key-down';
import { CameraNotice } from '../kiosks/camera-notice';
import { DoorNotice } from '../kiosks/door-notice';
import { Keypad } from '../kiosks/keypad';
import { KioskLayout } from '../kiosks/kiosk-layout';
import type { CameraStream } from '../kiosks/kiosk-media';
import { LanguageSwitch } from '../kiosks/language-switch';
import { DOOR_OPEN_CONTENT, StatusScreen } from '../kiosks/status-screen';
import { useCallTones } from './use-call-tones';
import type { PinEntry } from './use-pin-entry';

export function DoorOpenScreen(): ReactElement {
  useCallTones('door_open');
  return <StatusScreen {...DOOR_OPEN_CONTENT} />;
}

export interface PinScreenProps {
  entry: PinEntry;
  kioskName: string;
  doorNotice: string | null;
  cameraStream: CameraStream;
  /** Returns to the start screen. Without it, the header names the kiosk and offers Delivery. */
  onBack?: () => void;
}

export function PinScreen({
  entry,
  kioskName,
  doorNotice,
  cameraStream,
  onBack,
}: PinScreenProps): ReactElement {
  const { i18n } = useLingui();
  const { pin, attempt, changePin, submitPin } = entry;
  useKeyDown((event) => {
    if (/^\d$/.test(event.key)) changePin(pin + event.key);
    if (event.key === 'Backspace') changePin(pin.slice(0, -1));
    if (event.key === 'Escape') entry.resetEntry();
    if (event.key === 'Enter' && pin.length === PIN_LENGTH) {
      // Enter would also press whichever button has the focus.
      event.preventDefault();
      void submitPin(pin);
    }
  });
  if (attempt?.status === 'open') return <DoorOpenScreen />;

  const failureReason = attempt?.failure?.reason;
  const enteredText = formatPin('•'.repeat(pin.length));
  const placeholderText = formatPin('–'.repeat(PIN_LENGTH)).slice(enteredText.length);

  return (
    <KioskLayout>
      <header className="flex items-center justify-between gap-5">
        {onBack ? (
          <Button
            variant="secondary"
            size="extraLarge"
            className="shrink-0 small-kiosk:px-5"
            icon={<ArrowLeft aria-hidden />}
            onClick={onBack}
          >
            <span className="small-kiosk:portrait:sr-only">
              {entry.isDelivery ? i18n.t('Back') : i18n.t('Call a unit instead')}
            </span>
          </Button>
        ) : (
          <div className="flex items-center gap-5">
            <FoyerMark className="size-16 small-kiosk:size-12 small-kiosk:portrait:hidden" />
            <p className="line-clamp-2 font-bold text-2xl small-kiosk:portrait:sr-only">
              {kioskName}
            </p>
            <Button
              variant="secondary"
              size="extraLarge"
              className="shrink-0 small-kiosk:px-3 small-kiosk:text-base"
              icon={<Package aria-hidden />}
              onClick={entry.startDelivery}
            >
              {i18n.t('Delivery')}
            </Button>
          </div>
        )}
        <CameraNotice stream={cameraStream} text={i18n.t('Entering a PIN takes your photo')} />
      </header>
      {doorNotice && <DoorNotice notice={doorNotice} />}
      <div className="grid flex-1 grid-cols-1 gap-x-12 gap-y-6 small-kiosk:gap-y-2 portrait:grid-rows-[1fr_2fr_auto] small-kiosk:portrait:grid-rows-[auto_1fr_auto] landscape:grid-cols-2 landscape:grid-rows-[1fr_auto]">
        <div className="flex flex-col justify-center gap-3 small-kiosk:portrait:gap-1 landscape:row-span-2">
          <h1 className="font-bold text-5xl small-kiosk:portrait:text-4xl tracking-tight">
            {entry.isDelivery ? i18n.t('Enter your delivery PIN') : i18n.t('Enter your PIN')}
          </h1>
          <p className="text-text-muted text-xl small-kiosk:portrait:text-base">
            {entry.isDelivery
              ? i18n.t('Carriers get one from the office.')
              : i18n.t('It’s the {length} digits on your card or with your key.', {
                  length: PIN_LENGTH,
                })}
          </p>
          <output
            aria-label={i18n.t('PIN')}
            className={mergeClassNames(
              'mt-4 small-kiosk:portrait:mt-1 flex min-h-24 small-kiosk:portrait:min-h-14 items-center justify-center whitespace-pre rounded-card border border-border-strong bg-surface font-bold text-5xl tabular-nums tracking-widest',
              failureReason && 'border-danger',
            )}
          >
            {enteredText}
            <span aria-hidden className="font-medium text-text-muted">
              {placeholderText}
            </span>
          </output>
          <p
            role="alert"
            className="min-h-[2lh] font-semibold text-danger text-xl small-kiosk:portrait:text-lg"
          >
            {failureReason}
          </p>
        </div>
        <Keypad value={pin} onChange={changePin} />
        <Button
          size="extraLarge"
          icon={<LockOpen aria-hidden />}
          disabled={pin.length < PIN_LENGTH}
          isLoading={attempt?.status === 'unlocking'}
          onClick={() => submitPin(pin)}
        >
          {i18n.t('Open door')}
        </Button>
      </div>
      {!onBack && <LanguageSwitch />}
    </KioskLayout>
  );
}
