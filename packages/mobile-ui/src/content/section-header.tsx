import { MIN_TOUCH_TARGET, SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonAction } from '../actions/button';
import { TextButton } from '../actions/text-button';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} hasChevron />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    // Offsets the screen's gap, so that the header sits closer to its own section.
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1, paddingVertical: SPACING.xs },
});
