import type { InviteLetter } from '@foyer/contracts/invites';
import { Button } from '@foyer/web-ui/button';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import { formatCount } from '../../components/text-format';
import { LetterSheet } from './letter-sheet';

interface LettersViewProps {
  letters: InviteLetter[];
  onClose: () => void;
}

export function LettersView({ letters, onClose }: LettersViewProps): ReactElement {
  return (
    <>
      <PageHeader
        title={formatCount(letters.length, 'invite letter')}
        description="Print now, or save as a PDF. The codes aren’t shown again, but you can always make new letters."
        actions={
          <>
            <Button variant="secondary" onClick={onClose}>
              Back to units
            </Button>
            <Button autoFocus icon={<Printer aria-hidden />} onClick={() => window.print()}>
              Print
            </Button>
          </>
        }
      />
      {letters.map((letter) => (
        <LetterSheet key={letter.unit.id} letter={letter} />
      ))}
    </>
  );
}
