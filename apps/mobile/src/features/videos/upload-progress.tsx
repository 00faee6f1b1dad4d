import { Button, Card, CardHeader, ProgressBar } from '@foyer/mobile-ui';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

interface UploadProgressProps {
  progress: number;
  onCancel: () => void;
}

export function UploadProgress({ progress, onCancel }: UploadProgressProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Card>
      <CardHeader
        title="Uploading"
        subtitle="Keep Foyer open until it finishes."
        chip={{ label: `${Math.floor(progress * 100)}%`, tone: 'accent' }}
      />
      <ProgressBar progress={progress} accessibilityLabel="Upload progress" />
      <Button variant="secondary" size="small" label="Cancel upload" onPress={onCancel} />
    </Card>
  );
}
