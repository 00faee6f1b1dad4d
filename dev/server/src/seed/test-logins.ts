export interface TestLogin {
  displayName: string;
  /** An email address or a phone number, as a person types it. */
  identifier: string;
  unitName?: string;
}

export const TEST_LOGINS = {
  ana: { displayName: 'Ana Silva', identifier: 'ana@example.com', unitName: 'Alder 204' },
  marco: { displayName: 'Marco Silva', identifier: 'marco@example.com', unitName: 'Alder 204' },
  priya: { displayName: 'Priya Nair', identifier: '(415) 555-0134', unitName: 'Birch 302' },
  manager: { displayName: 'Morgan Reyes', identifier: 'manager@example.com' },
} satisfies Record<string, TestLogin>;

export function describeLogin({ displayName, unitName }: TestLogin): string {
  return unitName ? `${displayName}, resident of ${unitName}` : `${displayName}, manager`;
}
