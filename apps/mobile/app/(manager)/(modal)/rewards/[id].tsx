export { EditRewardScreen as default } from '../../../../src/features/rewards/edit-reward-screen';
