import { useMemberships } from '@foyer/api-client/memberships';
import { Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from './current-membership';
import { getMembershipLabel } from './membership-label';
import { useSwitchCommunity } from './use-switch-community';

export function CommunitiesSection(): ReactElement {
  const { i18n } = useLingui();
  const { data: memberships = [] } = useMemberships();
  const currentMembership = useCurrentMembership();
  const switchCommunity = useSwitchCommunity();

  return (
    <>
      <SectionHeader title={i18n.t('Communities')} />
      <RowGroup>
        {memberships.map((membership) => (
          <Row
            key={membership.id}
            title={membership.community.name}
            subtitle={getMembershipLabel(membership)}
            icon="business-outline"
            isSelected={membership.id === currentMembership.id}
            onPress={() => switchCommunity(membership.communityId)}
          />
        ))}
        <Row
          title={i18n.t('Join another community')}
          icon="add-outline"
          tone="neutral"
          onPress={() => router.navigate('/join-community')}
        />
      </RowGroup>
    </>
  );
}
