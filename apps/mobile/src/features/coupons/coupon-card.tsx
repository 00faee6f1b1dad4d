import { type Coupon, isCouponExpired } from '@foyer/contracts/coupons';
import { formatPoints } from '@foyer/contracts/points';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Button, Card, CardHeader, IconText, type StateChipProps, Text } from '@foyer/mobile-ui';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';
import { Picture } from '../photos/picture';
import { CouponCodePanel } from './coupon-code-panel';
import { formatExpiry } from './format-expiry';

interface CouponCardProps {
  coupon: Coupon;
  isMarking: boolean;
  onMarkUsed: () => void;
}

function getChip(i18n: I18n, coupon: Coupon, isExpired: boolean): StateChipProps | undefined {
  if (coupon.usedAt)
    return {
      label: i18n.t({ id: 'coupon_state.used', message: 'Used' }),
      tone: 'success',
      icon: 'checkmark',
    };
  if (isExpired) return { label: i18n.t({ id: 'coupon_state.expired', message: 'Expired' }) };
  if (coupon.pointsOnUse === 0) return undefined;
  return { label: `+${formatPoints(coupon.pointsOnUse)}`, tone: 'info' };
}

export function CouponCard({ coupon, isMarking, onMarkUsed }: CouponCardProps): ReactElement {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  const isExpired = isCouponExpired(coupon, new Date());
  const isUsable = !coupon.usedAt && !isExpired;
  return (
    <Card>
      <Picture picture={coupon.picture} />
      <CardHeader
        title={coupon.title}
        subtitle={coupon.businessName}
        chip={getChip(i18n, coupon, isExpired)}
      />
      {isUsable && <CouponCodePanel coupon={coupon} />}
      {coupon.details ? <Text variant="secondary">{coupon.details}</Text> : null}
      <IconText
        icon="time-outline"
        text={
          coupon.usedAt
            ? i18n.t('Used: {dateTime}', { dateTime: formatDateTime(coupon.usedAt, timeZone) })
            : formatExpiry(coupon, timeZone)
        }
      />
      <Button
        variant="tonal"
        size="small"
        label={i18n.t('Mark used')}
        accessibilityLabel={i18n.t('Mark used: {title}', { title: coupon.title })}
        disabled={!isUsable}
        isLoading={isMarking}
        onPress={onMarkUsed}
      />
    </Card>
  );
}
