import { buildInviteLink } from '@foyer/contracts/invite-links';
import { INVITE_LIFETIME_DAYS } from '@foyer/contracts/invites';
import { renderMessage } from '@foyer/contracts/messages';
import { createUnitNameMessage } from '@foyer/contracts/unit-name';
import { ROLE_LABELS } from '@foyer/contracts/users';
import type { I18n } from '@lingui/core';
import type { MailMessage } from '#platform/adapters/mailer';
import type { Config } from '#platform/config/config';
import { getI18n } from '#platform/languages/catalogs';
import type { UnsentInvite } from './invite-outbox.repository';

function formatIntroduction(
  { communityName, role, unit }: UnsentInvite,
  publicUrl: string,
  i18n: I18n,
): string {
  if (unit) {
    return renderMessage(
      i18n,
      /* i18n */ {
        id: '{communityName} invites you to Foyer as a resident of {unitName}. With Foyer you open the doors from your phone, see who is visiting and share keys with guests.',
        values: { communityName, unitName: createUnitNameMessage(unit) },
      },
    );
  }
  return renderMessage(
    i18n,
    /* i18n */ {
      id: 'You are invited to join the staff of {communityName} in Foyer. Your role: {role}. Once you have joined, you can also sign in at {url}',
      values: {
        communityName,
        role: renderMessage(i18n, ROLE_LABELS[role]),
        url: new URL('/manage', publicUrl).href,
      },
    },
  );
}

function formatInstallStep({ APP_STORE_URL, PLAY_STORE_URL }: Config, i18n: I18n): string {
  const lines = [i18n.t('Install the Foyer app.')];
  if (APP_STORE_URL) lines.push(`iPhone: ${APP_STORE_URL}`);
  if (PLAY_STORE_URL) lines.push(`Android: ${PLAY_STORE_URL}`);
  return lines.join('\n');
}

/** The message has no HTML part, so names are never interpreted as markup. */
export function createInviteMail(
  invite: UnsentInvite,
  inviteCode: string,
  config: Config,
): MailMessage {
  const { email, communityName } = invite;
  const i18n = getI18n(invite.locale);
  const linkStep = i18n.t('Then open this link on your phone. It fills in the code for you:');
  const paragraphs = [
    formatIntroduction(invite, config.PUBLIC_URL, i18n),
    i18n.t('Your invite code: {inviteCode}', { inviteCode }),
    formatInstallStep(config, i18n),
    `${linkStep}\n${buildInviteLink(config.PUBLIC_URL, inviteCode)}`,
    i18n.t(
      'The code works once, for {dayCount} days. Never share it: it gives access to the doors.',
      { dayCount: INVITE_LIFETIME_DAYS },
    ),
  ];
  const subject = renderMessage(
    i18n,
    /* i18n */ { id: 'Join {communityName} on Foyer', values: { communityName } },
  );
  return { to: email, subject, text: paragraphs.join('\n\n') };
}
