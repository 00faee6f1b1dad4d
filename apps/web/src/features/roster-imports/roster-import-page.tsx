'use client';

import type { RosterImportResult, RosterPreview } from '@foyer/contracts/roster-imports';
import { PageHeader } from '@foyer/web-ui/page-header';
import { type ReactElement, useState } from 'react';
import { FileStep } from './file-step';
import { ImportHistory } from './import-history';
import { InviteStep } from './invite-step';
import { PendingProposals } from './pending-proposals';
import { ReviewStep } from './review-step';
import { StepList } from './step-list';

type ImportState =
  | { step: 'file' }
  | { step: 'review'; file: File; preview: RosterPreview }
  | { step: 'invite'; result: RosterImportResult };

export function RosterImportPage(): ReactElement {
  const [state, setState] = useState<ImportState>({ step: 'file' });

  function restartImport(): void {
    setState({ step: 'file' });
  }

  return (
    <>
      <PageHeader
        title="Import roster"
        description="Keep units and residents in step with a spreadsheet or your property system’s export."
      />
      {state.step === 'file' && <PendingProposals />}
      <StepList currentStep={state.step} />
      {state.step === 'file' && (
        <FileStep onPreview={(file, preview) => setState({ step: 'review', file, preview })} />
      )}
      {state.step === 'file' && <ImportHistory />}
      {state.step === 'review' && (
        <ReviewStep
          file={state.file}
          initialPreview={state.preview}
          onCancel={restartImport}
          onImport={(result) => setState({ step: 'invite', result })}
        />
      )}
      {state.step === 'invite' && <InviteStep result={state.result} onRestart={restartImport} />}
    </>
  );
}
