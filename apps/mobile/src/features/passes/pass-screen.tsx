import { useReplacePassPin, useRevokePass } from '@foyer/api-client/passes';
import { suggestRenewalEnd } from '@foyer/contracts/key-presets';
import { isValidKeyState } from '@foyer/contracts/key-state';
import { PASS_WINDOW_LIMIT } from '@foyer/contracts/key-window';
import { PASS_PRESETS } from '@foyer/contracts/pass-presets';
import type { Pass } from '@foyer/contracts/passes';
import {
  Card,
  confirmAction,
  DetailScreen,
  IconText,
  Row,
  RowGroup,
  showToast,
} from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { copyKeyLink } from '../keys/key-link-actions';
import { KeyPinPanel } from '../keys/key-pin-panel';
import { KeySummary } from '../keys/key-summary';
import { ShareKeyButton } from '../keys/share-key-button';
import { useKeyState } from '../keys/use-key-state';
import { useTimeZone } from '../memberships/current-membership';
import { PassLoader } from './pass-loader';

function ValidPassRows({ pass }: { pass: Pass }): ReactElement {
  const replacePin = useReplacePassPin(pass);
  const revokePass = useRevokePass(pass);
  const { url } = pass;

  async function requestNewPin(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Replace the PIN and link?',
      message: 'The old PIN and link stop working at once, so send the holder the new ones.',
      confirmLabel: 'Replace',
    });
    if (isConfirmed)
      replacePin.mutate(undefined, {
        onSuccess: () => showToast('success', 'The pass has a new PIN and link'),
      });
  }

  async function requestRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Revoke this pass?',
      message: `${pass.holderName} won’t be able to open any door with it. This can’t be undone.`,
      confirmLabel: 'Revoke',
    });
    if (isConfirmed) revokePass.mutate();
  }

  return (
    <>
      {url !== null && (
        <Row
          title="Copy link"
          icon="copy-outline"
          trailing={null}
          onPress={() => copyKeyLink(url)}
        />
      )}
      <Row
        title="New PIN and link"
        icon="keypad-outline"
        trailing={null}
        disabled={replacePin.isPending}
        onPress={requestNewPin}
      />
      <Row
        title="Revoke"
        icon="close-circle-outline"
        tone="danger"
        trailing={null}
        disabled={revokePass.isPending}
        onPress={requestRevocation}
      />
    </>
  );
}

function PassDetails({ pass }: { pass: Pass }): ReactElement {
  const isValid = isValidKeyState(useKeyState(pass));
  const canRenew = suggestRenewalEnd(pass, useTimeZone(), new Date(), PASS_WINDOW_LIMIT) !== null;
  return (
    <DetailScreen>
      <Card>
        <KeySummary sharedKey={pass} />
        <IconText icon="id-card-outline" text={PASS_PRESETS[pass.purpose].label} />
        <KeyPinPanel sharedKey={pass} />
      </Card>
      {isValid && <ShareKeyButton sharedKey={pass} />}
      {(isValid || canRenew) && (
        <RowGroup>
          {canRenew && (
            <Row
              title="Renew"
              subtitle="More time, with the same link and PIN"
              icon="time-outline"
              onPress={() => router.navigate(`/renew-pass?id=${pass.id}`)}
            />
          )}
          {isValid && <ValidPassRows pass={pass} />}
        </RowGroup>
      )}
    </DetailScreen>
  );
}

export function PassScreen(): ReactElement {
  return <PassLoader title="Pass">{(pass) => <PassDetails pass={pass} />}</PassLoader>;
}
