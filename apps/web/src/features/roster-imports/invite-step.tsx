import type { RosterImportResult } from '@foyer/contracts/roster-imports';
import { Button } from '@foyer/web-ui/button';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { Check, Mail, Printer } from 'lucide-react';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { formatCount } from '../../components/text-format';
import { EmailAllDialog } from '../invites/bulk-invite-dialogs';
import { formatAdditions } from './format-additions';
import { StepHeading } from './step-heading';

interface InviteStepProps {
  result: RosterImportResult;
  onRestart: () => void;
}

export function InviteStep({ result, onRestart }: InviteStepProps): ReactElement {
  const { addedUnitCount, addedResidentCount, addedEmailCount, appliedChangeCount } = result;

  const additions = formatAdditions(addedUnitCount, addedResidentCount);
  const channels = [
    { icon: Mail, count: addedEmailCount, text: 'to invite by email' },
    { icon: Printer, count: addedResidentCount - addedEmailCount, text: 'to invite by letter' },
  ].filter(({ count }) => count > 0);

  return (
    <Card variant="panel" className="flex flex-col items-center gap-6 px-6 py-12 text-center">
      <IconCircle icon={Check} tone="success" className="size-14" />
      <div className="space-y-1">
        <StepHeading className="text-xl">Roster imported</StepHeading>
        <p className="text-sm text-text-muted">
          {additions && `Added ${additions}. `}
          {appliedChangeCount > 0 && `Applied ${formatCount(appliedChangeCount, 'change')}. `}
          No invitations have been sent.
        </p>
      </div>
      <ul className="flex max-w-full flex-wrap justify-center gap-3 empty:hidden">
        {channels.map(({ icon, count, text }) => (
          <li
            key={text}
            className="flex w-[14rem] max-w-full items-center gap-3 rounded-panel border p-4 text-left"
          >
            <IconCircle icon={icon} />
            <p className="text-sm text-text-muted">
              <strong className="block text-base text-text">
                {formatCount(count, 'resident')}
              </strong>{' '}
              {text}
            </p>
          </li>
        ))}
      </ul>
      <div className="flex flex-wrap justify-center gap-3">
        <Button variant="secondary" onClick={onRestart}>
          Import another file
        </Button>
        <Link href="/manage/units" className={getButtonClasses({ variant: 'secondary' })}>
          See units and letters
        </Link>
        <DialogButton
          variant="primary"
          icon={<Mail aria-hidden />}
          renderDialog={(onClose) => <EmailAllDialog onClose={onClose} />}
        >
          Invite by email
        </DialogButton>
      </div>
    </Card>
  );
}
