import { MAX_ACCEPTED_CHANGES, type RosterChange } from '@foyer/contracts/roster-changes';
import { Button } from '@foyer/web-ui/button';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import { toast } from '@foyer/web-ui/toaster';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { formatCount, formatNumber } from '../../components/text-format';

interface ApplyButtonProps
  extends Pick<ComponentProps<typeof Button>, 'children' | 'disabled' | 'isLoading'> {
  selectedChanges: RosterChange[];
  removalWarning: string | null;
  onApply: (acceptedChangeIds: string[]) => void;
}

/** Asks once more before move-outs from a roster that would remove a large share. */
export function ApplyButton({
  selectedChanges,
  removalWarning,
  onApply,
  ...buttonProps
}: ApplyButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const moveOutCount = selectedChanges.filter(({ kind }) => kind === 'move_out').length;

  function applyChanges(): void {
    setIsConfirming(false);
    onApply(selectedChanges.map(({ id }) => id));
  }

  function handleClick(): void {
    if (selectedChanges.length > MAX_ACCEPTED_CHANGES) {
      toast.error(`Tick up to ${formatNumber(MAX_ACCEPTED_CHANGES)} changes at a time`);
    } else if (removalWarning && moveOutCount > 0) {
      setIsConfirming(true);
    } else {
      applyChanges();
    }
  }

  return (
    <>
      <Button {...buttonProps} onClick={handleClick} />
      {isConfirming && (
        <ConfirmDialog
          title={`Move out ${formatCount(moveOutCount, 'resident')}?`}
          description="A move-out cannot be undone. Anyone removed by mistake will need a new invite."
          confirmLabel="Move them out"
          onConfirm={applyChanges}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
