'use client';

import { useNotice } from '@foyer/api-client/notices';
import type { PostSort } from '@foyer/contracts/notices';
import { MAX_POST_SEARCH_LENGTH, POST_SORTS } from '@foyer/contracts/notices';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Tabs } from '@foyer/web-ui/tabs';
import { Plus, Upload } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { FilterBar, SearchFilter, SortSelect } from '../../components/filter-bar';
import { QueryView } from '../../components/query-view';
import { setSearchParam, useEnumSearchParam } from '../../components/search-params';
import { CheckInPoster } from '../event-check-ins/check-in-poster';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { UploadVideoDialog } from '../videos/upload-video-dialog';
import { VideosTable } from '../videos/videos-table';
import { DoorSlipsView } from './door-slips-view';
import { NewNoticeDialog } from './notice-dialogs';
import { NoticePanel } from './notice-panel';
import { NoticesTable } from './notices-table';

const TAB_NAMES = ['notices', 'events', 'videos'] as const;

const SORT_LABELS: Record<PostSort, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  title: 'By title',
};
/** Without a sort, the API lists events by their start. */
const EVENT_SORT_LABELS = { '': 'Soonest first', ...SORT_LABELS };

function PrintView({
  noticeId,
  documentName,
}: {
  noticeId: string;
  documentName: string;
}): ReactElement {
  const query = useNotice({ id: noticeId, communityId: useCommunity().id });
  const Document = documentName === 'check-in' ? CheckInPoster : DoorSlipsView;
  return <QueryView query={query}>{(notice) => <Document notice={notice} />}</QueryView>;
}

export function PostsPage(): ReactElement {
  const {
    search,
    sort: requestedSort,
    post: noticeId,
    print: documentName,
  } = Object.fromEntries(useSearchParams());
  const tab = useEnumSearchParam('tab', TAB_NAMES);
  const sort = POST_SORTS.find((name) => name === requestedSort);
  const filter = { search, sort };
  const canManageVideos = useHasPermission('videos.manage');
  if (noticeId && documentName)
    return <PrintView noticeId={noticeId} documentName={documentName} />;

  const tabs = [
    {
      value: 'notices',
      label: 'Notices',
      content: <NoticesTable section="notices" filter={filter} />,
    },
    {
      value: 'events',
      label: 'Events',
      content: <NoticesTable section="upcoming_events" filter={filter} />,
    },
  ];
  if (canManageVideos) {
    tabs.push({ value: 'videos', label: 'Videos', content: <VideosTable filter={filter} /> });
  }

  return (
    <>
      <PageHeader
        title="Posts"
        description="What residents see under Community in the app."
        actions={
          <>
            {canManageVideos && (
              <DialogButton
                icon={<Upload aria-hidden />}
                renderDialog={(onClose) => <UploadVideoDialog onClose={onClose} />}
              >
                Upload video
              </DialogButton>
            )}
            <DialogButton
              variant="primary"
              icon={<Plus aria-hidden />}
              renderDialog={(onClose) => (
                <NewNoticeDialog kind={tab === 'events' ? 'event' : 'general'} onClose={onClose} />
              )}
            >
              New post
            </DialogButton>
          </>
        }
      />
      <FilterBar>
        <SearchFilter
          label="Search posts"
          placeholder="Title, message or place"
          maxLength={MAX_POST_SEARCH_LENGTH}
        />
        {tab === 'events' ? (
          <SortSelect value={sort ?? ''} labels={EVENT_SORT_LABELS} />
        ) : (
          <SortSelect value={sort ?? 'newest'} labels={SORT_LABELS} />
        )}
      </FilterBar>
      <Tabs
        label="Kinds of post"
        tabs={tabs}
        value={tabs.find(({ value }) => value === tab)?.value ?? 'notices'}
        onValueChange={(value) => setSearchParam('tab', value)}
      />
      {noticeId && <NoticePanel noticeId={noticeId} onClose={() => setSearchParam('post', '')} />}
    </>
  );
}
