'use client';

import type { ReactElement } from 'react';
import { PairedKiosk } from './paired-kiosk';
import { PairingScreen } from './pairing-screen';
import { StartingScreen } from './status-screen';
import { useKioskToken } from './use-kiosk-token';

export function KioskPage(): ReactElement {
  const { token, saveToken } = useKioskToken();
  if (token === undefined) return <StartingScreen />;
  if (token === null) return <PairingScreen onPaired={saveToken} />;
  return <PairedKiosk key={token} token={token} onUnpaired={() => saveToken(null)} />;
}
