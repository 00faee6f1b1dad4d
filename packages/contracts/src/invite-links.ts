import {
  formatOneTimeCode,
  normalizeOneTimeCode,
  ONE_TIME_CODE_ALPHABET,
  ONE_TIME_CODE_LENGTH,
} from './one-time-codes';

const INVITE_LINK_PREFIX = /^(https?:\/\/[^#\s]+)\/join\/?#/i;
const INVITE_CODE_PATTERN = new RegExp(`^[${ONE_TIME_CODE_ALPHABET}]{${ONE_TIME_CODE_LENGTH}}$`);

/** The content of an invite's QR code. Browsers do not send a fragment, so no log records it. */
export function buildInviteLink(publicUrl: string, inviteCode: string): string {
  const fragment = formatOneTimeCode(normalizeOneTimeCode(inviteCode));
  return `${publicUrl.replace(/\/$/, '')}/join#${fragment}`;
}

/** Returns the formatted code of an invite link or a bare code, and null for any other text. */
export function parseInviteCode(text: string): string | null {
  const code = normalizeOneTimeCode(text.trim().replace(INVITE_LINK_PREFIX, ''));
  return INVITE_CODE_PATTERN.test(code) ? formatOneTimeCode(code) : null;
}

export interface ServerInvite {
  /** The server that issued `inviteCode`. */
  origin: string;
  inviteCode: string;
}

/** Returns null for any text that is not a complete invite link. */
export function parseInviteLink(text: string): ServerInvite | null {
  const origin = INVITE_LINK_PREFIX.exec(text.trim())?.[1]?.toLowerCase();
  const inviteCode = parseInviteCode(text);
  return origin && inviteCode ? { origin, inviteCode } : null;
}

/** Opens the installed phone app with the code filled in. */
export function buildAppInviteLink({ origin, inviteCode }: ServerInvite): string {
  return `foyer:///join?link=${encodeURIComponent(buildInviteLink(origin, inviteCode))}`;
}
