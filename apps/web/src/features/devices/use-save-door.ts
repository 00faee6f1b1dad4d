import { useUpdateDoor } from '@foyer/api-client/door-management';
import type { Door, UpdateDoorInput } from '@foyer/contracts/doors';
import { toast } from '@foyer/web-ui/toaster';

/** Returns a function that saves a form's changes to `door`. */
export function useSaveDoor(door: Door): (changes: UpdateDoorInput | undefined) => Promise<void> {
  const updateDoor = useUpdateDoor(door);
  return async (changes) => {
    if (changes) await updateDoor.mutateAsync(changes);
    toast.success('Door saved');
  };
}
