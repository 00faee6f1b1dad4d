export { EntryPhotosScreen as default } from '../../../src/features/entry-photos/entry-photos-screen';
