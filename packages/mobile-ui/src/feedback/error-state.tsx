import type { ReactElement } from 'react';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'That didn’t load',
  message = 'Check your connection and try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
