export { RepeatKeyScreen as default } from '../../../src/features/keys/repeat-key-screen';
