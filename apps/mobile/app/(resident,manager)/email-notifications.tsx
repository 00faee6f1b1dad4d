export { EmailNotificationsScreen as default } from '../../src/features/notifications/email-notifications-screen';
