import { type ColorName, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconText({ icon, text, color = 'textMuted' }: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
