export { CodeScreen as default } from '../../src/features/auth/code-screen';
