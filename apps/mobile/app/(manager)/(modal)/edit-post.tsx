export { EditPostScreen as default } from '../../../src/features/notices/edit-post-screen';
