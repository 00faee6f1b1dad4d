export { AccountLoadingScreen as default } from '../../src/features/auth/account-loading-screen';
