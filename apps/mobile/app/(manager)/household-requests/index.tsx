export { WaitingRequestsScreen as default } from '../../../src/features/household-requests/waiting-requests-screen';
