import type { Metadata } from 'next';

export { PostsPage as default } from '../../../features/notices/posts-page';

export const metadata: Metadata = { title: 'Posts' };
