import { getErrorReason, hasErrorCode } from '@foyer/api-client/api-error';
import { useImportRoster, usePreviewRoster } from '@foyer/api-client/roster-imports';
import { OUTDATED_CHANGES_CODE, type RosterChange } from '@foyer/contracts/roster-changes';
import type {
  RosterImportResult,
  RosterOptions,
  RosterPreview,
} from '@foyer/contracts/roster-imports';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { FileSpreadsheet } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { ApplyButton } from './apply-button';
import { ChangeGroups } from './change-groups';
import { ColumnsPanel } from './columns-panel';
import { EncodingPanel } from './encoding-panel';
import { formatAdditions } from './format-additions';
import { OptionsPanel } from './options-panel';
import { PreviewTabs } from './preview-tabs';
import { ReviewBanners } from './review-banners';
import { StepHeading } from './step-heading';
import { useChangeSelection } from './use-change-selection';

interface ReviewStepProps {
  file: File;
  initialPreview: RosterPreview;
  onCancel: () => void;
  onImport: (result: RosterImportResult) => void;
}

function getSubmitLabel(additions: string, changeCount: number): string {
  if (changeCount === 0) return `Import ${additions}`;
  const changes = formatCount(changeCount, 'change');
  return additions ? `Import and apply ${changes}` : `Apply ${changes}`;
}

export function ReviewStep({
  file,
  initialPreview,
  onCancel,
  onImport,
}: ReviewStepProps): ReactElement {
  const community = useCommunity();
  const previewRoster = usePreviewRoster(community.id);
  const importRoster = useImportRoster(community.id);
  const [preview, setPreview] = useState(initialPreview);
  const [options, setOptions] = useState<RosterOptions>({});
  const selection = useChangeSelection(preview.changes);

  function updateOptions(changes: RosterOptions): void {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    previewRoster.mutate({ file, options: nextOptions }, { onSuccess: setPreview });
  }

  function rejectTransfer({ id }: RosterChange): void {
    updateOptions({ rejectedTransferIds: [...(options.rejectedTransferIds ?? []), id] });
  }

  function submitImport(acceptedChangeIds: string[]): void {
    importRoster.mutate(
      { file, options: { ...options, acceptedChangeIds } },
      {
        onSuccess: onImport,
        // Someone else may have changed the residents, or only the response was lost.
        onError: () => {
          window.scrollTo({ top: 0 });
          updateOptions({});
        },
      },
    );
  }

  const { units, residents, changes, questions } = preview;
  const { selectedChanges } = selection;
  const additions = formatAdditions(
    units.filter((unit) => unit.isNew).length,
    residents.filter((resident) => resident.isNew).length,
  );
  const hasChanges =
    additions !== '' || selectedChanges.length > 0 || preview.renamedBuildings.length > 0;
  const isOutdated = hasErrorCode(importRoster.error, OUTDATED_CHANGES_CODE);
  const contents = `${formatCount(units.length, 'unit')} and ${formatCount(residents.length, 'resident')} found. Nothing is saved yet.`;

  return (
    <>
      <Card
        variant="panel"
        className="top-2 z-10 flex flex-wrap items-center gap-3 lg:sticky max-sm:[&>button]:grow"
      >
        <IconCircle icon={FileSpreadsheet} />
        <div className="min-w-0 flex-1 basis-48">
          <StepHeading className="truncate">{file.name}</StepHeading>
          <p role="status" className="text-sm text-text-muted">
            {previewRoster.isPending ? 'Updating the preview…' : contents}
          </p>
        </div>
        <Button variant="secondary" disabled={importRoster.isPending} onClick={onCancel}>
          Choose another file
        </Button>
        <ApplyButton
          selectedChanges={selectedChanges}
          removalWarning={preview.removalWarning}
          disabled={!hasChanges || questions.length > 0 || previewRoster.isError}
          isLoading={previewRoster.isPending || importRoster.isPending}
          onApply={submitImport}
        >
          {getSubmitLabel(additions, selectedChanges.length)}
        </ApplyButton>
      </Card>
      {previewRoster.error && (
        <Banner
          tone="danger"
          title="The preview was not updated"
          action={
            <Button variant="secondary" onClick={() => updateOptions({})}>
              Retry
            </Button>
          }
        >
          {getErrorReason(previewRoster.error)} If you have edited the file, choose it again.
        </Banner>
      )}
      {importRoster.error && (
        <Banner tone="danger" title="The import did not finish">
          {getErrorReason(importRoster.error)}{' '}
          {!isOutdated && 'If you have edited the file, choose it again.'}
        </Banner>
      )}
      <ReviewBanners preview={preview} options={options} onChange={updateOptions} />
      {!hasChanges && units.length > 0 && changes.length === 0 && questions.length === 0 && (
        <Banner tone="success" title="Nothing new to add">
          The units and residents found in this file are already in Foyer.
        </Banner>
      )}
      {changes.length > 0 && (
        <fieldset disabled={importRoster.isPending} className="min-w-0 space-y-3">
          <ChangeGroups
            changeList={preview}
            selection={selection}
            onRejectTransfer={rejectTransfer}
          />
          {additions && <Banner>The import also adds {additions}, listed first below.</Banner>}
        </fieldset>
      )}
      <div className="grid grid-cols-1 items-start gap-6 xl:grid-cols-[minmax(0,1fr)_21rem]">
        <PreviewTabs preview={preview} />
        <fieldset
          disabled={importRoster.isPending}
          className="min-w-0 space-y-6 max-xl:order-first"
        >
          <OptionsPanel preview={preview} options={options} onChange={updateOptions} />
          <ColumnsPanel
            columns={preview.columns}
            corrections={options.columns}
            onChange={(columns) => updateOptions({ columns })}
          />
          {!/\.xlsx$/i.test(file.name) && (
            <EncodingPanel
              encoding={options.encoding}
              onChange={(encoding) => updateOptions({ encoding })}
            />
          )}
        </fieldset>
      </div>
    </>
  );
}
