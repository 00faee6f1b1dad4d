import { RADII, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SpringPressable } from '../actions/spring-pressable';
import { createThemedStyles } from '../theme/themed-styles';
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
  return (
    <View style={styles.header}>
      {icon && <IconCircle name={icon} />}
      <View style={styles.headerText}>
        <View style={styles.header}>
          <Text variant="bodyStrong" style={styles.title}>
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
  headerText: { flex: 1, alignSelf: 'center', gap: 2 },
  title: { flex: 1, minWidth: 0 },
  insetPanel: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
