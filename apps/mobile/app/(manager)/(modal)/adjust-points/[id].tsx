export { AdjustPointsScreen as default } from '../../../../src/features/points/adjust-points-screen';
