export { PassesScreen as default } from '../../../src/features/passes/passes-screen';
