import type { CodedMessage } from './messages';

/** Why a door stays locked. An access event stores both fields. */
export interface Denial {
  code: string;
  reason: CodedMessage;
}
