import type {
  CreateDoorInput,
  Door,
  DoorOrderInput,
  UpdateDoorInput,
} from '@foyer/contracts/doors';
import type { PairingCode } from '@foyer/contracts/pairing';
import type { UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { getDeviceQueryKeys } from './kiosks';

const DOORS_PATH = '/api/v1/communities/{communityId}/doors';
const DOOR_PATH = `${DOORS_PATH}/{doorId}`;

function getParameters(door: Door): { path: { communityId: string; doorId: string } } {
  return { path: { communityId: door.communityId, doorId: door.id } };
}

export function useCreateDoor(
  communityId: string,
): UseMutationResult<Door, Error, CreateDoorInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(communityId), {
    mutationFn: (body) =>
      unwrapResponse(api.POST(DOORS_PATH, { params: { path: { communityId } }, body })),
    meta: { hasInlineError: true },
  });
}

export function useUpdateDoor(door: Door): UseMutationResult<Door, Error, UpdateDoorInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(door.communityId), {
    mutationFn: (body) =>
      unwrapResponse(api.PATCH(DOOR_PATH, { params: getParameters(door), body })),
    meta: { hasInlineError: true },
  });
}

export function useReorderDoors(
  communityId: string,
): UseMutationResult<unknown, Error, DoorOrderInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(communityId), {
    mutationFn: (body) =>
      api.PUT(`${DOORS_PATH}/order`, { params: { path: { communityId } }, body }),
    meta: { hasInlineError: true },
  });
}

export function useRetireDoor(door: Door): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(door.communityId), {
    mutationFn: () => api.DELETE(DOOR_PATH, { params: getParameters(door) }),
  });
}

export function useCreateDoorPairingCode(door: Door): UseMutationResult<PairingCode, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(door.communityId), {
    mutationFn: () =>
      unwrapResponse(api.POST(`${DOOR_PATH}/pairing-codes`, { params: getParameters(door) })),
  });
}

export function useUnpairController(door: Door): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getDeviceQueryKeys(door.communityId), {
    mutationFn: () => api.DELETE(`${DOOR_PATH}/controller`, { params: getParameters(door) }),
  });
}
