import { removeSignature } from '@foyer/api-client/signed-path';
import { createThemedStyles, Icon } from '@foyer/mobile-ui';
import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServerOrigin } from '../auth/session-store';

interface SignedImageProps {
  /** A signed path from the API. */
  path: string;
  /** A smaller version, shown while `path` loads. */
  placeholderPath?: string;
  /** Omit it when an enclosing control carries the label. */
  accessibilityLabel?: string;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** The cache key omits the signature, so a file that is signed again is not downloaded again. */
function createSource(origin: string, path: string): ImageSource {
  return { uri: `${origin}${path}`, cacheKey: `${origin}${removeSignature(path)}` };
}

export function SignedImage({
  path,
  placeholderPath,
  accessibilityLabel,
  contentFit = 'cover',
  style,
}: SignedImageProps): ReactElement {
  const styles = useStyles();
  const origin = useServerOrigin();
  const [failedPath, setFailedPath] = useState<string>();

  return (
    <View style={[styles.frame, contentFit === 'cover' && styles.filled, style]}>
      {failedPath === path && <Icon name="image-outline" size={28} color="textMuted" />}
      <Image
        source={createSource(origin, path)}
        placeholder={placeholderPath ? createSource(origin, placeholderPath) : undefined}
        accessible={Boolean(accessibilityLabel)}
        accessibilityLabel={accessibilityLabel}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        recyclingKey={createSource(origin, path).cacheKey}
        // A copy on disk would outlive the session and the photo's retention period.
        cachePolicy="memory"
        onError={() => setFailedPath(path)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  filled: { backgroundColor: colors.surfaceMuted },
}));
