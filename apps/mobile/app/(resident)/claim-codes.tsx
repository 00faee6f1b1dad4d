export { ClaimCodesScreen as default } from '../../src/features/rewards/claim-codes-screen';
