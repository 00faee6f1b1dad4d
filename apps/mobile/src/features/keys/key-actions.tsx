import { isValidKeyState } from '@foyer/contracts/key-state';
import type { SharedKey } from '@foyer/contracts/keys';
import { Banner, Button, Row, RowGroup } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { copyKeyLink, openKeyLink, shareKeyLink } from './key-link-actions';
import { useKeyRevocation } from './use-key-revocation';
import { useKeyState } from './use-key-state';

export function KeyActions({ sharedKey }: { sharedKey: SharedKey }): ReactElement | null {
  const { community } = useCurrentMembership();
  const state = useKeyState(sharedKey);
  const { canRevoke, isRevoking, requestRevocation } = useKeyRevocation(sharedKey);
  if (!canRevoke) return null;
  const url = isValidKeyState(state) ? sharedKey.url : null;

  return (
    <>
      {sharedKey.isUsePending && (
        <Banner message="The door hasn’t confirmed that it opened. If it didn’t, this key will work again." />
      )}
      {url !== null && (
        <Button
          label="Share again"
          icon="share-outline"
          onPress={() => shareKeyLink(sharedKey, community)}
        />
      )}
      <RowGroup>
        {url !== null && (
          <>
            <Row
              title="Copy link"
              icon="copy-outline"
              trailing={null}
              onPress={() => copyKeyLink(url)}
            />
            <Row title="View as guest" icon="eye-outline" onPress={() => openKeyLink(url)} />
          </>
        )}
        <Row
          title="Revoke"
          icon="close-circle-outline"
          tone="danger"
          trailing={null}
          disabled={isRevoking}
          onPress={requestRevocation}
        />
      </RowGroup>
    </>
  );
}
