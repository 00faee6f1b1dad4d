import { createThemedStyles, IconCircle, RADII, SPACING, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SignedImage } from '../photos/signed-image';
import type { CallMediaState } from './call-media-session';

interface CallPhotoProps {
  photoUrl: string | null;
  media: CallMediaState;
  hasLiveVideo: boolean;
}

/** The entry photo: an inset over live video, and the main picture without it. */
export function CallPhoto({ photoUrl, media, hasLiveVideo }: CallPhotoProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={hasLiveVideo ? styles.insetArea : styles.mainArea}>
      {photoUrl && (
        <SignedImage
          path={photoUrl}
          accessibilityLabel="Entry photo"
          style={hasLiveVideo ? styles.insetPhoto : styles.mainPhoto}
        />
      )}
      {!photoUrl && !hasLiveVideo && <IconCircle name="person-outline" tone="neutral" size={128} />}
      {!hasLiveVideo && (
        <Text variant="secondary" color="textMuted" align="center" aria-live="polite">
          {media.connection === 'connecting'
            ? 'Starting live video…'
            : 'No live video. You can still open the door.'}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  insetArea: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
  insetPhoto: {
    width: 112,
    height: 84,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.onOverlay,
  },
  mainArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  mainPhoto: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.card },
}));
