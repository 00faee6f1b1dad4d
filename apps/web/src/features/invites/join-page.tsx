'use client';

import { buildAppInviteLink, parseInviteCode } from '@foyer/contracts/invite-links';
import { Button } from '@foyer/web-ui/button';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Card } from '@foyer/web-ui/card';
import { useLingui } from '@lingui/react';
import { Copy } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { MessagePage } from '../../components/message-page';
import { useUrlFragment } from '../../components/use-url-fragment';
import { usePageLanguage } from '../languages/use-page-language';
import { JoinSteps } from './join-steps';
import { useStoreLinks } from './use-store-links';

function StoreButtons(): ReactElement | null {
  const { i18n } = useLingui();
  const { appStoreUrl, playStoreUrl } = useStoreLinks() ?? {};
  if (!appStoreUrl && !playStoreUrl) return null;

  const className = getButtonClasses({ variant: 'secondary', className: 'grow' });
  return (
    <div className="flex flex-wrap gap-2">
      {appStoreUrl && (
        <a href={appStoreUrl} target="_blank" rel="noreferrer" className={className}>
          {i18n.t('For iPhone')}
        </a>
      )}
      {playStoreUrl && (
        <a href={playStoreUrl} target="_blank" rel="noreferrer" className={className}>
          {i18n.t('For Android')}
        </a>
      )}
    </div>
  );
}

function OpenAppButton({ inviteCode }: { inviteCode: string }): ReactElement {
  const { i18n } = useLingui();
  return (
    <a
      href={buildAppInviteLink({ origin: window.location.origin, inviteCode })}
      className={getButtonClasses({ size: 'large', className: 'w-full' })}
    >
      {i18n.t('Open the Foyer app')}
    </a>
  );
}

export function JoinPage(): ReactElement {
  const { i18n } = useLingui();
  usePageLanguage({ page: 'join', title: /* i18n */ 'Your invite' });
  const fragment = useUrlFragment();
  const inviteCode = fragment === undefined ? undefined : parseInviteCode(fragment);
  const [copyStatus, setCopyStatus] = useState('');

  async function copyCode(code: string): Promise<void> {
    try {
      await navigator.clipboard.writeText(code);
      setCopyStatus(i18n.t('Copied'));
    } catch {
      setCopyStatus(i18n.t('Press and hold the code to copy it'));
    }
  }

  if (inviteCode === null) {
    return (
      <MessagePage
        title={i18n.t('This invite link is incomplete')}
        message={i18n.t(
          'Open the Foyer app and type the code from your email or letter, or ask your manager for a new one.',
        )}
      />
    );
  }
  return (
    <MessagePage
      title={i18n.t('You’re invited')}
      message={i18n.t('Join your community and open its doors from your phone.')}
    >
      <Card className="w-full space-y-5">
        <JoinSteps
          steps={[
            { text: i18n.t('Install the Foyer app.'), details: <StoreButtons /> },
            {
              text: i18n.t('Come back to this page on your phone.'),
              details: inviteCode && <OpenAppButton inviteCode={inviteCode} />,
            },
            { text: i18n.t('Sign in. Your invite code is filled in for you.') },
          ]}
        />
        <div className="rounded-control bg-surface-muted px-2 py-4">
          <p className="text-sm text-text-muted">{i18n.t('Your invite code')}</p>
          <p className="min-h-lh select-all font-bold text-xl tracking-wider sm:text-2xl">
            {inviteCode}
          </p>
        </div>
        <div>
          <Button
            variant="secondary"
            className="w-full"
            icon={<Copy aria-hidden />}
            onClick={() => inviteCode && copyCode(inviteCode)}
          >
            {i18n.t('Copy code')}
          </Button>
          <p role="status" className="text-sm text-text-muted not-empty:pt-2">
            {copyStatus}
          </p>
        </div>
      </Card>
      <p className="text-sm text-text-muted">{i18n.t('Keep this code as you would a key.')}</p>
    </MessagePage>
  );
}
