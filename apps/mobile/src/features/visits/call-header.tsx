import type { CallMediaState } from '@foyer/api-client/call-media-session';
import { useMemberships } from '@foyer/api-client/memberships';
import type { IncomingCall } from '@foyer/contracts/visits';
import { Text } from '@foyer/mobile-ui';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../api/connectivity';
import { getMembershipLabel } from '../memberships/membership-label';

/** A longer kiosk name is set smaller, so that it is shown in full without covering the visitor. */
const MAX_TITLE_NAME_LENGTH = 18;

interface CallHeaderProps {
  call: IncomingCall;
  media: CallMediaState;
}

function getStatusLabel(i18n: I18n, { call, media }: CallHeaderProps): string {
  if (call.visit.callState === 'ringing') {
    return call.kind === 'office'
      ? i18n.t('Visitor calling the office')
      : i18n.t('Visitor calling');
  }
  if (media.audio === 'off') return i18n.t('Tap Accept to talk');
  return media.connection === 'connected' ? i18n.t('Connected') : i18n.t('Connecting audio…');
}

export function CallHeader({ call, media }: CallHeaderProps): ReactElement {
  const { i18n } = useLingui();
  const isOffline = useIsOffline();
  // The call may be for another community than the selected one.
  const membership = useMemberships().data?.find(
    ({ communityId }) => communityId === call.visit.communityId,
  );

  return (
    <View style={styles.header}>
      <Text variant="overline" color="onOverlay" align="center" aria-live="polite">
        {isOffline ? i18n.t('Reconnecting…') : getStatusLabel(i18n, { call, media })}
      </Text>
      <Text
        role="heading"
        variant={call.kiosk.name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
        color="onOverlay"
        align="center"
        numberOfLines={3}
      >
        {call.kiosk.name}
      </Text>
      {membership && (
        <Text variant="secondary" color="onOverlay" align="center" numberOfLines={1}>
          {getMembershipLabel(membership)} · {membership.community.name}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
});
