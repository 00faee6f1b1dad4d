import { getVideosQueryKey } from '@foyer/api-client/videos';
import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../api/socket';

export function VideoUpdatesListener(): null {
  const queryClient = useQueryClient();
  useSocketEvent('videos:update', ({ communityId }) => {
    void queryClient.invalidateQueries({ queryKey: getVideosQueryKey(communityId) });
  });
  return null;
}
