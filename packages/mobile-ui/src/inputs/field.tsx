import { SPACING } from '@foyer/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/text';
import { useVoiceOverAnnouncement } from '../feedback/use-voice-over-announcement';
import { useHasLargeText } from '../theme/font-scale';

export interface FieldText {
  label?: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
}

interface FieldProps extends FieldText {
  counter?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, counter, children }: FieldProps): ReactElement {
  useVoiceOverAnnouncement(error);
  const hasLargeText = useHasLargeText();
  const message = error || hint;
  return (
    <View style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {message || counter ? (
        <View style={!hasLargeText && styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            accessibilityLiveRegion="polite"
            variant="secondary"
            color={error ? 'danger' : 'textMuted'}
            style={!hasLargeText && styles.message}
          >
            {message}
          </Text>
          {counter ? (
            <Text variant="secondary" color="textMuted" align="right">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  footer: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
