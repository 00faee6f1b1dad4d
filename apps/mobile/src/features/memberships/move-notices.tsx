import { formatFullDateTime } from '@foyer/contracts/time-format';
import { Banner, Card, CardHeader, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useCurrentMembership } from './current-membership';
import { dismissEndedCommunity, useSelectionStore } from './selection-store';

/** Replaces the doors until the move-in. */
export function MoveInCard(): ReactElement | null {
  const { i18n } = useLingui();
  const { startsAt, community } = useCurrentMembership();
  if (!startsAt) return null;
  return (
    <Card accessible>
      <CardHeader icon="calendar-outline" title={i18n.t('You’re all set')} />
      <Text>
        {i18n.t('Your access starts on {dateTime}.', {
          dateTime: formatFullDateTime(startsAt, community.timezone),
        })}
      </Text>
      <Text variant="secondary" color="textMuted">
        {i18n.t(
          'Your doors appear here then, and visitors can call you. If your date has changed, tell your manager.',
        )}
      </Text>
    </Card>
  );
}

export function MoveOutBanner(): ReactElement | null {
  const { i18n } = useLingui();
  const { endsAt, community } = useCurrentMembership();
  if (!endsAt) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      title={i18n.t('Your move-out is scheduled')}
      message={i18n.t('Your access and the keys you shared end on {dateTime}.', {
        dateTime: formatFullDateTime(endsAt, community.timezone),
      })}
    />
  );
}

export function AccessEndedBanner(): ReactElement | null {
  const { i18n } = useLingui();
  const communityName = useSelectionStore((state) => state.endedCommunityName);
  if (!communityName) return null;
  return (
    <Banner
      tone="info"
      icon="exit-outline"
      title={i18n.t('Your access to {communityName} has ended', { communityName })}
      message={i18n.t(
        'Its doors and the keys you shared there no longer work. If you didn’t expect this, ask its manager.',
      )}
      onDismiss={dismissEndedCommunity}
    />
  );
}
