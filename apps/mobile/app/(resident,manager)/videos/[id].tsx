export { VideoScreen as default } from '../../../src/features/videos/video-screen';
