import { useVideoUpload } from '@foyer/api-client/video-upload';
import {
  createVideoFileSchema,
  MAX_VIDEO_TITLE_LENGTH,
  uploadVideoSchema,
} from '@foyer/contracts/videos';
import { FormScreen, showToast } from '@foyer/mobile-ui';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { LocalVideo } from '../../adapters/media-picker';
import { useFileUpload } from '../../api/use-file-upload';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';
import { UploadProgress } from './upload-progress';
import { VideoField } from './video-field';

const newVideoSchema = uploadVideoSchema.extend({ file: createVideoFileSchema<LocalVideo>() });

export function NewVideoScreen(): ReactElement {
  const { communityId } = useCurrentMembership();
  const uploadFile = useFileUpload();
  const { requestOptions, cancelUpload, progress } = useVideoUpload<LocalVideo>(
    communityId,
    (upload) => uploadFile({ ...upload, encoding: 'raw' }),
  );
  const uploadVideo = useIdempotentRequest(requestOptions);
  const { form, screenProps } = useModalForm({
    schema: newVideoSchema,
    defaultValues: { file: undefined, title: '' },
    onSubmit: (input) => {
      Keyboard.dismiss();
      return uploadVideo(input);
    },
    onSaved: () => {
      showToast('success', 'Video uploaded');
      router.back();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'file' });

  return (
    <FormScreen {...screenProps} submitLabel="Upload">
      <Stack.Screen options={{ title: 'New video' }} />
      <VideoField
        value={field.value}
        error={fieldState.error?.message}
        disabled={screenProps.isSubmitting}
        onChange={field.onChange}
      />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="A tour of the new gym"
        counterLimit={MAX_VIDEO_TITLE_LENGTH}
        editable={progress === null}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      {progress !== null && <UploadProgress progress={progress} onCancel={cancelUpload} />}
    </FormScreen>
  );
}
