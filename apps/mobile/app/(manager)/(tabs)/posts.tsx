export { PostsScreen as default } from '../../../src/features/notices/posts-screen';
