export { NewRewardScreen as default } from '../../../../src/features/rewards/new-reward-screen';
