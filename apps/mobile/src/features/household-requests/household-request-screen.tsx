import {
  useDecideHouseholdRequest,
  useHouseholdRequest,
} from '@foyer/api-client/household-requests';
import {
  APPROVAL_EXPLANATIONS,
  APPROVAL_LABELS,
  DECLINE_EXPLANATIONS,
  formatConflict,
  listApprovalChoices,
} from '@foyer/contracts/household-request-text';
import type { HouseholdDecision, HouseholdRequest } from '@foyer/contracts/household-requests';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import {
  Banner,
  Button,
  Card,
  CardHeader,
  confirmAction,
  DetailScreen,
  Row,
  RowGroup,
  SectionHeader,
  Text,
} from '@foyer/mobile-ui';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { getRequestChip } from './request-chips';

function explainState({ kind, state }: HouseholdRequest): string {
  if (state === 'pending') return APPROVAL_EXPLANATIONS[kind];
  if (state === 'declined') return 'This request was declined, and nobody was added.';
  return kind === 'invite'
    ? 'This request was approved. They can join with the code in their email.'
    : 'This request was approved, and they are now a resident.';
}

interface DecisionButtonsProps {
  request: HouseholdRequest;
  /** undefined until the manager has said who the person is. */
  approval: HouseholdDecision | undefined;
}

function DecisionButtons({ request, approval }: DecisionButtonsProps): ReactElement {
  const decision = useDecideHouseholdRequest(useCurrentMembership().communityId, request.id);
  const pendingState = decision.isPending ? decision.variables.state : undefined;

  async function declineRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Decline this request?',
      message: DECLINE_EXPLANATIONS[request.kind],
      confirmLabel: 'Decline',
    });
    if (isConfirmed) decision.mutate({ state: 'declined' });
  }

  return (
    <>
      <Button
        label={APPROVAL_LABELS[request.kind]}
        isLoading={pendingState === 'approved'}
        disabled={!approval || pendingState === 'declined'}
        onPress={() => approval && decision.mutate(approval)}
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

function RequestDetails({
  request,
  onRefresh,
}: {
  request: HouseholdRequest;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { community } = useCurrentMembership();
  const [choiceId, setChoiceId] = useState<string>();
  const choices = listApprovalChoices(request);
  const approval: HouseholdDecision | undefined =
    choices.length > 0
      ? choices.find(({ id }) => id === choiceId)?.decision
      : { state: 'approved' };

  return (
    <DetailScreen
      onRefresh={onRefresh}
      footer={
        request.state === 'pending' && <DecisionButtons request={request} approval={approval} />
      }
    >
      <Card>
        <CardHeader
          title={request.displayName}
          subtitle={request.email ?? request.phone ?? 'Without an account'}
          chip={getRequestChip(request)}
        />
        <Text variant="secondary" color="textMuted">
          {explainState(request)}
        </Text>
      </Card>
      {request.conflicts.length > 0 && (
        <Banner tone="warning" message={request.conflicts.map(formatConflict).join(' ')} />
      )}
      {choices.length > 0 && (
        <>
          <SectionHeader title="Who is this?" />
          <RowGroup>
            {choices.map(({ id, label, description }) => (
              <Row
                key={id}
                title={label}
                subtitle={description}
                isSelected={id === choiceId}
                onPress={() => setChoiceId(id)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <RowGroup>
        <Row title={formatUnitName(request.unit)} subtitle={community.name} icon="home-outline" />
        <Row
          title={`Asked by ${request.requesterName}`}
          subtitle={formatDateTime(request.createdAt, community.timezone)}
          icon="person-outline"
        />
      </RowGroup>
    </DetailScreen>
  );
}

export function HouseholdRequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHouseholdRequest(useCurrentMembership().communityId, id);

  return (
    <ScreenLoader
      title="Household request"
      notFoundTitle="This request is no longer available"
      query={query}
    >
      {(request) => <RequestDetails key={request.id} request={request} onRefresh={query.refetch} />}
    </ScreenLoader>
  );
}
