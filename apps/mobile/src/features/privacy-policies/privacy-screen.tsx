import { useAcceptPrivacyPolicy } from '@foyer/api-client/memberships';
import { usePrivacyPolicy } from '@foyer/api-client/privacy-policies';
import { listPrivacySections } from '@foyer/contracts/privacy-text';
import { formatFullDateTime } from '@foyer/contracts/time-format';
import {
  Button,
  Card,
  DetailScreen,
  QueryState,
  SectionHeader,
  showToast,
  Text,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

export function PrivacyScreen(): ReactElement {
  const { i18n } = useLingui();
  const { community, privacyAcceptedAt } = useCurrentMembership();
  const policyQuery = usePrivacyPolicy(community.id);
  const acceptPolicy = useAcceptPrivacyPolicy(community.id);
  const canAccept = !privacyAcceptedAt && policyQuery.data !== undefined;

  function submitAcceptance(): void {
    acceptPolicy.mutate(undefined, {
      onSuccess: () => showToast('success', i18n.t('Privacy page accepted')),
    });
  }

  return (
    <DetailScreen
      footer={
        canAccept && (
          <Button
            label={i18n.t({ id: 'privacy.accept', message: 'Accept' })}
            isLoading={acceptPolicy.isPending}
            onPress={submitAcceptance}
          />
        )
      }
    >
      <Stack.Screen options={{ title: i18n.t('Privacy') }} />
      <Text color="textMuted">
        {i18n.t('What {communityName} knows about you through Foyer.', {
          communityName: community.name,
        })}
      </Text>
      {privacyAcceptedAt && (
        <Text variant="caption" color="textMuted">
          {i18n.t('You accepted this on {dateTime}.', {
            dateTime: formatFullDateTime(privacyAcceptedAt, community.timezone),
          })}
        </Text>
      )}
      <QueryState query={policyQuery}>
        {(policy) =>
          listPrivacySections(policy).map(({ title, statements }) => (
            <Fragment key={title}>
              <SectionHeader title={title} />
              <Card>
                {statements.map((statement) => (
                  <Text key={statement} selectable>
                    {statement}
                  </Text>
                ))}
              </Card>
            </Fragment>
          ))
        }
      </QueryState>
    </DetailScreen>
  );
}
