import type {
  CreateNoticeInput,
  Notice,
  NoticeListQuery,
  UpdateNoticeInput,
} from '@foyer/contracts/notices';
import {
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { invalidateInbox } from './notifications';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const NOTICES_PATH = '/api/v1/communities/{communityId}/notices';
const NOTICE_PATH = '/api/v1/communities/{communityId}/notices/{noticeId}';
const CONTENT_FIELDS = ['kind', 'title', 'body', 'startsAt'] as const;

type NoticeKey = Pick<Notice, 'id' | 'communityId'>;

function getNoticeQueryKey({ id, communityId }: NoticeKey): QueryKey {
  return ['notices', communityId, 'detail', id];
}

function hasContent(notice: Notice, input: CreateNoticeInput): boolean {
  return CONTENT_FIELDS.every((name) => notice[name] === (input[name] ?? null));
}

/** Refreshes the lists, details, inbox items and Home, all of which show notices. */
export function invalidateNotices(queryClient: QueryClient, communityId: string): void {
  void queryClient.invalidateQueries({ queryKey: ['notices', communityId] });
  void invalidateInbox(queryClient, communityId);
}

export function useNotices(
  communityId: string,
  section: NoticeListQuery['section'],
): PagedQueryResult<Notice> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['notices', communityId, 'list', section],
    fetchPage: (cursor) =>
      api.GET(NOTICES_PATH, { params: { path: { communityId }, query: { section, cursor } } }),
  });
}

export function useNotice({ id, communityId }: NoticeKey): UseQueryResult<Notice> {
  const api = useApiClient();
  return useQuery({
    queryKey: getNoticeQueryKey({ id, communityId }),
    queryFn: () =>
      unwrapResponse(api.GET(NOTICE_PATH, { params: { path: { communityId, noticeId: id } } })),
  });
}

export function useCreateNotice(
  communityId: string,
): UseMutationResult<Notice, Error, CreateNoticeInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => {
      const notice = await unwrapResponse(
        api.POST(NOTICES_PATH, { params: { path: { communityId } }, body }),
      );
      if (hasContent(notice, body)) return notice;
      // An attempt whose response was lost has posted it, and the text was changed before this retry.
      return unwrapResponse(
        api.PATCH(NOTICE_PATH, { params: { path: { communityId, noticeId: notice.id } }, body }),
      );
    },
    onSuccess: () => invalidateNotices(queryClient, communityId),
    meta: { hasInlineError: true },
  });
}

export function useUpdateNotice({
  id,
  communityId,
}: NoticeKey): UseMutationResult<Notice, Error, UpdateNoticeInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.PATCH(NOTICE_PATH, { params: { path: { communityId, noticeId: id } }, body }),
      ),
    onSuccess: (notice) => {
      queryClient.setQueryData(getNoticeQueryKey(notice), notice);
      invalidateNotices(queryClient, communityId);
    },
    meta: { hasInlineError: true },
  });
}

export function useDeleteNotice({
  id,
  communityId,
}: NoticeKey): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE(NOTICE_PATH, { params: { path: { communityId, noticeId: id } } }),
    onSuccess: () => invalidateNotices(queryClient, communityId),
  });
}
