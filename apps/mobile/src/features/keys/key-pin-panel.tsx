import { formatPin } from '@foyer/contracts/key-pin';
import { isValidKeyState } from '@foyer/contracts/key-state';
import type { SharedKey } from '@foyer/contracts/keys';
import { CodePanel } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useKeyState } from './use-key-state';

export function KeyPinPanel({ sharedKey }: { sharedKey: SharedKey }): ReactElement | null {
  const { i18n } = useLingui();
  const state = useKeyState(sharedKey);
  if (!sharedKey.pin || !isValidKeyState(state)) return null;
  return <CodePanel label={i18n.t('PIN for the kiosk')} code={formatPin(sharedKey.pin)} />;
}
