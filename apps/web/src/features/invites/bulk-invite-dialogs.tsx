import {
  useCreateLetters,
  useEmailRecipients,
  useInviteCounts,
  useInviteResidents,
} from '@foyer/api-client/invites';
import {
  type EmailRecipient,
  INVITE_LIFETIME_DAYS,
  type InviteLetter,
} from '@foyer/contracts/invites';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { CheckboxGroup } from '@foyer/web-ui/checkbox-group';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import type { SelectOption } from '@foyer/web-ui/select';
import { toast } from '@foyer/web-ui/toaster';
import { type ReactElement, useState } from 'react';
import { QueryView } from '../../components/query-view';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';

function toRecipientOption({ id, displayName, unit, email }: EmailRecipient): SelectOption {
  return { value: id, label: `${displayName} · ${formatUnitName(unit)} · ${email}` };
}

export function EmailAllDialog({ onClose }: { onClose: () => void }): ReactElement {
  const community = useCommunity();
  const recipientsQuery = useEmailRecipients(community.id);
  const inviteResidents = useInviteResidents(community.id);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const recipientIds = recipientsQuery.data?.map(({ id }) => id) ?? [];
  const selectedIds = recipientIds.filter((id) => !excludedIds.includes(id));

  function sendInvites(): void {
    inviteResidents.mutate(selectedIds, {
      onSuccess: ({ emailCount }) => {
        toast.success(`Sending ${formatCount(emailCount, 'invite')}`);
        onClose();
      },
    });
  }

  return (
    <ConfirmDialog
      title="Invite by email"
      description={`Each person gets their own code, which works for ${INVITE_LIFETIME_DAYS} days.`}
      onClose={onClose}
      confirmLabel="Send invites"
      isDestructive={false}
      isConfirmDisabled={selectedIds.length === 0}
      isLoading={inviteResidents.isPending}
      onConfirm={sendInvites}
    >
      <QueryView query={recipientsQuery}>
        {(recipients) => (
          <CheckboxGroup
            label={
              recipients.length > 0
                ? `This goes to ${formatCount(selectedIds.length, 'resident')} with no email invite yet.`
                : 'Nobody is waiting for an email invite. To invite someone again, open their unit.'
            }
            options={recipients.map(toRecipientOption)}
            value={selectedIds}
            onChange={(ids) => setExcludedIds(recipientIds.filter((id) => !ids.includes(id)))}
          />
        )}
      </QueryView>
    </ConfirmDialog>
  );
}

interface PrintLettersDialogProps {
  onCreated: (letters: InviteLetter[]) => void;
  onClose: () => void;
}

export function PrintLettersDialog({ onCreated, onClose }: PrintLettersDialogProps): ReactElement {
  const community = useCommunity();
  const countsQuery = useInviteCounts(community.id);
  const createLetters = useCreateLetters(community.id);
  const [includesPrinted, setIncludesPrinted] = useState(false);

  return (
    <ConfirmDialog
      title="Print letters"
      description="One page per unit, with a code for its household and no names."
      onClose={onClose}
      confirmLabel="Create letters"
      isDestructive={false}
      isConfirmDisabled={!countsQuery.data?.letterCount && !includesPrinted}
      isLoading={createLetters.isPending}
      onConfirm={() => createLetters.mutate({ includesPrinted }, { onSuccess: onCreated })}
    >
      <QueryView query={countsQuery}>
        {({ letterCount, printedLetterCount }) => (
          <div className="space-y-2">
            <p className="font-semibold text-sm">
              {letterCount > 0
                ? `This covers ${formatCount(letterCount, 'unit')} where someone has no invite yet.`
                : 'No unit is waiting for a letter. To print one anyway, open the unit.'}
            </p>
            {printedLetterCount > 0 && (
              <Checkbox
                label={`Also replace ${formatCount(printedLetterCount, 'earlier letter')}. The old codes stop working.`}
                checked={includesPrinted}
                onChange={(event) => setIncludesPrinted(event.target.checked)}
              />
            )}
          </div>
        )}
      </QueryView>
    </ConfirmDialog>
  );
}
