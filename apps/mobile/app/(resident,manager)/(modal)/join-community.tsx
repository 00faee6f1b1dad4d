export { JoinCommunityScreen as default } from '../../../src/features/memberships/join-community-screen';
