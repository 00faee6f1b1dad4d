import { getErrorReason } from '@foyer/api-client/api-error';
import { Banner } from '@foyer/web-ui/banner';
import { Card } from '@foyer/web-ui/card';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { Skeleton } from '@foyer/web-ui/skeleton';
import { useLingui } from '@lingui/react';
import { CloudOff } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { RetryButton } from './retry-button';

const SKELETON_WIDTH_CLASSES = ['w-1/4', 'w-full', 'w-5/6', 'w-11/12', 'w-2/3'];

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

function LoadingCard(): ReactElement {
  const { i18n } = useLingui();
  return (
    <Card
      variant="panel"
      role="status"
      aria-label={i18n.t('Loading')}
      aria-busy
      className="space-y-6"
    >
      {SKELETON_WIDTH_CLASSES.map((widthClass) => (
        <Skeleton key={widthClass} className={widthClass} />
      ))}
    </Card>
  );
}

/** Renders a skeleton, an error with Retry, or the data. A failed refetch keeps the last data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const { i18n } = useLingui();
  const { data, error } = query;
  const retryButton = <RetryButton query={query} />;

  if (data !== undefined) {
    return (
      <>
        {error && (
          <Banner tone="warning" title={i18n.t('This may be out of date')} action={retryButton}>
            {getErrorReason(error)}
          </Banner>
        )}
        {children(data)}
      </>
    );
  }
  if (!error) return <LoadingCard />;
  return (
    <EmptyCard
      icon={CloudOff}
      tone="danger"
      title={i18n.t('This didn’t load')}
      message={getErrorReason(error)}
      action={retryButton}
    />
  );
}
