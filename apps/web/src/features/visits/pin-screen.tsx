import { formatPin, PIN_LENGTH } from '@foyer/contracts/key-pin';
import { Button } from '@foyer/web-ui/button';
import { ArrowLeft, LockOpen } from 'lucide-react';
import type { ReactElement } from 'react';
import { CameraNotice } from '../kiosks/camera-notice';
import { Keypad } from '../kiosks/keypad';
import { DOOR_OPEN_CONTENT, StatusScreen } from '../kiosks/status-screen';
import { type PinEntryOptions, usePinEntry } from './use-pin-entry';

interface PinScreenProps extends PinEntryOptions {
  cameraStream: MediaStream | null;
}

export function PinScreen({ cameraStream, onUnlock, onClose }: PinScreenProps): ReactElement {
  const { pin, status, failureReason, changePin, submitPin } = usePinEntry({ onUnlock, onClose });
  if (status === 'open') return <StatusScreen {...DOOR_OPEN_CONTENT} />;
  const enteredText = formatPin(pin);
  const placeholderText = formatPin(pin.padEnd(PIN_LENGTH, '–')).slice(enteredText.length);

  return (
    <main className="mx-auto flex h-dvh min-h-150 max-w-7xl select-none flex-col gap-6 p-5 md:p-8 portrait:min-h-220 max-sm:portrait:min-h-250">
      <header className="flex min-h-20 shrink-0 flex-wrap items-center justify-between gap-5">
        <Button
          variant="secondary"
          size="extraLarge"
          icon={<ArrowLeft aria-hidden />}
          onClick={onClose}
        >
          Call a unit instead
        </Button>
        <CameraNotice stream={cameraStream} text="Entering a PIN takes your photo" />
      </header>
      <div className="grid flex-1 gap-x-12 gap-y-6 portrait:grid-rows-[auto_minmax(0,1fr)_auto] landscape:grid-cols-2 landscape:grid-rows-[minmax(0,1fr)_auto]">
        <div className="flex flex-col justify-center gap-3 landscape:row-span-2">
          <h1 className="font-bold text-4xl tracking-tight lg:text-5xl">Enter your PIN</h1>
          <p className="text-text-muted text-xl">
            It’s the {PIN_LENGTH} digits in the message with your key.
          </p>
          <output
            aria-label="PIN"
            className="mt-4 flex min-h-24 items-center justify-center whitespace-pre rounded-card border bg-surface font-bold text-4xl tabular-nums tracking-widest lg:text-5xl"
          >
            {enteredText}
            <span aria-hidden className="font-medium text-text-muted">
              {placeholderText}
            </span>
          </output>
          <p role="alert" className="min-h-14 font-semibold text-danger text-xl">
            {failureReason}
          </p>
        </div>
        <Keypad value={pin} onChange={changePin} />
        <Button
          size="extraLarge"
          icon={<LockOpen aria-hidden />}
          disabled={pin.length < PIN_LENGTH}
          isLoading={status === 'unlocking'}
          onClick={submitPin}
        >
          Open door
        </Button>
      </div>
    </main>
  );
}
