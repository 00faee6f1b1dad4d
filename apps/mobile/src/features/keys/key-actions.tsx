import { suggestRenewalEnd } from '@foyer/contracts/key-presets';
import { isValidKeyState } from '@foyer/contracts/key-state';
import { KEY_WINDOW_LIMIT } from '@foyer/contracts/key-window';
import type { SharedKey } from '@foyer/contracts/keys';
import { Banner, Row, RowGroup } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';
import { copyKeyLink, openKeyLink } from './key-link-actions';
import { ShareKeyButton } from './share-key-button';
import { useKeyRevocation } from './use-key-revocation';
import { useKeyState } from './use-key-state';

export function KeyActions({ sharedKey }: { sharedKey: SharedKey }): ReactElement {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  const state = useKeyState(sharedKey);
  const { canRevoke, isRevoking, requestRevocation } = useKeyRevocation(sharedKey);
  const url = isValidKeyState(state) ? sharedKey.url : null;
  const canRenew =
    isValidKeyState(state) &&
    suggestRenewalEnd(sharedKey, timeZone, new Date(), KEY_WINDOW_LIMIT) !== null;

  return (
    <>
      {sharedKey.isUsePending && (
        <Banner
          message={i18n.t(
            'The door hasn’t confirmed that it opened. If it didn’t, this key will work again.',
          )}
        />
      )}
      {url !== null && <ShareKeyButton sharedKey={sharedKey} />}
      <RowGroup>
        {url !== null && (
          <>
            <Row
              title={i18n.t('Copy link')}
              icon="copy-outline"
              trailing={null}
              onPress={() => copyKeyLink(url)}
            />
            <Row
              title={i18n.t('View as guest')}
              icon="eye-outline"
              onPress={() => openKeyLink(url)}
            />
          </>
        )}
        {canRenew && (
          <Row
            title={i18n.t('Renew')}
            subtitle={i18n.t('More time, with the same link and PIN')}
            icon="time-outline"
            onPress={() => router.navigate(`/renew-key?id=${sharedKey.id}`)}
          />
        )}
        <Row
          title={i18n.t('Repeat')}
          subtitle={i18n.t('A new key like this one')}
          icon="duplicate-outline"
          onPress={() => router.navigate(`/repeat-key?id=${sharedKey.id}`)}
        />
        {canRevoke && (
          <Row
            title={i18n.t('Revoke')}
            icon="close-circle-outline"
            tone="danger"
            trailing={null}
            disabled={isRevoking}
            onPress={requestRevocation}
          />
        )}
      </RowGroup>
    </>
  );
}
