export { NoticeScreen as default } from '../../../src/features/notices/notice-screen';
