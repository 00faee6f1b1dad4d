'use client';

import type { InviteLetter } from '@foyer/contracts/invites';
import { Button } from '@foyer/web-ui/button';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Building2, Mail, Plus, Printer } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import { type ReactElement, useState } from 'react';
import { setSearchParam } from '../../components/search-params';
import { BuildingsPanel } from '../buildings/buildings-panel';
import { PendingRequests } from '../household-requests/pending-requests';
import { EmailAllDialog, PrintLettersDialog } from '../invites/bulk-invite-dialogs';
import { LettersView } from '../invites/letters-view';
import { useHasPermission } from '../portal/community-context';
import { UnitFormDialog } from './unit-form-dialog';
import { UnitPanel } from './unit-panel';
import { UnitsTable } from './units-table';

type View =
  | { name: 'list' | 'buildings' | 'new_unit' | 'email_all' | 'print_letters' }
  | { name: 'letters'; letters: InviteLetter[] };

export function UnitsPage(): ReactElement {
  const [view, setView] = useState<View>({ name: 'list' });
  const canManageResidents = useHasPermission('residents.manage');
  const showList = (): void => setView({ name: 'list' });
  const openUnitId = useSearchParams().get('unit');
  const closeUnit = (): void => setSearchParam('unit', '');

  function openUnit({ id }: { id: string }): void {
    showList();
    setSearchParam('unit', id);
  }

  function showLetters(letters: InviteLetter[]): void {
    closeUnit();
    setView({ name: 'letters', letters });
  }

  if (view.name === 'letters') return <LettersView letters={view.letters} onClose={showList} />;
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
                onClick={() => setView({ name: 'buildings' })}
              >
                Buildings
              </Button>
              <Button
                variant="secondary"
                icon={<Plus aria-hidden />}
                onClick={() => setView({ name: 'new_unit' })}
              >
                Add unit
              </Button>
              <Button
                variant="secondary"
                icon={<Printer aria-hidden />}
                onClick={() => setView({ name: 'print_letters' })}
              >
                Print letters
              </Button>
              <Button icon={<Mail aria-hidden />} onClick={() => setView({ name: 'email_all' })}>
                Invite by email
              </Button>
            </>
          )
        }
      />
      {canManageResidents && <PendingRequests />}
      <UnitsTable onSelect={openUnit} />
      {view.name === 'buildings' && <BuildingsPanel onClose={showList} />}
      {view.name === 'new_unit' && <UnitFormDialog onSaved={openUnit} onClose={showList} />}
      {view.name === 'email_all' && <EmailAllDialog onClose={showList} />}
      {view.name === 'print_letters' && (
        <PrintLettersDialog onCreated={showLetters} onClose={showList} />
      )}
      {openUnitId && (
        <UnitPanel unitId={openUnitId} onLettersCreated={showLetters} onClose={closeUnit} />
      )}
    </>
  );
}
