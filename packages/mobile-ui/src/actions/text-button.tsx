import { type ColorName, MIN_TOUCH_TARGET } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { MAX_FONT_SCALE } from '../theme/fonts';
import type { ButtonAction } from './button';
import { SpringPressable } from './spring-pressable';

interface TextButtonProps extends ButtonAction {
  color?: ColorName;
  /** Marks a link to another screen. */
  hasChevron?: boolean;
}

/** An action without horizontal padding, so that its label aligns with adjacent text. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  hasChevron,
}: TextButtonProps): ReactElement {
  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-forward" size={14} color={color} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  },
});
