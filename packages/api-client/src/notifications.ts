import type {
  Notification,
  NotificationSettings,
  UpdateNotificationSettingInput,
} from '@foyer/contracts/notifications';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { type ApiClient, unwrapResponse } from './client';
import { useApiClient } from './context';
import { getHomeQueryKey } from './home';
import { useInvalidatingMutation } from './invalidation';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const SETTINGS_QUERY_KEY = ['notification-settings'];

function getListQueryKey(communityId: string): QueryKey {
  return ['notifications', communityId];
}

/** The inbox, and Home for its unread count. */
export function getInboxQueryKeys(communityId: string): QueryKey[] {
  return [getListQueryKey(communityId), getHomeQueryKey(communityId)];
}

export function useNotifications(communityId: string): PagedQueryResult<Notification> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getListQueryKey(communityId),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/notifications', {
        params: { path: { communityId }, query: { cursor } },
      }),
  });
}

/** The first page of the user's inbox in each of their communities. */
export async function fetchLatestNotifications(api: ApiClient): Promise<Notification[]> {
  const memberships = await unwrapResponse(api.GET('/api/v1/memberships'));
  const pages = await Promise.all(
    memberships.items.map(({ communityId }) =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/notifications', {
          params: { path: { communityId } },
        }),
      ),
    ),
  );
  return pages.flatMap((page) => page.items);
}

export function useMarkNotificationRead({
  id,
  communityId,
}: Notification): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getInboxQueryKeys(communityId), {
    mutationFn: () =>
      api.POST('/api/v1/communities/{communityId}/notifications/{notificationId}/read', {
        params: { path: { communityId, notificationId: id } },
      }),
    // A failure shows as the item staying unread.
    meta: { hasInlineError: true },
  });
}

export function useMarkInboxRead(communityId: string): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getInboxQueryKeys(communityId), {
    mutationFn: () =>
      api.POST('/api/v1/communities/{communityId}/notifications/read', {
        params: { path: { communityId } },
      }),
  });
}

export function useMarkSubjectRead(communityId: string): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation(getInboxQueryKeys(communityId), {
    mutationFn: (subjectId) =>
      api.POST('/api/v1/communities/{communityId}/notifications/read', {
        params: { path: { communityId }, query: { subjectId } },
      }),
    meta: { hasInlineError: true },
  });
}

export function useRegisterPushToken(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (token) => api.PUT('/api/v1/push-token', { body: { token } }),
    meta: { hasInlineError: true },
  });
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const api = useApiClient();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/api/v1/notification-settings')),
  });
}

export function useUpdateNotificationSetting(): UseMutationResult<
  NotificationSettings,
  Error,
  UpdateNotificationSettingInput
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.PATCH('/api/v1/notification-settings', { body })),
    onSuccess: async (settings) => {
      // Settings that were requested before the write would overwrite its result.
      await queryClient.cancelQueries({ queryKey: SETTINGS_QUERY_KEY });
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
    },
    // Mutations of one scope run in order, so the last change of a switch is the one that is saved.
    scope: { id: 'notification-settings' },
  });
}
