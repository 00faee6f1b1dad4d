import { useDismissMissedCalls } from '@foyer/api-client/visits';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Banner } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { removeMissedCalls, useMissedCalls } from './call-store';

export function MissedCallsBanner(): ReactElement | null {
  const { i18n } = useLingui();
  const { communityId, community } = useCurrentMembership();
  const missedCalls = useMissedCalls().filter((call) => call.communityId === communityId);
  const dismissMissedCalls = useDismissMissedCalls();
  const [latestCall] = missedCalls;
  if (!latestCall) return null;

  return (
    <Banner
      tone="accent"
      icon="call-outline"
      title={i18n.t('{callCount, plural, =1 {Missed call} other {# missed calls}}', {
        callCount: missedCalls.length,
      })}
      message={`${latestCall.kioskName} · ${formatDateTime(latestCall.startedAt, community.timezone)}`}
      onDismiss={() =>
        dismissMissedCalls.mutate(latestCall, {
          onSuccess: () => removeMissedCalls(missedCalls.map((call) => call.visitId)),
        })
      }
    />
  );
}
