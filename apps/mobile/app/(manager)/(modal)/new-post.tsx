export { NewPostScreen as default } from '../../../src/features/notices/new-post-screen';
