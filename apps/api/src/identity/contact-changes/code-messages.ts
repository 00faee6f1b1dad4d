import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@foyer/contracts/auth';
import type { I18n } from '@lingui/core';
import type { MailMessage } from '#platform/adapters/mailer';

type CodeMessage = Omit<MailMessage, 'to'>;

/** For the new contact, which is `identifier`. */
export function createConfirmationMessage(
  code: string,
  identifier: string,
  i18n: I18n,
): CodeMessage {
  return {
    subject: i18n.t('Your Foyer confirmation code is {code}', { code }),
    text: i18n.t(
      'Your Foyer confirmation code is {code}. It adds {identifier} to a Foyer account, and works for {minuteCount} minutes. Never share it.',
      { code, identifier, minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES },
    ),
  };
}

/** For a contact that the account already has. */
export function createApprovalMessage(code: string, identifier: string, i18n: I18n): CodeMessage {
  return {
    subject: i18n.t('Your Foyer approval code is {code}', { code }),
    text: i18n.t(
      "Your Foyer approval code is {code}. It lets {identifier} sign in to your account. Never share it. If you didn't ask for this, open Settings in Foyer and sign out your other devices.",
      { code, identifier },
    ),
  };
}
