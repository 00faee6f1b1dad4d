import { type ColorName, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from './icon';
import { InlineIcon } from './inline-icon';
import { Text } from './text';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

export function IconText({
  icon,
  text,
  color = 'textMuted',
  numberOfLines,
}: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <InlineIcon name={icon} color={color} />
      <Text variant="secondary" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
