export { KeyDetailScreen as default } from '../../../src/features/keys/key-detail-screen';
