import { formatFileSize, formatVideoDuration } from '@foyer/contracts/video-text';
import {
  createThemedStyles,
  Field,
  IconCircle,
  RADII,
  SPACING,
  SpringPressable,
  showToast,
  Text,
  useHasLargeText,
} from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import type { LocalVideo } from '../../adapters/media-picker';

interface VideoFieldProps {
  value: LocalVideo | undefined;
  error: string | undefined;
  disabled: boolean;
  onChange: (video: LocalVideo) => void;
}

function describeSelection(video: LocalVideo | undefined): { title: string; details: string } {
  if (!video) return { title: 'Choose a video', details: 'From your library, up to 2 GB' };
  const size = formatFileSize(video.byteCount);
  return {
    title: video.fileName ?? 'Selected video',
    details: video.durationMs ? `${formatVideoDuration(video.durationMs / 1000)} · ${size}` : size,
  };
}

export function VideoField({ value, error, disabled, onChange }: VideoFieldProps): ReactElement {
  const { mediaPicker, crashReporter } = useAdapters();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  // After its sheet has closed, the picker still has to download or copy a large video.
  const [isPicking, setIsPicking] = useState(false);
  const { title, details } = describeSelection(value);

  async function pickVideo(): Promise<void> {
    setIsPicking(true);
    try {
      const video = await mediaPicker.pickVideo();
      if (video) onChange(video);
    } catch (pickerError) {
      crashReporter.reportError(pickerError);
      showToast('error', 'That video couldn’t be opened. Try again or choose another.');
    } finally {
      setIsPicking(false);
    }
  }

  return (
    <Field label="Video" error={error}>
      <SpringPressable
        accessibilityLabel={value ? `Change video, ${title}, ${details}` : title}
        disabled={disabled || isPicking}
        onPress={pickVideo}
        style={[
          styles.picker,
          !value && styles.emptyPicker,
          Boolean(error) && styles.invalidPicker,
        ]}
      >
        {!hasLargeText && <IconCircle name={value ? 'film-outline' : 'add-outline'} size={48} />}
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {isPicking ? 'Getting your video…' : title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {details}
          </Text>
        </View>
        {value && !disabled && (
          <Text variant="label" color="accent">
            Change
          </Text>
        )}
      </SpringPressable>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  emptyPicker: { borderStyle: 'dashed' },
  invalidPicker: { borderColor: colors.danger },
  text: { flex: 1, gap: 2 },
}));
