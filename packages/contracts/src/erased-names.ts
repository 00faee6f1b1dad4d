import { i18n } from './i18n';

export const DELETED_ACCOUNT_NAME = /* i18n */ 'Deleted account';
export const ERASED_MEMBER_NAME = /* i18n */ 'Former member';

/** Translates what is stored in place of an erased name, and returns any other name unchanged. */
export function formatStoredName(name: string): string {
  return name === DELETED_ACCOUNT_NAME || name === ERASED_MEMBER_NAME ? i18n.t(name) : name;
}
