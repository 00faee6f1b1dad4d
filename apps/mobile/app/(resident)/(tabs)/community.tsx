export { CommunityScreen as default } from '../../../src/features/notices/community-screen';
