'use client';

import type { ReactElement, ReactNode } from 'react';
import { SessionRoot } from '../auth/session-root';
import { StaffGuard } from './staff-guard';

export function PortalRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <SessionRoot>
      {(onSignedOut) => <StaffGuard onSignedOut={onSignedOut}>{children}</StaffGuard>}
    </SessionRoot>
  );
}
