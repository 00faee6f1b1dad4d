export { ManagerPerksScreen as default } from '../../../src/features/perks/manager-perks-screen';
