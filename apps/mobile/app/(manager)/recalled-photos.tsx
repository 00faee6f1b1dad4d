export { RecalledPhotosScreen as default } from '../../src/features/entry-photos/recalled-photos-screen';
