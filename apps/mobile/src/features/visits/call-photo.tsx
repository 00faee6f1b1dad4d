import type { CallMediaState } from '@foyer/api-client/call-media-session';
import { createThemedStyles, Icon, RADII, SPACING, Text } from '@foyer/mobile-ui';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../../api/connectivity';
import { SignedImage } from '../photos/signed-image';

const PHOTO_ASPECT_RATIO = 4 / 3;

/** The entry photo beside live video. */
export function CallPhotoInset({ photoUrl }: { photoUrl: string }): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  return (
    <SignedImage path={photoUrl} accessibilityLabel={i18n.t('Entry photo')} style={styles.inset} />
  );
}

interface CallPhotoProps extends Pick<CallMediaState, 'connection'> {
  photoUrl: string | null;
}

function getCaption(
  i18n: I18n,
  connection: CallMediaState['connection'],
  isOffline: boolean,
): string {
  if (isOffline) return i18n.t('You need a connection to talk or open the door.');
  return connection === 'connecting'
    ? i18n.t('Starting live video…')
    : i18n.t('No live video. You can still open the door.');
}

/** The entry photo while there is no live video. It shrinks to the height that the controls leave. */
export function CallPhoto({ photoUrl, connection }: CallPhotoProps): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const frameWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const frameStyle = [styles.frame, { height: frameWidth / PHOTO_ASPECT_RATIO }];
  return (
    <View style={styles.area}>
      {photoUrl ? (
        <SignedImage
          path={photoUrl}
          accessibilityLabel={i18n.t('Entry photo')}
          contentFit="contain"
          style={frameStyle}
        />
      ) : (
        <View style={frameStyle}>
          <Icon name="person-outline" size={64} color="textMuted" />
        </View>
      )}
      <Text variant="secondary" color="textMuted" align="center" aria-live="polite">
        {getCaption(i18n, connection, isOffline)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inset: {
    width: 96,
    aspectRatio: PHOTO_ASPECT_RATIO,
    marginLeft: 'auto',
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.onOverlay,
  },
  area: { flex: 1, justifyContent: 'center', gap: SPACING.xs, overflow: 'hidden' },
  frame: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
