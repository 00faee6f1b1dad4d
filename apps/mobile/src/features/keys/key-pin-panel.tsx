import { formatPin } from '@foyer/contracts/key-pin';
import { isValidKeyState } from '@foyer/contracts/key-state';
import type { SharedKey } from '@foyer/contracts/keys';
import { InsetPanel, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useKeyState } from './use-key-state';

export function KeyPinPanel({ sharedKey }: { sharedKey: SharedKey }): ReactElement | null {
  const state = useKeyState(sharedKey);
  if (!sharedKey.pin || !isValidKeyState(state)) return null;
  return (
    <InsetPanel>
      <Text variant="secondary" color="textMuted" align="center">
        PIN for the kiosk
      </Text>
      <Text variant="heading" align="center" selectable aria-label={[...sharedKey.pin].join(' ')}>
        {formatPin(sharedKey.pin)}
      </Text>
    </InsetPanel>
  );
}
