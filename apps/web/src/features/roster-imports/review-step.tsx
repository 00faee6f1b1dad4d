import { getErrorReason } from '@foyer/api-client/api-error';
import { useImportRoster, usePreviewRoster } from '@foyer/api-client/roster-imports';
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
import { ColumnsPanel } from './columns-panel';
import { formatAdditions } from './format-additions';
import { OptionsPanel } from './options-panel';
import { PreviewTabs } from './preview-tabs';
import { StepHeading } from './step-heading';

interface ReviewStepProps {
  file: File;
  initialPreview: RosterPreview;
  onCancel: () => void;
  onImport: (result: RosterImportResult) => void;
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

  function updateOptions(changes: RosterOptions): void {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    previewRoster.mutate({ file, options: nextOptions }, { onSuccess: setPreview });
  }

  const { units, residents, questions } = preview;
  const additions = formatAdditions(
    units.filter((unit) => unit.isNew).length,
    residents.filter((resident) => resident.isNew).length,
  );
  const contents = `${formatCount(units.length, 'unit')} and ${formatCount(residents.length, 'resident')} found. Nothing is saved yet.`;

  return (
    <>
      <Card variant="panel" className="flex flex-wrap items-center gap-3 max-sm:[&>button]:grow">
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
        <Button
          disabled={!additions || questions.length > 0 || previewRoster.isError}
          isLoading={previewRoster.isPending || importRoster.isPending}
          onClick={() => importRoster.mutate({ file, options }, { onSuccess: onImport })}
        >
          Import {additions}
        </Button>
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
          {getErrorReason(importRoster.error)} If you have edited the file, choose it again.
        </Banner>
      )}
      {questions.map(({ code, reason }) => (
        <Banner key={code} tone="warning" title="One thing to settle before importing">
          {reason}
        </Banner>
      ))}
      {!additions && units.length > 0 && questions.length === 0 && (
        <Banner tone="success" title="Nothing new to add">
          The units and residents found in this file are already in Foyer.
        </Banner>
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
        </fieldset>
      </div>
    </>
  );
}
