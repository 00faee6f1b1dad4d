export { CheckInScreen as default } from '../../../../src/features/event-check-ins/check-in-screen';
