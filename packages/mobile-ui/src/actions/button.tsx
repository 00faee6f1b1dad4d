import { type ColorName, MIN_TOUCH_TARGET, RADII, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { MAX_FONT_SCALE } from '../theme/fonts';
import { useTheme } from '../theme/theme-provider';
import { createThemedStyles } from '../theme/themed-styles';
import { SpringPressable } from './spring-pressable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'ghost' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  tonal: 'accent',
  ghost: 'accent',
  danger: 'danger',
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = disabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        disabled && variant !== 'ghost' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={size === 'small' ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.content}
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderCurve: 'continuous',
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.lg },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.md },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.accentSubtle, borderWidth: 1, borderColor: colors.border },
  ghost: {},
  danger: { backgroundColor: colors.dangerSubtle },
  disabled: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1, minWidth: 0 },
}));
