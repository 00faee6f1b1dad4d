import { Button, Card, CardHeader, ProgressBar } from '@foyer/mobile-ui';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { setBackgroundTask } from '../../background-tasks';

interface UploadProgressProps {
  progress: number;
  onCancel: () => void;
}

export function UploadProgress({ progress, onCancel }: UploadProgressProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // Android has no background upload session, and freezes an app that runs no service.
  const adapters = useAdapters();
  useEffect(() => {
    void setBackgroundTask(adapters, 'upload', ['dataSync']);
    return () => void setBackgroundTask(adapters, 'upload', []);
  }, [adapters]);

  return (
    <Card>
      <CardHeader
        title="Uploading"
        subtitle="Keep Foyer open until it finishes."
        chip={{ label: `${Math.floor(progress * 100)}%`, tone: 'info' }}
      />
      <ProgressBar progress={progress} accessibilityLabel="Upload progress" />
      <Button variant="secondary" size="small" label="Cancel upload" onPress={onCancel} />
    </Card>
  );
}
