import type { Role } from '@foyer/contracts/users';

export interface TestLogin {
  displayName: string;
  /** An email address or a phone number, as a person types it. */
  identifier: string;
  unitName?: string;
  staffRole?: Role;
}

export const TEST_LOGINS = {
  ana: { displayName: 'Ana Silva', identifier: 'ana@example.com', unitName: 'Alder 204' },
  marco: { displayName: 'Marco Silva', identifier: 'marco@example.com', unitName: 'Alder 204' },
  priya: { displayName: 'Priya Nair', identifier: '(415) 555-0134', unitName: 'Birch 302' },
  manager: { displayName: 'Morgan Reyes', identifier: 'manager@example.com', staffRole: 'manager' },
  concierge: {
    displayName: 'Carmen Diaz',
    identifier: 'concierge@example.com',
    staffRole: 'concierge',
  },
  technician: {
    displayName: 'Theo Novak',
    identifier: 'technician@example.com',
    staffRole: 'technician',
  },
} satisfies Record<string, TestLogin>;

export function describeLogin({ displayName, unitName, staffRole }: TestLogin): string {
  return unitName ? `${displayName}, resident of ${unitName}` : `${displayName}, ${staffRole}`;
}
