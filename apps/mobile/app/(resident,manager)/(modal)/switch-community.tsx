export { SwitchCommunityScreen as default } from '../../../src/features/memberships/switch-community-screen';
