export { HouseholdScreen as default } from '../../src/features/household-requests/household-screen';
