export { RemoveAuthenticatorScreen as default } from '../../../src/features/authenticators/remove-authenticator-screen';
