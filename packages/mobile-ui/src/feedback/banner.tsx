import { i18n } from '@foyer/contracts/i18n';
import { RADII, SPACING, TONES, type Tone } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonAction } from '../actions/button';
import { IconButton } from '../actions/icon-button';
import { TextButton } from '../actions/text-button';
import type { IconName } from '../content/icon';
import { InlineIcon } from '../content/inline-icon';
import { Text } from '../content/text';
import { useTheme } from '../theme/theme-provider';
import { TONE_ICONS } from './tone-icons';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  /** Adds a close button. */
  onDismiss?: () => void;
  /** The close button's accessibility label. */
  dismissLabel?: string;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
  dismissLabel = i18n.t('Dismiss'),
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { solid, subtle } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[subtle] }]}>
      <InlineIcon name={icon ?? TONE_ICONS[tone]} color={solid} />
      <View style={styles.body}>
        <View accessible role="alert" aria-live="polite" style={styles.text}>
          {title ? (
            <Text variant="label" color={solid}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary">{message}</Text>
        </View>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={solid} />
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            variant="ghost"
            icon="close"
            accessibilityLabel={dismissLabel}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  body: { flex: 1 },
  text: { gap: 2 },
  dismissButton: { margin: -SPACING.sm },
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
