import type { PersonalPin, PersonalPinStatus } from '@foyer/contracts/pins';
import {
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { POLLING_OPTIONS } from './polling';

const PIN_PATH = '/api/v1/communities/{communityId}/memberships/{membershipId}/pin';

interface PersonalPinControls {
  statusQuery: UseQueryResult<PersonalPinStatus>;
  /** The result of `createPin`, until someone replaces or removes that PIN. */
  newPin: PersonalPin | undefined;
  createPin: UseMutationResult<PersonalPin, Error, void>;
  removePin: UseMutationResult<unknown, Error, void>;
}

export function usePersonalPin(communityId: string, membershipId: string): PersonalPinControls {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = ['personal-pin', membershipId];
  const params = { path: { communityId, membershipId } };
  const statusQuery = useQuery({
    queryKey,
    queryFn: () => unwrapResponse(api.GET(PIN_PATH, { params })),
    ...POLLING_OPTIONS,
  });
  const createPin = useInvalidatingMutation([queryKey], {
    mutationFn: () => unwrapResponse(api.POST(PIN_PATH, { params })),
    // The PIN cannot be read again, so showing it must not depend on the refetch.
    onSuccess: ({ pin, ...status }) => queryClient.setQueryData(queryKey, status),
  });
  const removePin = useInvalidatingMutation([queryKey], {
    mutationFn: () => api.DELETE(PIN_PATH, { params }),
  });
  const isCurrentPin = createPin.data?.createdAt === statusQuery.data?.createdAt;
  return { statusQuery, newPin: isCurrentPin ? createPin.data : undefined, createPin, removePin };
}
