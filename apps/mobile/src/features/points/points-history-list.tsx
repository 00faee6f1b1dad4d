import { usePointsEntries } from '@foyer/api-client/points';
import { formatPoints, type PointsEntry, type PointsReason } from '@foyer/contracts/points';
import { formatDate } from '@foyer/contracts/time-format';
import { type IconName, PagedList, Row, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';

const REASON_DISPLAY: Record<PointsReason, { label: string; icon: IconName }> = {
  coupon: { label: 'Coupon', icon: 'pricetag-outline' },
  maintenance_feedback: { label: 'Feedback', icon: 'star-outline' },
  event: { label: 'Event', icon: 'calendar-outline' },
  redeem: { label: 'Reward', icon: 'gift-outline' },
  adjust: { label: 'Adjustment', icon: 'swap-vertical-outline' },
};

function PointsEntryRow({ entry }: { entry: PointsEntry }): ReactElement {
  const { label, icon } = REASON_DISPLAY[entry.reason];
  const subtitle = `${label} · ${formatDate(entry.at, useTimeZone())}`;
  const isCredit = entry.delta > 0;
  const pointCount = Math.abs(entry.delta);
  return (
    <Row
      title={entry.description}
      subtitle={subtitle}
      icon={icon}
      tone={isCredit ? 'success' : 'neutral'}
      accessibilityLabel={`${entry.description}, ${formatPoints(pointCount)} ${isCredit ? 'added' : 'deducted'}, ${subtitle}`}
      trailing={
        <Text variant="bodyStrong" color={isCredit ? 'success' : 'text'}>
          {`${isCredit ? '+' : '−'}${pointCount.toLocaleString('en-US')}`}
        </Text>
      }
    />
  );
}

export function PointsHistoryList(layout: SegmentLayout): ReactElement {
  const entries = usePointsEntries(useCurrentMembership().communityId);
  return (
    <PagedList
      {...layout}
      layout="rows"
      query={entries}
      renderItem={(entry) => <PointsEntryRow entry={entry} />}
      empty={{
        icon: 'sparkles-outline',
        title: 'No points yet',
        message: 'Earn them by using coupons, checking in at events and rating repairs.',
      }}
    />
  );
}
