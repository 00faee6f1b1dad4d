export { DirectionsScreen as default } from '../../src/features/directions/directions-screen';
