import { RADII, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SpringPressable } from '../actions/spring-pressable';
import { createThemedStyles } from '../theme/themed-styles';
import { useHasLargeText } from '../theme/use-has-large-text';
import { IconCircle, type IconName } from './icon';
import { StateChip, type StateChipProps } from './state-chip';
import { Text } from './text';

// Reanimated skips entering animations when the system's reduced-motion setting is on.
const FADE_IN = FadeIn.duration(200);

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return <Animated.View entering={FADE_IN} style={[styles.card, style]} {...viewProps} />;
  }
  return (
    <Animated.View entering={FADE_IN}>
      <SpringPressable onPress={onPress} style={[styles.card, style]} {...viewProps} />
    </Animated.View>
  );
}

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  chip?: StateChipProps;
}

export function CardHeader({ title, subtitle, icon, chip }: CardHeaderProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      {icon && !hasLargeText && <IconCircle name={icon} />}
      <View style={styles.headerText}>
        <View style={hasLargeText ? styles.stackedHeader : styles.header}>
          <Text variant="bodyStrong" style={!hasLargeText && styles.title}>
            {title}
          </Text>
          {chip && <StateChip {...chip} />}
        </View>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function InsetPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.insetPanel, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  stackedHeader: { gap: SPACING.xxs },
  headerText: { flex: 1, alignSelf: 'center', gap: 2 },
  title: { flex: 1, minWidth: 0 },
  insetPanel: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
