'use client';

import type { InviteLetter } from '@foyer/contracts/invites';
import { Button } from '@foyer/web-ui/button';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Building2, Mail, Plus, Printer } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import { type ReactElement, useState } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { setSearchParam, setSearchParams } from '../../components/search-params';
import { BuildingsPanel } from '../buildings/buildings-panel';
import { PendingRequests } from '../household-requests/pending-requests';
import { EmailAllDialog, PrintLettersDialog } from '../invites/bulk-invite-dialogs';
import { LettersView } from '../invites/letters-view';
import { useHasPermission } from '../portal/community-context';
import { UnitFormDialog } from './unit-form-dialog';
import { UnitPanel } from './unit-panel';
import { UnitsTable } from './units-table';

function openUnit({ id }: { id: string }): void {
  setSearchParam('unit', id);
}

function closePanel(): void {
  setSearchParams({ unit: '', panel: '' });
}

export function UnitsPage(): ReactElement {
  const { unit: openUnitId, panel } = Object.fromEntries(useSearchParams());
  const canManageResidents = useHasPermission('residents.manage');
  const [letters, setLetters] = useState<InviteLetter[]>();

  function showLetters(newLetters: InviteLetter[]): void {
    closePanel();
    setLetters(newLetters);
  }

  if (letters) return <LettersView letters={letters} onClose={() => setLetters(undefined)} />;

  return (
    <>
      <PageHeader
        title="Units and residents"
        description="Who lives where, and who has joined."
        actions={
          canManageResidents && (
            <>
              <Button
                variant="secondary"
                icon={<Building2 aria-hidden />}
                onClick={() => setSearchParam('panel', 'buildings')}
              >
                Buildings
              </Button>
              <DialogButton
                icon={<Plus aria-hidden />}
                renderDialog={(onClose) => (
                  <UnitFormDialog onCreated={openUnit} onClose={onClose} />
                )}
              >
                Add unit
              </DialogButton>
              <DialogButton
                icon={<Printer aria-hidden />}
                renderDialog={(onClose) => (
                  <PrintLettersDialog onCreated={showLetters} onClose={onClose} />
                )}
              >
                Print letters
              </DialogButton>
              <DialogButton
                variant="primary"
                icon={<Mail aria-hidden />}
                renderDialog={(onClose) => <EmailAllDialog onClose={onClose} />}
              >
                Invite by email
              </DialogButton>
            </>
          )
        }
      />
      {canManageResidents && <PendingRequests />}
      <UnitsTable onSelect={openUnit} />
      {panel === 'buildings' && <BuildingsPanel onClose={closePanel} />}
      {openUnitId && (
        <UnitPanel unitId={openUnitId} onLettersCreated={showLetters} onClose={closePanel} />
      )}
    </>
  );
}
