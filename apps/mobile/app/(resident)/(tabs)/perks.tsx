export { ResidentPerksScreen as default } from '../../../src/features/perks/resident-perks-screen';
