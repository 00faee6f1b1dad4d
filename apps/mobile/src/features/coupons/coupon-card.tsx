import { type Coupon, isCouponExpired } from '@foyer/contracts/coupons';
import { formatPoints } from '@foyer/contracts/points';
import { formatDateTime } from '@foyer/contracts/time-format';
import {
  Button,
  Card,
  CardHeader,
  InsetPanel,
  SPACING,
  type StateChipProps,
  Text,
} from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';
import { QrCode } from '../qr-codes/qr-code';
import { formatExpiry } from './format-expiry';

const QR_CODE_SIZE = 112;

interface CouponCardProps {
  coupon: Coupon;
  isMarking: boolean;
  onMarkUsed: () => void;
}

function getChip(coupon: Coupon, isExpired: boolean): StateChipProps | undefined {
  if (coupon.usedAt) return { label: 'Used', tone: 'success', icon: 'checkmark' };
  if (isExpired) return { label: 'Expired' };
  if (coupon.pointsOnUse === 0) return undefined;
  return { label: `+${formatPoints(coupon.pointsOnUse)}`, tone: 'accent' };
}

export function CouponCard({ coupon, isMarking, onMarkUsed }: CouponCardProps): ReactElement {
  const timeZone = useTimeZone();
  const isExpired = isCouponExpired(coupon, new Date());
  const isUsable = !coupon.usedAt && !isExpired;
  return (
    <Card>
      <CardHeader
        title={coupon.title}
        subtitle={coupon.businessName}
        chip={getChip(coupon, isExpired)}
      />
      {coupon.details ? <Text variant="secondary">{coupon.details}</Text> : null}
      {isUsable && (
        <InsetPanel style={styles.codePanel}>
          <QrCode
            value={coupon.code}
            size={QR_CODE_SIZE}
            accessibilityLabel={`QR code for ${coupon.title}`}
          />
          <View style={styles.codeText}>
            <Text variant="caption" color="textMuted">
              Show at checkout
            </Text>
            <Text variant="heading" selectable>
              {coupon.code}
            </Text>
          </View>
        </InsetPanel>
      )}
      <Text variant="secondary" color="textMuted">
        {coupon.usedAt
          ? `Used: ${formatDateTime(coupon.usedAt, timeZone)}`
          : formatExpiry(coupon, timeZone)}
      </Text>
      <Button
        variant="tonal"
        size="small"
        label="Mark used"
        accessibilityLabel={`Mark used: ${coupon.title}`}
        disabled={!isUsable}
        isLoading={isMarking}
        onPress={onMarkUsed}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  codePanel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  codeText: { flex: 1, gap: 2 },
});
