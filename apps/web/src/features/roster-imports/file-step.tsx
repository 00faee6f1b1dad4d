import { getErrorReason } from '@foyer/api-client/api-error';
import { usePreviewRoster } from '@foyer/api-client/roster-imports';
import {
  MAX_ROSTER_BYTES,
  MAX_ROSTER_MEGABYTES,
  MAX_ROSTER_ROWS,
  ROSTER_TOO_LARGE_REASON,
  type RosterPreview,
} from '@foyer/contracts/roster-imports';
import { Banner } from '@foyer/web-ui/banner';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Card } from '@foyer/web-ui/card';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { Spinner } from '@foyer/web-ui/spinner';
import { Columns3, Download, FileUp, RefreshCw, ShieldCheck } from 'lucide-react';
import { type ChangeEvent, type ReactElement, useState } from 'react';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';

const TEMPLATE_URL = `data:text/csv,${encodeURIComponent('Unit,Building,Floor,Name,Email,Phone\r\n')}`;

const NOTES = [
  {
    icon: Columns3,
    title: 'No need to tidy it',
    text: 'A rent roll or tenant directory works as it is. Only unit numbers are required, and you review everything first.',
  },
  {
    icon: ShieldCheck,
    title: 'Only what Foyer needs',
    text: 'Units, names, contact details and move dates are kept. Rents, balances and birth dates are never stored.',
  },
  {
    icon: RefreshCw,
    title: 'Safe to repeat',
    text: 'Import it again each month. Foyer finds the move-outs and transfers, and changes only what you tick.',
  },
];

interface FileStepProps {
  onPreview: (file: File, preview: RosterPreview) => void;
}

export function FileStep({ onPreview }: FileStepProps): ReactElement {
  const { mutate: previewRoster, isPending, variables } = usePreviewRoster(useCommunity().id);
  const [failure, setFailure] = useState<{ fileName: string; reason: string }>();
  const [isDragging, setIsDragging] = useState(false);

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Clearing the input lets the same file be chosen again after it has been corrected.
    target.value = '';
    if (!file) return;
    const fileName = file.name;
    if (file.size > MAX_ROSTER_BYTES) {
      setFailure({ fileName, reason: ROSTER_TOO_LARGE_REASON });
      return;
    }
    setFailure(undefined);
    previewRoster(
      { file, options: {} },
      {
        onSuccess: (preview) => onPreview(file, preview),
        onError: (error) => setFailure({ fileName, reason: getErrorReason(error) }),
      },
    );
  }

  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          title={`${failure.fileName} could not be used`}
          className="wrap-anywhere"
        >
          {failure.reason}
        </Banner>
      )}
      <Card variant="panel" className="flex flex-col items-center gap-3 pb-3">
        <div
          className={mergeClassNames(
            'relative flex w-full flex-col items-center gap-4 rounded-panel border-2 border-dashed px-6 py-12 text-center transition hover:border-accent has-focus-visible:border-accent has-focus-visible:border-solid',
            isDragging && 'border-accent bg-accent-subtle',
          )}
        >
          <IconCircle icon={FileUp} className="size-14" />
          <div className="space-y-1">
            <p role="status" className="wrap-anywhere font-bold text-lg">
              {isPending ? `Reading ${variables.file.name}…` : 'Drop your roster here'}
            </p>
            <p className="text-sm text-text-muted">
              CSV or Excel (.xlsx), up to {MAX_ROSTER_MEGABYTES} MB and{' '}
              {formatCount(MAX_ROSTER_ROWS, 'row')}
            </p>
          </div>
          <span aria-hidden className={getButtonClasses()}>
            {isPending && <Spinner />}
            Choose a file
          </span>
          <input
            type="file"
            accept=".csv,.tsv,.txt,.xlsx"
            aria-label="Roster file"
            className="absolute inset-0 size-full cursor-pointer opacity-0"
            onChange={handleFileChange}
            onDragEnter={() => setIsDragging(true)}
            onDragLeave={() => setIsDragging(false)}
            onDrop={() => setIsDragging(false)}
          />
        </div>
        <a
          href={TEMPLATE_URL}
          download="roster.csv"
          className={getButtonClasses({ variant: 'ghost' })}
        >
          <Download aria-hidden />
          Download a blank template
        </a>
      </Card>
      <ul className="grid gap-6 md:grid-cols-3">
        {NOTES.map(({ icon, title, text }) => (
          <li key={title} className="flex gap-3 text-sm">
            <IconCircle icon={icon} tone="neutral" className="size-9" />
            <div className="space-y-1">
              <p className="font-semibold">{title}</p>
              <p className="text-pretty text-text-muted">{text}</p>
            </div>
          </li>
        ))}
      </ul>
    </>
  );
}
