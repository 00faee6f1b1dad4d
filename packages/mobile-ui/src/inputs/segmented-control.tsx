import { MIN_TOUCH_TARGET, RADII, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SpringPressable } from '../actions/spring-pressable';
import { Text } from '../content/text';
import { MAX_FONT_SCALE } from '../theme/fonts';
import { createThemedStyles } from '../theme/themed-styles';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'accent' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {option.label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xxs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.panel,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
