import type { CreateDoorInput, Door, UpdateDoorInput } from '@foyer/contracts/doors';
import type { PairingCode } from '@foyer/contracts/pairing';
import type { UseMutationResult } from '@tanstack/react-query';
import { useDeviceMutation } from './device-mutation';

const DOOR_PATH = '/api/v1/communities/{communityId}/doors/{doorId}';

function getParameters(door: Door): { path: { communityId: string; doorId: string } } {
  return { path: { communityId: door.communityId, doorId: door.id } };
}

export function useCreateDoor(
  communityId: string,
): UseMutationResult<Door, Error, CreateDoorInput> {
  return useDeviceMutation(
    communityId,
    (api, body) =>
      api.POST('/api/v1/communities/{communityId}/doors', {
        params: { path: { communityId } },
        body,
      }),
    { hasInlineError: true },
  );
}

export function useUpdateDoor(door: Door): UseMutationResult<Door, Error, UpdateDoorInput> {
  return useDeviceMutation(
    door.communityId,
    (api, body) => api.PATCH(DOOR_PATH, { params: getParameters(door), body }),
    { hasInlineError: true },
  );
}

export function useRetireDoor(door: Door): UseMutationResult<unknown, Error, void> {
  return useDeviceMutation(door.communityId, (api) =>
    api.DELETE(DOOR_PATH, { params: getParameters(door) }),
  );
}

export function useCreateDoorPairingCode(door: Door): UseMutationResult<PairingCode, Error, void> {
  return useDeviceMutation(door.communityId, (api) =>
    api.POST(`${DOOR_PATH}/pairing-codes`, { params: getParameters(door) }),
  );
}

export function useUnpairController(door: Door): UseMutationResult<unknown, Error, void> {
  return useDeviceMutation(door.communityId, (api) =>
    api.DELETE(`${DOOR_PATH}/controller`, { params: getParameters(door) }),
  );
}
