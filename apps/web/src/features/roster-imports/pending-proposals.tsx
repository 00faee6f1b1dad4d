import { useDecideProposals, useRosterProposals } from '@foyer/api-client/roster-imports';
import { MAX_ACCEPTED_CHANGES, type RosterChangeList } from '@foyer/contracts/roster-changes';
import { PageSection } from '@foyer/web-ui/page-section';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { ApplyButton } from './apply-button';
import { ChangeGroups } from './change-groups';
import { useChangeSelection } from './use-change-selection';

const NO_CHANGES: RosterChangeList = { changes: [], removalWarning: null };

/** The changes that an API key's import proposed. */
export function PendingProposals(): ReactElement | null {
  const community = useCommunity();
  const { data: changeList = NO_CHANGES } = useRosterProposals(community.id);
  const decideProposals = useDecideProposals(community.id);
  const { changes, removalWarning } = changeList;
  const selection = useChangeSelection(changes);
  const { selectedChanges, isSelected } = selection;
  const dismissedChangeIds = changes
    .filter((change) => !isSelected(change))
    .slice(0, MAX_ACCEPTED_CHANGES)
    .map(({ id }) => id);
  if (changes.length === 0) return null;

  function applyChanges(acceptedChangeIds: string[]): void {
    decideProposals.mutate(
      { acceptedChangeIds },
      { onSuccess: () => toast.success('Changes applied') },
    );
  }

  return (
    <PageSection title="Sent by your property system">
      <ChangeGroups changeList={changeList} selection={selection} />
      <div className="flex flex-wrap justify-end gap-3 max-sm:*:grow">
        <ConfirmedActionButton
          label="Dismiss"
          buttonProps={{ children: 'Dismiss unticked', disabled: dismissedChangeIds.length === 0 }}
          title={`Dismiss ${formatCount(dismissedChangeIds.length, 'change')}?`}
          description="These people keep their access and details, and you are not asked about the same changes again."
          isDestructive={false}
          successMessage="Changes dismissed"
          onConfirm={() => decideProposals.mutateAsync({ dismissedChangeIds })}
        />
        <ApplyButton
          selectedChanges={selectedChanges}
          removalWarning={removalWarning}
          disabled={selectedChanges.length === 0}
          isLoading={decideProposals.isPending}
          onApply={applyChanges}
        >
          Apply {formatCount(selectedChanges.length, 'change')}
        </ApplyButton>
      </div>
    </PageSection>
  );
}
