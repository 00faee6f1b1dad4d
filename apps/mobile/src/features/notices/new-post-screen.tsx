import { useCreateNotice } from '@foyer/api-client/notices';
import { getNewPostValues } from '@foyer/contracts/notice-form';
import type { CreateNoticeInput } from '@foyer/contracts/notices';
import { showToast } from '@foyer/mobile-ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { useCurrentMembership } from '../memberships/current-membership';
import { NoticeForm } from './notice-form';
import { getDefaultStart } from './schedule-fields';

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

  const defaultValues = isEvent
    ? getNewPostValues('event', getDefaultStart(community.timezone))
    : getNewPostValues('general', null);
  return <NoticeForm defaultValues={defaultValues} onSubmit={postNotice} />;
}
