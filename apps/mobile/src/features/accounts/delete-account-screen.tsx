import { useMemberships } from '@foyer/api-client/memberships';
import { ERASED_WITH_ACCOUNT, listKeptRecords } from '@foyer/contracts/account-deletion-text';
import { isStaffRole } from '@foyer/contracts/users';
import { Banner, Button, DetailScreen, Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccountDeletion } from './use-account-deletion';

export function DeleteAccountScreen(): ReactElement {
  const { confirmDeletion, isDeleting } = useAccountDeletion();
  const { data: memberships = [] } = useMemberships();
  const isStaff = memberships.some(({ role }) => isStaffRole(role));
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
        {ERASED_WITH_ACCOUNT.map(({ title, description }) => (
          <Row key={title} title={title} subtitle={description} icon="trash-outline" />
        ))}
      </RowGroup>
      <SectionHeader title="What stays" />
      <RowGroup>
        {listKeptRecords(isStaff).map(({ title, description }) => (
          <Row
            key={title}
            title={title}
            subtitle={description}
            icon="business-outline"
            tone="neutral"
          />
        ))}
      </RowGroup>
    </DetailScreen>
  );
}
