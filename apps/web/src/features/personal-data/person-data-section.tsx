import { useEraseMemberData, useExportMemberData } from '@foyer/api-client/personal-data';
import type { Person } from '@foyer/contracts/people';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import { PageSection } from '@foyer/web-ui/page-section';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { getPersonName } from '../households/person-labels';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { saveDataExport } from './save-data-export';

const ERASURE_DESCRIPTION =
  'Their name, contact details, keys and comments are erased. Door entries stay without a name, open requests stay until they are closed, and comments by staff stay. This cannot be undone.';

export function PersonDataSection({ person }: { person: Person }): ReactElement | null {
  const { id: communityId } = useCommunity();
  const canManagePrivacy = useHasPermission('privacy.manage');
  const exportData = useExportMemberData(communityId, person.id, saveDataExport);
  const eraseData = useEraseMemberData(communityId, person.id);
  const isCurrent = !person.endedAt;
  if (!canManagePrivacy || person.isErased || (isCurrent && person.hasAccount)) return null;

  return (
    <PageSection title="Their data">
      <Card variant="panel" className="flex flex-wrap items-center gap-2">
        <p className="min-w-0 flex-1 basis-64 text-pretty text-sm text-text-muted">
          If they ask, send them a copy of their data or erase it. Make sure that it is really them.
        </p>
        <Button
          variant="secondary"
          icon={<Download aria-hidden />}
          isLoading={exportData.isPending}
          onClick={() => exportData.mutate()}
        >
          Export data
        </Button>
        <ConfirmedActionButton
          label={isCurrent ? 'Move out and erase' : 'Erase data'}
          buttonProps={{ variant: 'danger' }}
          title={
            isCurrent
              ? `Move out and erase ${getPersonName(person)}?`
              : `Erase ${getPersonName(person)}?`
          }
          description={ERASURE_DESCRIPTION}
          successMessage="Their data was erased"
          onConfirm={eraseData.mutateAsync}
        />
      </Card>
    </PageSection>
  );
}
