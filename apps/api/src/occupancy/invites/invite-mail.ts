import { buildInviteLink } from '@foyer/contracts/invite-links';
import { INVITE_LIFETIME_DAYS } from '@foyer/contracts/invites';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { ROLE_LABELS } from '@foyer/contracts/users';
import type { MailMessage } from '#platform/adapters/mailer';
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

/** The message has no HTML part, so names are never interpreted as markup. */
export function createInviteMail(
  invite: UnsentInvite,
  inviteCode: string,
  publicUrl: string,
): MailMessage {
  const { email, communityName } = invite;
  const paragraphs = [
    formatIntroduction(invite, publicUrl),
    `Your invite code: ${inviteCode}`,
    `Sign in to the Foyer app and enter the code. The steps are here:\n${buildInviteLink(publicUrl, inviteCode)}`,
    `The code works once, for ${INVITE_LIFETIME_DAYS} days. Never share it: it gives access to the doors.`,
  ];
  return { to: email, subject: `Join ${communityName} on Foyer`, text: paragraphs.join('\n\n') };
}
