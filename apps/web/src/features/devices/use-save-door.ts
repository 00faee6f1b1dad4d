import { useUpdateDoor } from '@foyer/api-client/door-management';
import type { Door, UpdateDoorInput } from '@foyer/contracts/doors';
import { toast } from '@foyer/web-ui/toaster';

/** Returns the submit handler of a dialog that edits `door`. */
export function useSaveDoor(
  door: Door,
  onSaved: () => void,
): (changes: UpdateDoorInput | undefined) => Promise<void> {
  const updateDoor = useUpdateDoor(door);
  return async (changes) => {
    if (changes) await updateDoor.mutateAsync(changes);
    toast.success('Door saved');
    onSaved();
  };
}
