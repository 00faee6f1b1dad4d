import { getKeysQueryKey } from '@foyer/api-client/keys';
import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../api/socket';

export function KeyUpdatesListener(): null {
  const queryClient = useQueryClient();
  useSocketEvent('keys:update', ({ communityId }) => {
    void queryClient.invalidateQueries({ queryKey: getKeysQueryKey(communityId) });
  });
  return null;
}
