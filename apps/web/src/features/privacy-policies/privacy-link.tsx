import { getPrivacyPagePath } from '@foyer/contracts/privacy-links';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';

/** Opens a new tab, so that a call or an unlock continues. */
export function PrivacyLink({ communityId }: { communityId: string }): ReactElement {
  const { i18n } = useLingui();
  return (
    <a
      href={getPrivacyPagePath(communityId)}
      target="_blank"
      className="flex min-h-11 items-center self-center px-4 text-sm text-text-muted underline"
      rel="noopener"
    >
      {i18n.t('Privacy')}
    </a>
  );
}
