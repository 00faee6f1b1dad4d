import { type Coupon, isCouponExpired } from '@foyer/contracts/coupons';
import { i18n } from '@foyer/contracts/i18n';
import { formatDateTime } from '@foyer/contracts/time-format';

/** "Expires: Tomorrow at 11:59 PM" */
export function formatExpiry(coupon: Coupon, timeZone: string): string {
  const dateTime = formatDateTime(coupon.expiresAt, timeZone);
  return isCouponExpired(coupon, new Date())
    ? i18n.t('Expired: {dateTime}', { dateTime })
    : i18n.t('Expires: {dateTime}', { dateTime });
}
