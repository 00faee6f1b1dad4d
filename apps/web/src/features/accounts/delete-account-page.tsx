'use client';

import { useLingui } from '@lingui/react';
import { type ReactElement, useState } from 'react';
import { MessagePage } from '../../components/message-page';
import { AuthLabelContext } from '../auth/auth-layout';
import { SessionRoot } from '../auth/session-root';
import { usePageLanguage } from '../languages/use-page-language';
import { DeletionScreen } from './deletion-screen';

/** Lets anyone delete their account without the app, as Google Play requires. */
export function DeleteAccountPage(): ReactElement {
  const { i18n } = useLingui();
  usePageLanguage({ page: 'delete-account', title: /* i18n */ 'Delete your account' });
  const [isDeleted, setIsDeleted] = useState(false);
  if (isDeleted) {
    return (
      <MessagePage
        title={i18n.t('Your account was deleted')}
        message={i18n.t(
          'You are signed out everywhere. To come back, ask your manager for a new invite.',
        )}
      />
    );
  }
  return (
    <AuthLabelContext value={i18n.t('Delete your Foyer account')}>
      <SessionRoot>
        {(onSignedOut) => (
          <DeletionScreen onDeleted={() => setIsDeleted(true)} onSignedOut={onSignedOut} />
        )}
      </SessionRoot>
    </AuthLabelContext>
  );
}
