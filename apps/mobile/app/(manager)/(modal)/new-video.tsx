export { NewVideoScreen as default } from '../../../src/features/videos/new-video-screen';
