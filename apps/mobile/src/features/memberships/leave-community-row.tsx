import { useLeaveCommunity } from '@foyer/api-client/memberships';
import { confirmAction, Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useCurrentMembership } from './current-membership';

export function LeaveCommunityRow(): ReactElement {
  const { i18n } = useLingui();
  const { community } = useCurrentMembership();
  const leaveCommunity = useLeaveCommunity(community.id);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: i18n.t('Leave {name}?', { name: community.name }),
      message: i18n.t(
        'Its doors stop opening for you and your guests, and you lose your points there. To come back, you’ll need a new invite.',
      ),
      confirmLabel: i18n.t('Leave'),
    });
    if (isConfirmed) leaveCommunity.mutate();
  }

  return (
    <Row
      title={i18n.t('Leave this community')}
      icon="exit-outline"
      tone="neutral"
      trailing={null}
      disabled={leaveCommunity.isPending}
      onPress={confirmLeaving}
    />
  );
}
