import {
  useDecideHouseholdRequest,
  useHouseholdRequest,
} from '@foyer/api-client/household-requests';
import type { HouseholdRequestState } from '@foyer/contracts/household-requests';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import {
  Button,
  Card,
  CardHeader,
  confirmAction,
  DetailScreen,
  Row,
  RowGroup,
  Text,
} from '@foyer/mobile-ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { REQUEST_CHIPS } from './request-chips';

const STATE_EXPLANATIONS: Record<HouseholdRequestState, string> = {
  pending:
    'Approving emails them an invite. Once they join, they open the same doors as the rest of the household.',
  approved: 'This request was approved. They can join with the code in their email.',
  declined: 'This request was declined, and no invite was sent.',
};

function DecisionButtons({ householdRequestId }: { householdRequestId: string }): ReactElement {
  const decision = useDecideHouseholdRequest(
    useCurrentMembership().communityId,
    householdRequestId,
  );
  const pendingState = decision.isPending ? decision.variables : undefined;

  async function declineRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Decline this request?',
      message: 'The resident is told, and no invite is sent.',
      confirmLabel: 'Decline',
    });
    if (isConfirmed) decision.mutate('declined');
  }

  return (
    <>
      <Button
        label="Approve and invite"
        isLoading={pendingState === 'approved'}
        disabled={pendingState === 'declined'}
        onPress={() => decision.mutate('approved')}
      />
      <Button
        label="Decline"
        variant="secondary"
        isLoading={pendingState === 'declined'}
        disabled={pendingState === 'approved'}
        onPress={declineRequest}
      />
    </>
  );
}

export function HouseholdRequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { community } = useCurrentMembership();
  const query = useHouseholdRequest(community.id, id);

  return (
    <ScreenLoader
      title="Household request"
      notFoundTitle="This request is no longer available"
      query={query}
    >
      {(request) => (
        <DetailScreen
          onRefresh={query.refetch}
          footer={request.state === 'pending' && <DecisionButtons householdRequestId={id} />}
        >
          <Card>
            <CardHeader
              title={request.displayName}
              subtitle={request.email}
              chip={REQUEST_CHIPS[request.state]}
            />
          </Card>
          <RowGroup>
            <Row
              title={formatUnitName(request.unit)}
              subtitle={community.name}
              icon="home-outline"
            />
            <Row
              title={`Asked by ${request.requesterName}`}
              subtitle={formatDateTime(request.createdAt, community.timezone)}
              icon="person-outline"
            />
          </RowGroup>
          <Text variant="secondary" color="textMuted">
            {STATE_EXPLANATIONS[request.state]}
          </Text>
        </DetailScreen>
      )}
    </ScreenLoader>
  );
}
