'use client';

import type { ReactElement, ReactNode } from 'react';
import { SessionRoot } from '../auth/session-root';
import { ManagerGuard } from './manager-guard';

export function PortalRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <SessionRoot>
      {(onSignedOut) => <ManagerGuard onSignedOut={onSignedOut}>{children}</ManagerGuard>}
    </SessionRoot>
  );
}
