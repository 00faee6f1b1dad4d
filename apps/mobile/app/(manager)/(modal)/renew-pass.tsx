export { RenewPassScreen as default } from '../../../src/features/passes/renew-pass-screen';
