export { InviteCodeScreen as default } from '../../src/features/memberships/invite-code-screen';
