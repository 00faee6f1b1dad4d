import type { ContactChannel } from '@foyer/contracts/contact-changes';

type TextName = 'title' | 'fieldLabel' | 'fieldHint' | 'correctionLabel' | 'savedMessage';

export const CONTACT_TEXTS: Record<ContactChannel, Record<TextName, string>> = {
  email: {
    title: /* i18n */ 'Email address',
    fieldLabel: /* i18n */ 'New email address',
    fieldHint: /* i18n */ 'You can sign in with it, and the office can see it.',
    correctionLabel: /* i18n */ 'Use a different address',
    savedMessage: /* i18n */ 'Email address saved',
  },
  phone: {
    title: /* i18n */ 'Phone number',
    fieldLabel: /* i18n */ 'New mobile number',
    fieldHint: /* i18n */ 'You can sign in with it, and the office can see it. Visitors never do.',
    correctionLabel: /* i18n */ 'Use a different number',
    savedMessage: /* i18n */ 'Phone number saved',
  },
};
