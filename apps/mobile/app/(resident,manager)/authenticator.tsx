export { AuthenticatorScreen as default } from '../../src/features/authenticators/authenticator-screen';
