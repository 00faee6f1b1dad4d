export { NewCouponScreen as default } from '../../../../src/features/coupons/new-coupon-screen';
