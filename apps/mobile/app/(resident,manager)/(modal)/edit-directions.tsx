export { EditDirectionsScreen as default } from '../../../src/features/directions/edit-directions-screen';
