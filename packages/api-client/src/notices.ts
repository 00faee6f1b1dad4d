import type {
  CreateNoticeInput,
  Notice,
  NoticeListQuery,
  UpdateNoticeInput,
} from '@foyer/contracts/notices';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { getInboxQueryKeys } from './notifications';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const NOTICES_PATH = '/api/v1/communities/{communityId}/notices';
const NOTICE_PATH = '/api/v1/communities/{communityId}/notices/{noticeId}';
const CONTENT_FIELDS = ['kind', 'title', 'body', 'startsAt'] as const;

type NoticeKey = Pick<Notice, 'id' | 'communityId'>;

function hasContent(notice: Notice, input: CreateNoticeInput): boolean {
  return CONTENT_FIELDS.every((name) => notice[name] === (input[name] ?? null));
}

/** Lists, details, the inbox and Home, all of which show notices. */
export function getNoticeQueryKeys(communityId: string): QueryKey[] {
  return [['notices', communityId], ...getInboxQueryKeys(communityId)];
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
    queryKey: ['notices', communityId, 'detail', id],
    queryFn: () =>
      unwrapResponse(api.GET(NOTICE_PATH, { params: { path: { communityId, noticeId: id } } })),
  });
}

export function useCreateNotice(
  communityId: string,
): UseMutationResult<Notice, Error, CreateNoticeInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getNoticeQueryKeys(communityId), {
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
    meta: { hasInlineError: true },
  });
}

export function useUpdateNotice({
  id,
  communityId,
}: NoticeKey): UseMutationResult<Notice, Error, UpdateNoticeInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getNoticeQueryKeys(communityId), {
    mutationFn: (body) =>
      unwrapResponse(
        api.PATCH(NOTICE_PATH, { params: { path: { communityId, noticeId: id } }, body }),
      ),
    meta: { hasInlineError: true },
  });
}

/** `onDeleted` runs even if a refetch of the deleted notice has unmounted the caller. */
export function useDeleteNotice(
  { id, communityId }: NoticeKey,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getNoticeQueryKeys(communityId), {
    mutationFn: () => api.DELETE(NOTICE_PATH, { params: { path: { communityId, noticeId: id } } }),
    onSuccess: onDeleted,
  });
}
