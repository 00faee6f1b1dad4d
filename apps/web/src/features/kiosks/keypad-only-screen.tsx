import type { ReactElement } from 'react';
import { PinScreen, type PinScreenProps } from '../visits/pin-screen';
import { useAutoUpdate } from './use-auto-update';
import { useIdleState } from './use-idle-state';

/** The start screen of a kiosk without a directory. */
export function KeypadOnlyScreen(props: Omit<PinScreenProps, 'onBack'>): ReactElement {
  useAutoUpdate(useIdleState().isIdle);
  return <PinScreen {...props} />;
}
