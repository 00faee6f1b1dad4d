export { ActivityScreen as default } from '../../src/features/activity/activity-screen';
