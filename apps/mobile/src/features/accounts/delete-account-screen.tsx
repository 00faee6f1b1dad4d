import { useMemberships } from '@foyer/api-client/memberships';
import { ERASED_WITH_ACCOUNT, listKeptRecords } from '@foyer/contracts/account-deletion-text';
import { isStaffRole } from '@foyer/contracts/users';
import { Banner, Button, DetailScreen, Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccountDeletion } from './use-account-deletion';

export function DeleteAccountScreen(): ReactElement {
  const { i18n } = useLingui();
  const { confirmDeletion, isDeleting } = useAccountDeletion();
  const { data: memberships = [] } = useMemberships();
  const isStaff = memberships.some(({ role }) => isStaffRole(role));
  return (
    <DetailScreen
      footer={
        <Button
          label={i18n.t('Delete my account')}
          variant="danger"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      <Stack.Screen options={{ title: i18n.t('Delete account') }} />
      <Banner
        tone="warning"
        title={i18n.t('Your phone will stop opening doors')}
        message={i18n.t('To come back, you’ll need a new invite from your manager.')}
      />
      <SectionHeader title={i18n.t('What you lose')} />
      <RowGroup>
        {ERASED_WITH_ACCOUNT.map(({ title, description }) => (
          <Row
            key={title}
            title={i18n.t(title)}
            subtitle={i18n.t(description)}
            icon="trash-outline"
          />
        ))}
      </RowGroup>
      <SectionHeader title={i18n.t('What stays')} />
      <RowGroup>
        {listKeptRecords(isStaff).map(({ title, description }) => (
          <Row
            key={title}
            title={i18n.t(title)}
            subtitle={i18n.t(description)}
            icon="business-outline"
            tone="neutral"
          />
        ))}
      </RowGroup>
    </DetailScreen>
  );
}
