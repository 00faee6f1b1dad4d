import { useDeleteNotice } from '@foyer/api-client/notices';
import type { Notice } from '@foyer/contracts/notices';
import { confirmAction, Row, RowGroup, showToast } from '@foyer/mobile-ui';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

export function NoticeActions({ notice }: { notice: Notice }): ReactElement {
  const navigation = useNavigation();
  const deleteNotice = useDeleteNotice(notice, () => {
    showToast('success', 'Post deleted');
    if (navigation.isFocused()) router.back();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this post?',
      message: 'It disappears from Community and from residents’ notifications.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) deleteNotice.mutate();
  }

  return (
    <RowGroup>
      <Row
        title="Edit post"
        icon="create-outline"
        tone="info"
        onPress={() => router.navigate(`/edit-post?id=${notice.id}`)}
      />
      <Row
        title="Delete post"
        icon="trash-outline"
        tone="danger"
        trailing={null}
        disabled={deleteNotice.isPending}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
