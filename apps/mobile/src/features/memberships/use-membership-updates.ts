import { MEMBERSHIPS_QUERY_KEY } from '@foyer/api-client/memberships';
import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../api/socket';

export function useMembershipUpdates(): void {
  const queryClient = useQueryClient();
  useSocketEvent('memberships:update', () => {
    void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY });
  });
}
