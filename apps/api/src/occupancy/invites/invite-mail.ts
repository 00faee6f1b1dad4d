import { buildInviteLink } from '@foyer/contracts/invite-links';
import { INVITE_LIFETIME_DAYS } from '@foyer/contracts/invites';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { ROLE_LABELS } from '@foyer/contracts/users';
import type { MailMessage } from '#platform/adapters/mailer';
import type { Config } from '#platform/config/config';
import type { UnsentInvite } from './invite-outbox.repository';

function formatIntroduction(
  { communityName, role, unit }: UnsentInvite,
  publicUrl: string,
): string {
  if (unit) {
    return `${communityName} invites you to Foyer as a resident of ${formatUnitName(unit)}. With Foyer you open the doors from your phone, see who is visiting and share keys with guests.`;
  }
  return `You are invited to join the staff of ${communityName} in Foyer. Your role: ${ROLE_LABELS[role]}. Once you have joined, you can also sign in at ${new URL('/manage', publicUrl)}`;
}

function formatInstallStep({ APP_STORE_URL, PLAY_STORE_URL }: Config): string {
  const lines = ['Install the Foyer app.'];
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
  const paragraphs = [
    formatIntroduction(invite, config.PUBLIC_URL),
    `Your invite code: ${inviteCode}`,
    formatInstallStep(config),
    `Then open this link on your phone. It fills in the code for you:\n${buildInviteLink(config.PUBLIC_URL, inviteCode)}`,
    `The code works once, for ${INVITE_LIFETIME_DAYS} days. Never share it: it gives access to the doors.`,
  ];
  return { to: email, subject: `Join ${communityName} on Foyer`, text: paragraphs.join('\n\n') };
}
