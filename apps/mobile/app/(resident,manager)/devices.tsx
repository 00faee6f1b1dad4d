export { DevicesScreen as default } from '../../src/features/accounts/devices-screen';
