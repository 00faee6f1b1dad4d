export { NameScreen as default } from '../../src/features/users/name-screen';
