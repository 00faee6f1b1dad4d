export { EditProfileScreen as default } from '../../../src/features/users/edit-profile-screen';
