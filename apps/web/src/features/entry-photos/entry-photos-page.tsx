'use client';

import { useKiosks } from '@foyer/api-client/kiosks';
import { type RecallFilter, recallFilterSchema } from '@foyer/contracts/entry-photos';
import { ENTRY_PHOTO_RETENTION_DAYS } from '@foyer/contracts/visits';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Card } from '@foyer/web-ui/card';
import { EmptyState } from '@foyer/web-ui/empty-state';
import { PageHeader } from '@foyer/web-ui/page-header';
import { PressGuard } from '@foyer/web-ui/press-guard';
import { Tablet } from 'lucide-react';
import Link from 'next/link';
import { useSearchParams } from 'next/navigation';
import { type ReactElement, useState } from 'react';
import { QueryView } from '../../components/query-view';
import { setSearchParams } from '../../components/search-params';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { PhotoGrid } from './photo-grid';
import { RecallForm } from './recall-form';
import { RecallLog } from './recall-log';

export function EntryPhotosPage(): ReactElement {
  const community = useCommunity();
  const kiosksQuery = useKiosks(community.id, 'all', { staleTime: 0 });
  const searchParams = useSearchParams();
  const [submittedFilter, setSubmittedFilter] = useState<RecallFilter>();
  const filter = recallFilterSchema.safeParse(Object.fromEntries(searchParams)).data;
  const kiosk = kiosksQuery.data?.find(({ id }) => id === filter?.kioskId);
  const isOpenedByLink = filter && !searchParams.has('submittedAt');

  function submitRecall(newFilter: RecallFilter): void {
    setSubmittedFilter(newFilter);
    // submittedAt makes a repeated submission a new recall, with newly signed photo URLs.
    setSearchParams({ ...newFilter, submittedAt: String(Date.now()) });
  }

  return (
    <>
      <PageHeader
        title="Entry photos"
        description={`Kiosks take a photo at each visit, which is kept for ${ENTRY_PHOTO_RETENTION_DAYS} days. ${formatTimeZoneNote(community.timezone)}`}
      />
      <QueryView query={kiosksQuery}>
        {(kiosks) => (
          <Card variant="panel">
            {kiosks.length > 0 ? (
              <PressGuard contentKey={submittedFilter}>
                <RecallForm
                  key={isOpenedByLink ? searchParams.toString() : undefined}
                  kiosks={kiosks}
                  initialFilter={kiosk && filter}
                  onSubmit={submitRecall}
                />
              </PressGuard>
            ) : (
              <EmptyState
                icon={Tablet}
                title="No kiosks yet"
                message="Once a kiosk is set up, you can look up its photos here."
                action={
                  <Link href="/manage/doors" className={getButtonClasses({ variant: 'secondary' })}>
                    Add a kiosk
                  </Link>
                }
              />
            )}
          </Card>
        )}
      </QueryView>
      {filter && kiosk && (
        <PhotoGrid key={searchParams.toString()} filter={filter} kioskName={kiosk.name} />
      )}
      <RecallLog />
    </>
  );
}
