export { PersonalPinScreen as default } from '../../src/features/pins/personal-pin-screen';
