import { useRosterImports, useUndoImport } from '@foyer/api-client/roster-imports';
import type { RosterImport, RosterUndoResult } from '@foyer/contracts/roster-imports';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Button } from '@foyer/web-ui/button';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import { PageSection } from '@foyer/web-ui/page-section';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { TableColumn } from '@foyer/web-ui/table';
import { toast } from '@foyer/web-ui/toaster';
import { History } from 'lucide-react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { QueryTable } from '../../components/query-table';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { formatAdditions } from './format-additions';

function UndoDialog({
  importId,
  onClose,
}: {
  importId: string;
  onClose: () => void;
}): ReactElement {
  const undoImport = useUndoImport(useCommunity().id, importId);

  function showResult({ removedUnitCount, removedResidentCount }: RosterUndoResult): void {
    const removals = formatAdditions(removedUnitCount, removedResidentCount);
    toast.success(removals ? `Removed ${removals}` : 'Nothing unused was left to remove');
    onClose();
  }

  return (
    <ConfirmDialog
      title="Undo this import?"
      description="The units and people that it added are removed, and their invites stop working. People who have joined and units in use stay. Move-outs and other ticked changes are not reversed."
      confirmLabel="Undo import"
      isLoading={undoImport.isPending}
      onConfirm={() => undoImport.mutate(undefined, { onSuccess: showResult })}
      onClose={onClose}
    />
  );
}

export function ImportHistory(): ReactElement {
  const community = useCommunity();
  const query = useRosterImports(community.id);
  const [selectedImportId, setSelectedImportId] = useState<string>();

  function renderAction({
    id,
    addedUnitCount,
    addedResidentCount,
    undoneAt,
  }: RosterImport): ReactNode {
    if (undoneAt) return <StateChip>Undone</StateChip>;
    if (addedUnitCount + addedResidentCount === 0) return null;
    return (
      <Button variant="secondary" onClick={() => setSelectedImportId(id)}>
        Undo
      </Button>
    );
  }

  const columns: TableColumn<RosterImport>[] = [
    {
      header: 'When',
      stackedAs: 'title',
      renderCell: (row) => formatDateTime(row.createdAt, community.timezone),
    },
    { header: 'By', renderCell: (row) => row.actorName },
    {
      header: 'Added',
      renderCell: (row) => formatAdditions(row.addedUnitCount, row.addedResidentCount),
    },
    {
      header: 'Applied',
      renderCell: (row) =>
        row.appliedChangeCount > 0 && formatCount(row.appliedChangeCount, 'change'),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      stackedAs: 'status',
      className: 'w-0 whitespace-nowrap text-right',
      renderCell: renderAction,
    },
  ];

  return (
    <PageSection title="Earlier imports">
      <QueryTable
        label="Earlier imports"
        query={query}
        columns={columns}
        empty={{
          icon: History,
          title: 'No imports yet',
          message: 'Each import is listed here, where you can undo it.',
        }}
      />
      {selectedImportId && (
        <UndoDialog importId={selectedImportId} onClose={() => setSelectedImportId(undefined)} />
      )}
    </PageSection>
  );
}
