import {
  useDecideHouseholdRequest,
  usePendingHouseholdRequests,
} from '@foyer/api-client/household-requests';
import {
  APPROVAL_LABELS,
  DECLINE_EXPLANATIONS,
  formatConflict,
  formatRequestSummary,
  listApprovalChoices,
} from '@foyer/contracts/household-request-text';
import type { HouseholdRequest } from '@foyer/contracts/household-requests';
import { formatTimeAgo } from '@foyer/contracts/time-format';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { toast } from '@foyer/web-ui/toaster';
import { UserPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { LoadMoreButton } from '../../components/load-more-button';
import { formatPhone } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { ApprovalDialog } from './approval-dialog';

function showApproval({ kind, state, displayName, email }: HouseholdRequest): void {
  if (state !== 'approved') return;
  toast.success(
    kind === 'invite' ? `Sending an invite to ${email}` : `${displayName} is now a resident`,
  );
}

function RequestItem({ request }: { request: HouseholdRequest }): ReactElement {
  const community = useCommunity();
  const decision = useDecideHouseholdRequest(community.id, request.id, showApproval);
  const isApproving = decision.isPending && decision.variables.state === 'approved';
  const details = [
    request.email,
    formatPhone(request.phone),
    formatTimeAgo(request.createdAt, community.timezone),
  ];

  return (
    <li className="flex flex-wrap items-center gap-3 text-sm">
      <IconCircle icon={UserPlus} className="max-sm:hidden" />
      <div className="min-w-0 flex-1 basis-60">
        <p className="font-semibold">{formatRequestSummary(request)}</p>
        <p className="text-text-muted">{details.filter(Boolean).join(' · ')}</p>
        {request.conflicts.map((conflict) => (
          <p key={conflict.id} className="font-semibold text-warning">
            {formatConflict(conflict)}
          </p>
        ))}
      </div>
      <div className="flex flex-wrap gap-3 max-sm:w-full max-sm:*:grow">
        <ConfirmedActionButton
          label="Decline"
          buttonProps={{ disabled: isApproving }}
          title="Decline this request?"
          description={DECLINE_EXPLANATIONS[request.kind]}
          successMessage="Request declined"
          onConfirm={() => decision.mutateAsync({ state: 'declined' })}
        />
        {listApprovalChoices(request).length > 0 ? (
          <DialogButton
            variant="tonal"
            renderDialog={(onClose) => (
              <ApprovalDialog
                request={request}
                isApproving={isApproving}
                onApprove={decision.mutate}
                onClose={onClose}
              />
            )}
          >
            Review
          </DialogButton>
        ) : (
          <Button
            variant="tonal"
            isLoading={isApproving}
            onClick={() => decision.mutate({ state: 'approved' })}
          >
            {APPROVAL_LABELS[request.kind]}
          </Button>
        )}
      </div>
    </li>
  );
}

export function PendingRequests(): ReactElement | null {
  const query = usePendingHouseholdRequests(useCommunity().id);
  if (!query.data?.length) return null;
  return (
    <Card variant="panel" className="space-y-3">
      <h2 className="font-bold">Household requests</h2>
      <ul className="space-y-3">
        {query.data.map((request) => (
          <RequestItem key={request.id} request={request} />
        ))}
      </ul>
      {query.hasNextPage && <LoadMoreButton query={query} />}
    </Card>
  );
}
