export { ChangeContactScreen as default } from '../../../src/features/contact-changes/change-contact-screen';
