import type { NoticeReach, UnreadUnit } from '@foyer/contracts/notice-reach';
import type {
  CreateNoticeInput,
  ManagedNoticeQuery,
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
import { ApiError, hasErrorCode } from './api-error';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { EDIT_NOT_SAVED_ERROR } from './idempotent-request';
import { useInvalidatingMutation } from './invalidation';
import { getInboxQueryKeys } from './notifications';
import {
  type CountedPagedQueryResult,
  type PagedQueryResult,
  useCountedPagedQuery,
  usePagedQuery,
} from './paged-query';
import { POLLING_OPTIONS } from './polling';

const NOTICES_PATH = '/api/v1/communities/{communityId}/notices';
const NOTICE_PATH = '/api/v1/communities/{communityId}/notices/{noticeId}';
const CONTENT_FIELDS = [
  'kind',
  'title',
  'body',
  'startsAt',
  'endsAt',
  'location',
  'pictureId',
] as const;

type NoticeKey = Pick<Notice, 'id' | 'communityId'>;

function hasContent(notice: Notice, input: CreateNoticeInput): boolean {
  return CONTENT_FIELDS.every((name) => (notice[name] || null) === (input[name] || null));
}

function hasDelivery(
  notice: Notice,
  { buildings = [], isUrgent = false }: CreateNoticeInput,
): boolean {
  return (
    notice.isUrgent === isUrgent &&
    notice.buildings.length === buildings.length &&
    buildings.every((name) => notice.buildings.includes(name))
  );
}

export function getNoticeKeyPrefix(communityId: string): QueryKey {
  return ['notices', communityId];
}

/** Lists, details, the inbox and Home, all of which show notices. */
export function getNoticeQueryKeys(communityId: string): QueryKey[] {
  return [getNoticeKeyPrefix(communityId), ...getInboxQueryKeys(communityId)];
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

export function useManagedNotices(
  communityId: string,
  filter: Pick<ManagedNoticeQuery, 'section' | 'search' | 'sort'>,
): CountedPagedQueryResult<Notice> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: ['notices', communityId, 'managed', filter],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/managed-notices', {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
    // pushSent changes as emails and texts leave the outbox.
    ...POLLING_OPTIONS,
  });
}

export function useNoticeReach({ id, communityId }: NoticeKey): UseQueryResult<NoticeReach> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['notices', communityId, 'reach', id],
    queryFn: () =>
      unwrapResponse(
        api.GET(`${NOTICE_PATH}/reach`, { params: { path: { communityId, noticeId: id } } }),
      ),
    ...POLLING_OPTIONS,
  });
}

export function useUnreadUnits({ id, communityId }: NoticeKey): PagedQueryResult<UnreadUnit> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['notices', communityId, 'unread-units', id],
    fetchPage: () =>
      api.GET(`${NOTICE_PATH}/unread-units`, { params: { path: { communityId, noticeId: id } } }),
    staleTime: 0,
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
      if (!hasDelivery(notice, body)) throw new ApiError(EDIT_NOT_SAVED_ERROR);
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

export function useCancelNotice({
  id,
  communityId,
}: NoticeKey): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getNoticeQueryKeys(communityId), {
    mutationFn: () =>
      api.POST(`${NOTICE_PATH}/cancel`, { params: { path: { communityId, noticeId: id } } }),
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

/** Deletes each notice in turn, and stops at the first failure. */
export function useDeleteNotices(communityId: string): UseMutationResult<void, Error, string[]> {
  const api = useApiClient();
  return useInvalidatingMutation(getNoticeQueryKeys(communityId), {
    mutationFn: async (noticeIds) => {
      for (const noticeId of noticeIds) {
        try {
          await api.DELETE(NOTICE_PATH, { params: { path: { communityId, noticeId } } });
        } catch (error) {
          // Someone else, or an attempt whose response was lost, may have deleted it.
          if (!hasErrorCode(error, 'not_found')) throw error;
        }
      }
    },
  });
}
