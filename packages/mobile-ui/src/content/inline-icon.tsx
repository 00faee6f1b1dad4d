import { type ColorName, TYPE_SCALE } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMaxFontScale } from '../theme/font-scale';
import { MAX_FONT_SCALE } from '../theme/fonts';
import { Icon, type IconName } from './icon';

const ICON_SIZE = 18;

/** Stays centred on the first line of adjacent secondary text at every font scale. */
export function InlineIcon({ name, color }: { name: IconName; color: ColorName }): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, useMaxFontScale());
  const size = ICON_SIZE * Math.min(fontScale, MAX_FONT_SCALE.compact);
  return (
    <View style={[styles.line, { minHeight: TYPE_SCALE.secondary.lineHeight * fontScale }]}>
      <Icon name={name} size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', justifyContent: 'center' },
});
