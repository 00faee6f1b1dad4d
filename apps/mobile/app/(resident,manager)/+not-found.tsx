export { NotFoundScreen as default } from '../../src/navigation/not-found-screen';
