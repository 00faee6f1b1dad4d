import { invalidatePerks, invalidatePerksAndBalance } from '@foyer/api-client/perks-cache';
import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../api/socket';

export function PerksUpdatesListener(): null {
  const queryClient = useQueryClient();
  useSocketEvent('perks:update', ({ communityId }) => {
    void invalidatePerks(queryClient, communityId);
  });
  useSocketEvent('points:update', ({ communityId }) => {
    void invalidatePerksAndBalance(queryClient, communityId);
  });
  useSocketEvent('notification:push', ({ communityId, subject }) => {
    if (subject.kind === 'reward') void invalidatePerks(queryClient, communityId);
  });
  return null;
}
