export { DeleteAccountScreen as default } from '../../src/features/accounts/delete-account-screen';
