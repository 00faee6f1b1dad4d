import { useCreateNotice } from '@foyer/api-client/notices';
import type { CreateNoticeInput } from '@foyer/contracts/notices';
import { showToast } from '@foyer/mobile-ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { useCurrentMembership } from '../memberships/current-membership';
import { getDefaultStart, NoticeForm } from './notice-form';

export function NewPostScreen(): ReactElement {
  const { community } = useCurrentMembership();
  const isEvent = useLocalSearchParams<{ kind?: string }>().kind === 'event';
  const createNotice = useIdempotentRequest({
    sendRequest: useCreateNotice(community.id).mutateAsync,
  });

  async function postNotice(input: CreateNoticeInput): Promise<void> {
    await createNotice(input);
    showToast('success', input.kind === 'event' ? 'Posted to Events' : 'Posted to Notices');
  }

  return (
    <NoticeForm
      title="New post"
      submitLabel="Post"
      hint="Residents are notified once."
      defaultValues={{
        kind: isEvent ? 'event' : 'general',
        title: '',
        body: '',
        startsAt: isEvent ? getDefaultStart(community.timezone) : null,
      }}
      onSubmit={postNotice}
    />
  );
}
