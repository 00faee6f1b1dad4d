import { COLOR_SCHEMES } from '@foyer/design-tokens';
import { IconButton, MAX_FONT_SCALE, SPACING, Text, ThemeProvider } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignedImage } from './signed-image';
import { ZoomableView } from './zoomable-view';

interface PhotoViewerProps {
  photos: readonly {
    url: string;
    thumbnailUrl?: string;
    caption?: string;
    action?: ReactElement;
  }[];
  initialIndex?: number;
  /** Called while the last of `photos` is shown. Pass it only when more can be loaded. */
  onEndReached?: () => void;
  onClose: () => void;
}

/** Covers the screen for as long as it is mounted. */
export function PhotoViewer({
  photos,
  initialIndex = 0,
  onEndReached,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { i18n } = useLingui();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const isLastPhoto = index === photos.length - 1;

  useEffect(() => {
    if (isLastPhoto) onEndReached?.();
  }, [isLastPhoto, onEndReached]);

  if (!photo) return null;

  function moveIndex(offset: number): void {
    if (photos[index + offset]) setIndex(index + offset);
  }

  const caption =
    photo.caption ??
    i18n.t('Photo {photoNumber} of {photoCount}', {
      photoNumber: index + 1,
      photoCount: photos.length,
    });

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeProvider scheme="dark">
        <StatusBar style="light" />
        {/* On Android a modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.screen}>
          <ZoomableView key={index} onSwipe={moveIndex}>
            <SignedImage
              path={photo.url}
              placeholderPath={photo.thumbnailUrl}
              accessibilityLabel={caption}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
          <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
            <IconButton icon="close" accessibilityLabel={i18n.t('Close photo')} onPress={onClose} />
          </View>
          <View style={[styles.action, { top: insets.top + SPACING.sm }]}>{photo.action}</View>
          <View style={[styles.toolbar, { paddingBottom: insets.bottom + SPACING.md }]}>
            <Text
              variant="label"
              color="onOverlay"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {caption}
            </Text>
            {photos.length > 1 && (
              <View style={styles.arrows}>
                <IconButton
                  icon="chevron-back"
                  accessibilityLabel={i18n.t('Previous photo')}
                  disabled={index === 0}
                  onPress={() => moveIndex(-1)}
                />
                <IconButton
                  icon="chevron-forward"
                  accessibilityLabel={i18n.t('Next photo')}
                  disabled={isLastPhoto}
                  onPress={() => moveIndex(1)}
                />
              </View>
            )}
          </View>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: COLOR_SCHEMES.dark.background,
  },
  closeButton: { position: 'absolute', left: SPACING.lg },
  action: { position: 'absolute', right: SPACING.lg },
  toolbar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: COLOR_SCHEMES.dark.overlay,
  },
  arrows: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
});
