import { type ColorName, MIN_TOUCH_TARGET, RADII, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { createThemedStyles } from '../theme/themed-styles';
import { SpringPressable } from './spring-pressable';

type IconButtonVariant = 'secondary' | 'primary' | 'ghost';

const MAX_BADGE_COUNT = 99;

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  secondary: 'text',
  primary: 'onAccent',
  ghost: 'text',
};

interface IconButtonProps {
  icon: IconName;
  /** The only text that screen readers get, so it should state `badgeCount` too. */
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  badgeCount = 0,
  disabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && variant === 'primary' && styles.disabled]}
    >
      <Icon name={icon} color={disabled ? 'borderStrong' : ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADII.full,
  },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  ghost: {},
  disabled: { backgroundColor: colors.surfaceMuted },
  badge: {
    position: 'absolute',
    top: -SPACING.xxs,
    right: -SPACING.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
