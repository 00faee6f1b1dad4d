export { HouseholdRequestScreen as default } from '../../../src/features/household-requests/household-request-screen';
