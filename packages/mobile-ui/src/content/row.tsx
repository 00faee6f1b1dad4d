import { RADII, SPACING, type Tone } from '@foyer/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useHasLargeText } from '../theme/font-scale';
import { useTheme } from '../theme/theme-provider';
import { createThemedStyles } from '../theme/themed-styles';
import { Card } from './card';
import { Icon, IconCircle, type IconName } from './icon';
import { Text } from './text';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Tints the icon. `danger` also colours the title. */
  tone?: Tone;
}

function RowContent({
  title,
  subtitle,
  icon,
  tone,
  value,
}: RowContentProps & Pick<RowProps, 'value'>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const valueText = value ? (
    <Text variant="secondary" color="textMuted">
      {value}
    </Text>
  ) : null;
  return (
    <>
      {icon && !hasLargeText && <IconCircle name={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
    </>
  );
}

interface RowProps extends RowContentProps {
  /** Short text at the end of the row, or below the title at large font sizes. */
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Row({
  trailing,
  onPress,
  isSelected,
  disabled,
  accessibilityLabel,
  ...contentProps
}: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <RowContent {...contentProps} />

      {trailing ? <View>{trailing}</View> : null}
    </>
  );
  if (!onPress) {
    return (
      <View
        accessible={Boolean(accessibilityLabel)}
        aria-label={accessibilityLabel}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  const hasChevron = trailing === undefined && isSelected === undefined;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {content}
      {isSelected && <Icon name="checkmark" color="accent" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <RowContent {...contentProps} />
      <Switch
        accessibilityLabel={contentProps.title}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        hitSlop={SPACING.xs}
        trackColor={{ false: colors.borderStrong, true: colors.accent }}
        ios_backgroundColor={colors.borderStrong}
        thumbColor={colors.onOverlay}
        style={styles.switch}
      />
    </View>
  );
}

/** Every row draws its own top divider, and the group clips the first one. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { padding: 0 },
  clip: { overflow: 'hidden', borderRadius: RADII.card - 1 },
  rows: { marginTop: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.5 },
  text: { flex: 1, gap: 2 },
  // Switch defaults to alignSelf: 'flex-start' on iOS.
  switch: { alignSelf: 'center' },
}));
