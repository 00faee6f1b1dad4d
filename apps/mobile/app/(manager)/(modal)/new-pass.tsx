export { NewPassScreen as default } from '../../../src/features/passes/new-pass-screen';
