export { SmartHomeSettingsScreen as default } from '../../../src/features/smart-home/smart-home-settings-screen';
