import { MIN_TOUCH_TARGET, RADII, SPACING } from '@foyer/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SpringPressable } from '../actions/spring-pressable';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { createThemedStyles } from '../theme/themed-styles';
import { Field, type FieldText } from './field';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  accessibilityRole?: 'radio' | 'checkbox';
}

function ChoiceChip({
  label,
  icon,
  isSelected,
  onPress,
  accessibilityRole = 'radio',
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const iconName = isSelected ? 'checkmark' : icon;
  return (
    <SpringPressable
      accessibilityRole={accessibilityRole}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

interface ChipLayoutProps extends FieldText {
  /** One horizontally scrolling line that extends to the screen's edges, for filters. */
  isScrollable?: boolean;
}

function ChipLayout({
  isScrollable,
  children,
  ...fieldText
}: ChipLayoutProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Field {...fieldText}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.wrapped}>{children}</View>
      )}
    </Field>
  );
}

interface ChipGroupProps<Value> extends ChipLayoutProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  ...layoutProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <ChipLayout {...layoutProps}>
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipLayout>
  );
}

interface MultiChipGroupProps<Value> extends ChipLayoutProps {
  options: readonly ChoiceOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends string | number>({
  options,
  values,
  onChange,
  ...layoutProps
}: MultiChipGroupProps<Value>): ReactElement {
  function toggleValue(toggledValue: Value): void {
    const otherValues = values.filter((value) => value !== toggledValue);
    onChange(values.includes(toggledValue) ? otherValues : [...values, toggledValue]);
  }

  return (
    <ChipLayout {...layoutProps}>
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          accessibilityRole="checkbox"
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </ChipLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  label: { flexShrink: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  scrollView: { marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
}));
