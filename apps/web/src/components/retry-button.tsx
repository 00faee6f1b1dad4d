import { Button } from '@foyer/web-ui/button';
import { useLingui } from '@lingui/react';
import { type ComponentProps, type ReactElement, useState } from 'react';

interface RetryButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'size'> {
  query: { refetch: () => unknown };
}

export function RetryButton({ query, ...buttonProps }: RetryButtonProps): ReactElement {
  const { i18n } = useLingui();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryQuery(): Promise<void> {
    setIsRetrying(true);
    await query.refetch();
    setIsRetrying(false);
  }

  return (
    <Button variant="secondary" isLoading={isRetrying} onClick={retryQuery} {...buttonProps}>
      {i18n.t('Retry')}
    </Button>
  );
}
