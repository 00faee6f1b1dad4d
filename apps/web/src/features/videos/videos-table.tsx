import { useVideoUploads } from '@foyer/api-client/videos';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatVideoDuration, VIDEO_STATE_CHIPS } from '@foyer/contracts/video-text';
import type { Video, VideoUploadQuery } from '@foyer/contracts/videos';
import type { EmptyStateProps } from '@foyer/web-ui/empty-state';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { TableColumn } from '@foyer/web-ui/table';
import { Film, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { PictureTitle } from '../photos/picture';
import { useCommunity } from '../portal/community-context';
import { VideoPanel } from './video-panel';

const NO_MATCHES: EmptyStateProps = {
  icon: SearchX,
  title: 'No matching videos',
  message: 'Try another word of the title.',
};
const NO_VIDEOS: EmptyStateProps = {
  icon: Film,
  title: 'No videos yet',
  message: 'Choose Upload video to share a tour, a how-to or an update.',
};

interface VideosTableProps {
  filter: Partial<Pick<VideoUploadQuery, 'search' | 'sort'>>;
}

export function VideosTable({ filter }: VideosTableProps): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const query = useVideoUploads(communityId, filter);
  const selectedId = useSearchParam('video');
  const selectedVideo = query.data?.find(({ id }) => id === selectedId);

  const columns: TableColumn<Video>[] = [
    {
      header: 'Video',
      stackedAs: 'title',
      className: 'w-1/2',
      renderCell: ({ posterUrl, title }) => (
        <PictureTitle
          picture={posterUrl ? { thumbnailUrl: posterUrl } : null}
          icon={Film}
          title={title}
        />
      ),
    },
    { header: 'Uploaded', renderCell: ({ createdAt }) => formatDateTime(createdAt, timezone) },
    {
      header: 'Length',
      renderCell: ({ durationS }) => durationS !== null && formatVideoDuration(durationS),
    },
    {
      header: 'Status',
      stackedAs: 'status',
      className: 'w-32',
      renderCell: ({ state }) => (
        <StateChip tone={VIDEO_STATE_CHIPS[state].tone}>{VIDEO_STATE_CHIPS[state].label}</StateChip>
      ),
    },
  ];

  return (
    <>
      <QueryTable
        label="Videos"
        query={query}
        columns={columns}
        totalLabel={formatCount(query.totalCount, 'video')}
        empty={filter.search ? NO_MATCHES : NO_VIDEOS}
        onRowSelect={({ id }) => setSearchParam('video', id)}
      />
      {selectedVideo && (
        <VideoPanel video={selectedVideo} onClose={() => setSearchParam('video', '')} />
      )}
    </>
  );
}
