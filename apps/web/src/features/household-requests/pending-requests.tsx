import {
  useDecideHouseholdRequest,
  usePendingHouseholdRequests,
} from '@foyer/api-client/household-requests';
import type { HouseholdRequest } from '@foyer/contracts/household-requests';
import { formatTimeAgo } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { toast } from '@foyer/web-ui/toaster';
import { UserPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { LoadMoreButton } from '../../components/load-more-button';
import { useCommunity } from '../portal/community-context';

function showApproval({ state, email }: HouseholdRequest): void {
  if (state === 'approved') toast.success(`Sending an invite to ${email}`);
}

function RequestItem({ request }: { request: HouseholdRequest }): ReactElement {
  const community = useCommunity();
  const decision = useDecideHouseholdRequest(community.id, request.id, showApproval);
  const isApproving = decision.isPending && decision.variables === 'approved';

  return (
    <li className="flex flex-wrap items-center gap-3 text-sm">
      <IconCircle icon={UserPlus} className="max-sm:hidden" />
      <div className="min-w-0 flex-1 basis-60">
        <p className="font-semibold">
          {request.requesterName} asks to add {request.displayName} to{' '}
          {formatUnitName(request.unit)}
        </p>
        <p className="text-text-muted">
          {request.email} · {formatTimeAgo(request.createdAt, community.timezone)}
        </p>
      </div>
      <div className="flex flex-wrap gap-3 max-sm:w-full max-sm:*:grow">
        <ConfirmedActionButton
          label="Decline"
          buttonProps={{ disabled: isApproving }}
          title="Decline this request?"
          description="The resident is told, and no invite is sent."
          successMessage="Request declined"
          onConfirm={() => decision.mutateAsync('declined')}
        />
        <Button variant="tonal" isLoading={isApproving} onClick={() => decision.mutate('approved')}>
          Approve and invite
        </Button>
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
