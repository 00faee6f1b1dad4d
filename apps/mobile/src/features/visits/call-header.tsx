import { useMemberships } from '@foyer/api-client/memberships';
import type { IncomingCall } from '@foyer/contracts/visits';
import { createThemedStyles, RADII, SPACING, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../api/connectivity';
import { getMembershipLabel } from '../memberships/membership-label';
import type { CallMediaState } from './call-media-session';

interface CallHeaderProps {
  call: IncomingCall;
  media: CallMediaState;
}

function getStatusLabel({ call, media }: CallHeaderProps): string {
  if (call.visit.callState === 'ringing') return 'Visitor calling';
  if (media.audio === 'off') return 'Tap Accept to talk';
  return media.connection === 'connected' ? 'Connected' : 'Connecting audio…';
}

export function CallHeader({ call, media }: CallHeaderProps): ReactElement {
  const styles = useStyles();
  const isOffline = useIsOffline();
  // The call may be for another community than the selected one.
  const membership = useMemberships().data?.find(
    ({ communityId }) => communityId === call.visit.communityId,
  );

  return (
    <View style={styles.header}>
      <Text variant="overline" color="onOverlay" align="center" aria-live="polite">
        {isOffline ? 'Reconnecting…' : getStatusLabel({ call, media })}
      </Text>
      <Text role="heading" variant="title" color="onOverlay" align="center" numberOfLines={2}>
        {call.kiosk.name}
      </Text>
      {membership && (
        <Text variant="secondary" color="onOverlay" align="center" numberOfLines={2}>
          {getMembershipLabel(membership)} · {membership.community.name}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.overlay,
  },
}));
