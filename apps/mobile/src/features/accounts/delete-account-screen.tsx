import { useMemberships } from '@foyer/api-client/memberships';
import { isStaffRole } from '@foyer/contracts/users';
import { Banner, Button, DetailScreen, Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccountDeletion } from './use-account-deletion';

export function DeleteAccountScreen(): ReactElement {
  const { confirmDeletion, isDeleting } = useAccountDeletion();
  const { data: memberships = [] } = useMemberships();
  return (
    <DetailScreen
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      <Stack.Screen options={{ title: 'Delete account' }} />
      <Banner
        tone="warning"
        title="Your phone will stop opening doors"
        message="To come back, you’ll need a new invite from your manager."
      />
      <SectionHeader title="What you lose" />
      <RowGroup>
        <Row title="Your profile" subtitle="Name, email and phone number" icon="person-outline" />
        <Row
          title="Keys and points"
          subtitle="Your guests’ links stop working"
          icon="key-outline"
        />
        <Row
          title="What you wrote"
          subtitle="Request details, comments and photos"
          icon="chatbubble-outline"
        />
      </RowGroup>
      <SectionHeader title="What stays" />
      <RowGroup>
        <Row
          title="The building’s records"
          subtitle="Door entries, repairs and community posts, without your name"
          icon="business-outline"
          tone="neutral"
        />
        {memberships.some(({ role }) => isStaffRole(role)) && (
          <Row
            title="The audit log"
            subtitle="Changes that you made as staff, with your name"
            icon="time-outline"
            tone="neutral"
          />
        )}
      </RowGroup>
    </DetailScreen>
  );
}
