'use client';

import { type ReactElement, useState } from 'react';
import { MessagePage } from '../../components/message-page';
import { AuthLabelContext } from '../auth/auth-layout';
import { SessionRoot } from '../auth/session-root';
import { DeletionScreen } from './deletion-screen';

/** Lets anyone delete their account without the app, as Google Play requires. */
export function DeleteAccountPage(): ReactElement {
  const [isDeleted, setIsDeleted] = useState(false);
  if (isDeleted) {
    return (
      <MessagePage
        title="Your account was deleted"
        message="You are signed out everywhere. To come back, ask your manager for a new invite."
      />
    );
  }
  return (
    <AuthLabelContext value="Delete your Foyer account">
      <SessionRoot>
        {(onSignedOut) => (
          <DeletionScreen onDeleted={() => setIsDeleted(true)} onSignedOut={onSignedOut} />
        )}
      </SessionRoot>
    </AuthLabelContext>
  );
}
