export { KeysScreen as default } from '../../../src/features/keys/keys-screen';
