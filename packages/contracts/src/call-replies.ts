/** Fixed, so that no member's own text appears on a public screen. */
export const CALL_REPLIES = ['coming_down', 'leave_at_door'] as const;
export type CallReply = (typeof CALL_REPLIES)[number];

export const CALL_REPLY_TEXTS: Record<CallReply, string> = {
  coming_down: /* i18n */ 'Coming down',
  leave_at_door: /* i18n */ 'Please leave it at the door',
};
