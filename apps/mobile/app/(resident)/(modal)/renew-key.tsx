export { RenewKeyScreen as default } from '../../../src/features/keys/renew-key-screen';
