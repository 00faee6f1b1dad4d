import { useCancelNotice, useDeleteNotice } from '@foyer/api-client/notices';
import { CANCELLATION_PROMPT, getDeletionPrompt } from '@foyer/contracts/notice-text';
import { isScheduled, type Notice } from '@foyer/contracts/notices';
import { confirmAction, Row, RowGroup, showToast } from '@foyer/mobile-ui';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

export function NoticeActions({ notice }: { notice: Notice }): ReactElement {
  const navigation = useNavigation();
  const cancelNotice = useCancelNotice(notice);
  const deleteNotice = useDeleteNotice(notice, () => {
    showToast('success', 'Post deleted');
    if (navigation.isFocused()) router.back();
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      ...CANCELLATION_PROMPT,
      confirmLabel: 'Tell residents',
    });
    if (isConfirmed)
      cancelNotice.mutate(undefined, {
        onSuccess: () => showToast('success', 'Marked as cancelled'),
      });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      ...getDeletionPrompt(notice),
      confirmLabel: 'Delete',
    });
    if (isConfirmed) deleteNotice.mutate();
  }

  return (
    <RowGroup>
      {!notice.cancelledAt && (
        <Row
          title="Edit post"
          icon="create-outline"
          tone="info"
          onPress={() => router.navigate(`/edit-post?id=${notice.id}`)}
        />
      )}
      {isScheduled(notice, new Date()) && (
        <Row
          title="Mark as cancelled"
          icon="close-circle-outline"
          tone="warning"
          trailing={null}
          disabled={cancelNotice.isPending}
          onPress={confirmCancellation}
        />
      )}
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
