import {
  APPROVAL_EXPLANATIONS,
  APPROVAL_LABELS,
  formatConflict,
  listApprovalChoices,
} from '@foyer/contracts/household-request-text';
import type { HouseholdDecision, HouseholdRequest } from '@foyer/contracts/household-requests';
import { Banner } from '@foyer/web-ui/banner';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import { RadioGroup } from '@foyer/web-ui/radio-group';
import { type ReactElement, useState } from 'react';

interface ApprovalDialogProps {
  request: HouseholdRequest;
  isApproving: boolean;
  onApprove: (decision: HouseholdDecision) => void;
  onClose: () => void;
}

export function ApprovalDialog({
  request,
  isApproving,
  onApprove,
  onClose,
}: ApprovalDialogProps): ReactElement {
  const [choiceId, setChoiceId] = useState<string>();
  const choices = listApprovalChoices(request);
  const choice = choices.find(({ id }) => id === choiceId);

  return (
    <ConfirmDialog
      title={`Approve ${request.displayName}?`}
      description={APPROVAL_EXPLANATIONS[request.kind]}
      confirmLabel={APPROVAL_LABELS[request.kind]}
      isDestructive={false}
      isConfirmDisabled={!choice}
      isLoading={isApproving}
      onConfirm={() => choice && onApprove(choice.decision)}
      onClose={onClose}
    >
      {request.conflicts.length > 0 && (
        <Banner tone="warning">{request.conflicts.map(formatConflict).join(' ')}</Banner>
      )}
      <RadioGroup
        label="Who is this?"
        name="choice"
        options={choices.map(({ id, label, description }) => ({ value: id, label, description }))}
        onChange={(event) => setChoiceId(event.target.value)}
      />
    </ConfirmDialog>
  );
}
