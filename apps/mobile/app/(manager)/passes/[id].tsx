export { PassScreen as default } from '../../../src/features/passes/pass-screen';
