import type { PrivacyPolicy } from '@foyer/contracts/privacy-policies';
import { listPrivacySections } from '@foyer/contracts/privacy-text';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';

export function PolicySections({ policy }: { policy: PrivacyPolicy }): ReactElement {
  // listPrivacySections reads the active language, so a change of it must render this again.
  useLingui();
  return (
    <div className="divide-y">
      {listPrivacySections(policy).map(({ title, statements }) => (
        <section key={title} className="space-y-3 py-6 first:pt-0 last:pb-0">
          <h2 className="font-bold text-xl tracking-tight">{title}</h2>
          <ul className="wrap-anywhere list-disc space-y-2 text-pretty pl-5 marker:text-accent">
            {statements.map((statement) => (
              <li key={statement}>{statement}</li>
            ))}
          </ul>
        </section>
      ))}
    </div>
  );
}
