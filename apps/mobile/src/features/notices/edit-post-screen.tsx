import { useNotice, useUpdateNotice } from '@foyer/api-client/notices';
import { getEditableValues } from '@foyer/contracts/notice-form';
import type { Notice } from '@foyer/contracts/notices';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { NoticeForm } from './notice-form';

function EditPostForm({ notice }: { notice: Notice }): ReactElement {
  const updateNotice = useUpdateNotice(notice);
  return (
    <NoticeForm
      notice={notice}
      defaultValues={getEditableValues(notice)}
      onSubmit={async (_input, changes) => changes && updateNotice.mutateAsync(changes)}
    />
  );
}

export function EditPostScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotice({ id, communityId: useCurrentMembership().communityId });
  return (
    <ScreenLoader title="Edit post" notFoundTitle="This post was removed" query={query}>
      {(notice) => <EditPostForm notice={notice} />}
    </ScreenLoader>
  );
}
