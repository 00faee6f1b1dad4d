import { useOwnHousehold } from '@foyer/api-client/household-requests';
import { formatUnitName } from '@foyer/contracts/unit-name';
import {
  Button,
  DetailScreen,
  QueryState,
  Row,
  RowGroup,
  SectionHeader,
  Text,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { OwnRequestCard } from './own-request-card';

export function HouseholdScreen(): ReactElement {
  const { i18n } = useLingui();
  const { id: membershipId, communityId, unit } = useCurrentMembership();
  const query = useOwnHousehold(communityId);

  return (
    <DetailScreen
      onRefresh={query.refetch}
      footer={
        <Button
          label={i18n.t('Add someone')}
          icon="person-add-outline"
          onPress={() => router.navigate('/add-housemate')}
        />
      }
    >
      <Stack.Screen options={{ title: i18n.t('Household') }} />
      <QueryState query={query}>
        {({ members, requests }) => (
          <>
            {unit && <SectionHeader title={formatUnitName(unit)} />}
            <RowGroup>
              {members.map(({ id, displayName }) => (
                <Row
                  key={id}
                  title={displayName}
                  icon="person-outline"
                  value={id === membershipId ? i18n.t('You') : undefined}
                />
              ))}
            </RowGroup>
            <Text variant="secondary" color="textMuted">
              {i18n.t(
                'Everyone here opens the doors and gets your unit’s calls. If someone has left, tell your manager.',
              )}
            </Text>
            {requests.length > 0 && <SectionHeader title={i18n.t('Your requests')} />}
            {requests.map((request) => (
              <OwnRequestCard key={request.id} request={request} />
            ))}
          </>
        )}
      </QueryState>
    </DetailScreen>
  );
}
