export { NewKeyScreen as default } from '../../../src/features/keys/new-key-screen';
