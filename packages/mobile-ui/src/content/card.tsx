import { RADII, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SpringPressable } from '../actions/spring-pressable';
import { useHasLargeText } from '../theme/font-scale';
import { createThemedStyles } from '../theme/themed-styles';
import { IconCircle, type IconName } from './icon';
import { StateChip, type StateChipProps } from './state-chip';
import { Text } from './text';

// Reanimated skips entering animations when the system's reduced-motion setting is on.
const FADE_IN = FadeIn.duration(200);

/** A longer title needs the card's full width, so its chip moves above it. */
const MAX_INLINE_TITLE_LENGTH = 36;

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
  const isStacked = hasLargeText || title.length > MAX_INLINE_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      {icon && !hasLargeText && <IconCircle name={icon} />}
      <View style={styles.headerText}>
        <View style={isStacked ? styles.stackedHeader : styles.header}>
          <Text variant="bodyStrong" style={!isStacked && styles.title}>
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
  stackedHeader: { flexDirection: 'column-reverse', gap: SPACING.xs },
  headerText: { flex: 1, alignSelf: 'center', gap: 2 },
  title: { flex: 1, minWidth: 0 },
  insetPanel: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
