import type { ReactElement } from 'react';
import type { Shortcut } from '../seed/seed-context';
import { describeLogin, TEST_LOGINS } from '../seed/test-logins';
import { Panel, Row } from './panel';

interface ShortcutsProps {
  shortcuts: Shortcut[];
  publicUrl: string;
}

export function TestLoginsPanel(): ReactElement {
  return (
    <Panel id="test-logins" title="Test logins">
      {Object.values(TEST_LOGINS).map((login) => (
        <Row key={login.identifier} title={login.identifier} detail={describeLogin(login)} />
      ))}
    </Panel>
  );
}

export function ShortcutsPanel({ shortcuts, publicUrl }: ShortcutsProps): ReactElement {
  return (
    <Panel id="shortcuts" title="Seeded codes and links" emptyText="The seed has none.">
      {shortcuts.map((shortcut) => (
        <Row key={shortcut.label} title={shortcut.label} detail={shortcut.description}>
          {'code' in shortcut ? (
            <code>{shortcut.code}</code>
          ) : (
            <a
              className="button"
              href={new URL(shortcut.path, publicUrl).href}
              target="_blank"
              rel="noreferrer"
              aria-label={`Open ${shortcut.label}`}
            >
              Open
            </a>
          )}
        </Row>
      ))}
    </Panel>
  );
}
