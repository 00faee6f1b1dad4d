import type { InviteLetter } from '@foyer/contracts/invites';
import { Button } from '@foyer/web-ui/button';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import type { DiscardText } from '../../components/discard-dialog';
import { confirmNavigation, useNavigationGuard } from '../../components/navigation-guard';
import { formatCount } from '../../components/text-format';
import { LetterSheet } from './letter-sheet';
import { useStoreLinks } from './use-store-links';

const LEAVE_WARNING: DiscardText = {
  title: 'Have you printed these letters?',
  description:
    'Their codes aren’t shown again. Without them, you’ll have to make new letters or invite people by email.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

interface LettersViewProps {
  letters: InviteLetter[];
  onClose: () => void;
}

export function LettersView({ letters, onClose }: LettersViewProps): ReactElement {
  const storeLinks = useStoreLinks();
  // A browser does not report whether its print dialog was cancelled, so the guard stays on.
  useNavigationGuard(letters.length > 0, LEAVE_WARNING);
  return (
    <>
      <PageHeader
        title={formatCount(letters.length, 'invite letter')}
        description="Print now, or save as a PDF. The codes aren’t shown again, but you can always make new letters."
        actions={
          <>
            <Button variant="secondary" onClick={() => confirmNavigation(onClose)}>
              Back to units
            </Button>
            <Button
              autoFocus
              isLoading={!storeLinks}
              icon={<Printer aria-hidden />}
              onClick={() => window.print()}
            >
              Print
            </Button>
          </>
        }
      />
      {letters.map((letter) => (
        <LetterSheet key={letter.unit.id} letter={letter} storeLinks={storeLinks} />
      ))}
    </>
  );
}
