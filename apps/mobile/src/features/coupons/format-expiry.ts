import { type Coupon, isCouponExpired } from '@foyer/contracts/coupons';
import { formatDateTime } from '@foyer/contracts/time-format';

/** "Expires: Tomorrow at 11:59 PM" */
export function formatExpiry(coupon: Coupon, timeZone: string): string {
  const label = isCouponExpired(coupon, new Date()) ? 'Expired' : 'Expires';
  return `${label}: ${formatDateTime(coupon.expiresAt, timeZone)}`;
}
