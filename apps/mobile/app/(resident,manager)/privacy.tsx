export { PrivacyScreen as default } from '../../src/features/privacy-policies/privacy-screen';
