export { SmartHomeScreen as default } from '../../../src/features/smart-home/smart-home-screen';
