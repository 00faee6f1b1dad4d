import { describeLogin, TEST_LOGINS } from '../seed/test-logins';
import { getServiceLinks } from '../service-links';
import { PORTS, PUBLIC_URL } from '../settings';

const LABEL_WIDTH = 22;

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

export function formatSummary(lanHost: string): string {
  return [
    '',
    'Foyer is running. Ctrl-C stops it.',
    '',
    formatRow('Dev dashboard', `http://localhost:${PORTS.dashboard}`),
    ...getServiceLinks(PUBLIC_URL, lanHost, PORTS).map(({ label, url }) => formatRow(label, url)),
    '',
    'Test logins. Their sign-in codes appear here and on the dashboard.',
    '',
    ...Object.values(TEST_LOGINS).map((login) => formatRow(login.identifier, describeLogin(login))),
    '',
  ].join('\n');
}
