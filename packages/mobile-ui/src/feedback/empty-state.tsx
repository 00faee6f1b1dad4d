import { SPACING, type Tone } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from '../actions/button';
import { IconCircle, type IconName } from '../content/icon';
import { Text } from '../content/text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  /** `tonal` on a screen that already has a primary button. */
  actionVariant?: 'primary' | 'tonal';
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  actionVariant,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} tone={tone} size={72} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant={actionVariant} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  text: { gap: SPACING.xxs, width: '100%', maxWidth: 320 },
  action: { minWidth: 160, marginTop: SPACING.xxs },
});
