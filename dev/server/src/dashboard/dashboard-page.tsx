import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { DoorStatus } from '../doors/door-simulator';
import type { LoggedMessage } from '../message-log';
import type { Shortcut } from '../seed/seed-context';
import type { ServiceLink } from '../service-links';
import type { TelephoneCallStatus } from '../telephone/stand-in-telephone';
import { DoorsPanel } from './doors-panel';
import { OtherMessagesPanel, SignInCodesPanel } from './message-panels';
import { ShortcutsPanel, TestLoginsPanel } from './seed-panels';
import { TelephonePanel } from './telephone-panel';

export interface DashboardState {
  publicUrl: string;
  links: ServiceLink[];
  shortcuts: Shortcut[];
  messages: LoggedMessage[];
  doors: DoorStatus[];
  telephoneCalls: TelephoneCallStatus[];
}

function ServiceLinks({ links }: { links: ServiceLink[] }): ReactElement {
  return (
    <nav aria-label="Running programs">
      {links.map(({ label, description, url }) => (
        <a key={label} className="card" href={url} target="_blank" rel="noreferrer">
          <strong>{label}</strong>
          <span className="detail">{description}</span>
          <span className="address">{new URL(url).host}</span>
        </a>
      ))}
    </nav>
  );
}

function DashboardPage({
  publicUrl,
  links,
  shortcuts,
  messages,
  doors,
  telephoneCalls,
}: DashboardState): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Foyer dev dashboard</title>
        <link rel="icon" href="/mark.svg" />
        <link rel="stylesheet" href="/theme.css" />
        <link rel="stylesheet" href="/styles.css" />
        <script type="module" src="/refresh.js" />
      </head>
      <body>
        <header>
          <img src="/mark.svg" alt="" width={52} height={52} />
          <div>
            <p className="overline">Foyer</p>
            <h1>Dev dashboard</h1>
          </div>
          <p id="connection-warning" className="chip offline" role="status" hidden>
            The API is not answering. Check the terminal.
          </p>
        </header>
        <ServiceLinks links={links} />
        <main>
          <div className="column">
            <SignInCodesPanel messages={messages} />
            <TestLoginsPanel />
            <ShortcutsPanel shortcuts={shortcuts} publicUrl={publicUrl} />
          </div>
          <div className="column">
            <TelephonePanel calls={telephoneCalls} />
            <DoorsPanel doors={doors} />
            <OtherMessagesPanel messages={messages} />
          </div>
        </main>
      </body>
    </html>
  );
}

export function renderDashboardPage(state: DashboardState): string {
  return `<!doctype html>${renderToStaticMarkup(<DashboardPage {...state} />)}`;
}
