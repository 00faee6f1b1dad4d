import type { PlayableVideo, Video, VideoUploadQuery } from '@foyer/contracts/videos';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import {
  type CountedPagedQueryResult,
  type PagedQueryResult,
  useCountedPagedQuery,
  usePagedQuery,
} from './paged-query';

/** The prefix of every video query of a community. */
export function getVideosQueryKey(communityId: string): QueryKey {
  return ['videos', communityId];
}

/** The videos that are ready to play. */
export function useVideos(communityId: string): PagedQueryResult<Video> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...getVideosQueryKey(communityId), 'ready'],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/videos', {
        params: { path: { communityId }, query: { cursor } },
      }),
  });
}

/** Videos in every state, for managers. */
export function useVideoUploads(
  communityId: string,
  filter?: Partial<Pick<VideoUploadQuery, 'search' | 'sort'>>,
): CountedPagedQueryResult<Video> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: [...getVideosQueryKey(communityId), 'uploads', filter],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/video-uploads', {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
  });
}

export function usePlayableVideo(
  communityId: string,
  videoId: string,
): UseQueryResult<PlayableVideo> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...getVideosQueryKey(communityId), 'playable', videoId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/videos/{videoId}', {
          params: { path: { communityId, videoId } },
        }),
      ),
    // A cached playbackUrl could have expired.
    gcTime: 0,
  });
}

export function useDeleteVideo(communityId: string): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation([getVideosQueryKey(communityId)], {
    mutationFn: (videoId) =>
      api.DELETE('/api/v1/communities/{communityId}/videos/{videoId}', {
        params: { path: { communityId, videoId } },
      }),
  });
}
