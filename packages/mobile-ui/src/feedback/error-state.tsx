import { i18n } from '@foyer/contracts/i18n';
import type { ReactElement } from 'react';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = i18n.t('That didn’t load'),
  message = i18n.t('Check your connection and try again.'),
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={title}
      message={message}
      action={{ label: i18n.t('Retry'), onPress: onRetry }}
    />
  );
}
