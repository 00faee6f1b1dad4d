import type {
  Notification,
  NotificationSettings,
  UpdateNotificationSettingInput,
} from '@foyer/contracts/notifications';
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
import { getHomeQueryKey } from './home';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const SETTINGS_QUERY_KEY = ['notification-settings'];

function getInboxQueryKey(communityId: string): QueryKey {
  return ['notifications', communityId];
}

/** Refreshes the inbox and Home's unread count. */
export async function invalidateInbox(
  queryClient: QueryClient,
  communityId: string,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getInboxQueryKey(communityId) }),
    queryClient.invalidateQueries({ queryKey: getHomeQueryKey(communityId) }),
  ]);
}

export function useNotifications(communityId: string): PagedQueryResult<Notification> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getInboxQueryKey(communityId),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/notifications', {
        params: { path: { communityId }, query: { cursor } },
      }),
  });
}

export function useMarkNotificationRead(): UseMutationResult<unknown, Error, Notification> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, communityId }) =>
      api.POST('/api/v1/communities/{communityId}/notifications/{notificationId}/read', {
        params: { path: { communityId, notificationId: id } },
      }),
    onSuccess: (_response, { communityId }) => invalidateInbox(queryClient, communityId),
    // A failure shows as the item staying unread.
    meta: { hasInlineError: true },
  });
}

export function useMarkInboxRead(communityId: string): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/communities/{communityId}/notifications/read', {
        params: { path: { communityId } },
      }),
    onSuccess: () => invalidateInbox(queryClient, communityId),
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
