import { SPACING } from '@foyer/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../actions/button';
import { Banner } from '../feedback/banner';
import { useVoiceOverAnnouncement } from '../feedback/use-voice-over-announcement';
import { DetailScreen } from './detail-screen';

interface FormScreenProps {
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  /** A failure that belongs to no single field. It is shown above the button. */
  error?: string;
  hasNativeHeader?: boolean;
  children: ReactNode;
}

export function FormScreen({
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  error,
  hasNativeHeader,
  children,
}: FormScreenProps): ReactElement {
  useVoiceOverAnnouncement(error);
  return (
    <DetailScreen
      hasNativeHeader={hasNativeHeader}
      footer={
        <>
          {error ? <Banner tone="danger" message={error} /> : null}
          <Button
            label={submitLabel}
            onPress={onSubmit}
            isLoading={isSubmitting}
            disabled={isSubmitDisabled}
          />
        </>
      }
    >
      <View style={styles.fields}>{children}</View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});
