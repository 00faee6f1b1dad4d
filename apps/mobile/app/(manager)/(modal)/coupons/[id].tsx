export { EditCouponScreen as default } from '../../../../src/features/coupons/edit-coupon-screen';
