import type { ContactChannel } from '@foyer/contracts/contact-changes';

type TextName = 'title' | 'fieldLabel' | 'fieldHint' | 'correctionLabel' | 'savedMessage';

export const CONTACT_TEXTS: Record<ContactChannel, Record<TextName, string>> = {
  email: {
    title: 'Email address',
    fieldLabel: 'New email address',
    fieldHint: 'You can sign in with it, and the office can see it.',
    correctionLabel: 'Use a different address',
    savedMessage: 'Email address saved',
  },
  phone: {
    title: 'Phone number',
    fieldLabel: 'New mobile number',
    fieldHint: 'You can sign in with it, and the office can see it. Visitors never do.',
    correctionLabel: 'Use a different number',
    savedMessage: 'Phone number saved',
  },
};
