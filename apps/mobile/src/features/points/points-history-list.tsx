import { usePointsEntries } from '@foyer/api-client/points';
import { formatPoints, type PointsEntry, type PointsReason } from '@foyer/contracts/points';
import { formatDate } from '@foyer/contracts/time-format';
import { type IconName, PagedList, Row, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';

const REASON_DISPLAY: Record<PointsReason, { label: string; icon: IconName }> = {
  coupon: { label: /* i18n */ 'Coupon', icon: 'pricetag-outline' },
  maintenance_feedback: { label: /* i18n */ 'Feedback', icon: 'star-outline' },
  event: { label: /* i18n */ 'Event', icon: 'calendar-outline' },
  redeem: { label: /* i18n */ 'Reward', icon: 'gift-outline' },
  adjust: { label: /* i18n */ 'Adjustment', icon: 'swap-vertical-outline' },
};

function PointsEntryRow({ entry }: { entry: PointsEntry }): ReactElement {
  const { i18n } = useLingui();
  const { label, icon } = REASON_DISPLAY[entry.reason];
  const subtitle = `${i18n.t(label)} · ${formatDate(entry.at, useTimeZone())}`;
  const isCredit = entry.delta > 0;
  const pointCount = Math.abs(entry.delta);
  const values = { description: entry.description, points: formatPoints(pointCount), subtitle };
  return (
    <Row
      title={entry.description}
      subtitle={subtitle}
      icon={icon}
      tone={isCredit ? 'success' : 'neutral'}
      accessibilityLabel={
        isCredit
          ? i18n.t('{description}, {points} added, {subtitle}', values)
          : i18n.t('{description}, {points} deducted, {subtitle}', values)
      }
      trailing={
        <Text variant="bodyStrong" color={isCredit ? 'success' : 'text'}>
          {`${isCredit ? '+' : '−'}${i18n.number(pointCount)}`}
        </Text>
      }
    />
  );
}

export function PointsHistoryList(layout: SegmentLayout): ReactElement {
  const { i18n } = useLingui();
  const entries = usePointsEntries(useCurrentMembership().communityId);
  return (
    <PagedList
      {...layout}
      layout="rows"
      query={entries}
      renderItem={(entry) => <PointsEntryRow entry={entry} />}
      empty={{
        icon: 'sparkles-outline',
        title: i18n.t('No points yet'),
        message: i18n.t('Earn them by using coupons, checking in at events and rating repairs.'),
      }}
    />
  );
}
