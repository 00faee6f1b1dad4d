import { invalidateNotices } from '@foyer/api-client/notices';
import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../api/socket';

export function NoticeUpdatesListener(): null {
  const queryClient = useQueryClient();
  useSocketEvent('notices:update', ({ communityId }) =>
    invalidateNotices(queryClient, communityId),
  );
  return null;
}
