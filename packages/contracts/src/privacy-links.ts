// The key and call pages import this file, so it must not import Zod.

export const DELETE_ACCOUNT_PATH = '/delete-account';

export function getPrivacyPagePath(communityId: string): string {
  return `/privacy#${communityId}`;
}
