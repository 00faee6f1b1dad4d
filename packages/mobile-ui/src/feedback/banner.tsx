import { RADII, SPACING, TONES, type Tone } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonAction } from '../actions/button';
import { TextButton } from '../actions/text-button';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { useTheme } from '../theme/theme-provider';
import { TONE_ICONS } from './tone-icons';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { solid, subtle } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[subtle] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={solid} />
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
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
