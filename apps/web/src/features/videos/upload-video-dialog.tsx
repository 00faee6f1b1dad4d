import { useVideoUpload } from '@foyer/api-client/video-upload';
import { createVideoFileSchema, uploadVideoSchema } from '@foyer/contracts/videos';
import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ChangeEvent, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { useNavigationGuard } from '../../components/navigation-guard';
import { setSearchParam } from '../../components/search-params';
import { useApiForm } from '../../components/use-api-form';
import { useIdempotentRequest } from '../../components/use-idempotent-request';
import { useCommunity } from '../portal/community-context';
import { sendVideoFile, type VideoFile } from './send-video-file';

const newVideoSchema = uploadVideoSchema.extend({ file: createVideoFileSchema<VideoFile>() });

export function UploadVideoDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { requestOptions, cancelUpload, progress } = useVideoUpload(
    useCommunity().id,
    sendVideoFile,
  );
  const uploadVideo = useIdempotentRequest(requestOptions);
  const { form, formProps, registerField } = useApiForm({
    schema: newVideoSchema,
    defaultValues: { file: undefined, title: '' },
    onSubmit: async (input): Promise<void> => {
      await uploadVideo(input);
      toast.success('Video uploaded');
      onClose();
      setSearchParam('tab', 'videos');
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const isUploading = progress !== null;
  useNavigationGuard(isUploading);

  function selectFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const content = target.files?.[0];
    field.onChange(content ? { content, byteCount: content.size } : null);
  }

  return (
    <FormDialog title="Upload a video" submitLabel="Upload" onClose={onClose} {...formProps}>
      <TextField
        ref={field.ref}
        type="file"
        accept="video/*"
        label="Video"
        hint="Up to 2 GB. Every resident can watch it."
        inputClassName="py-2 file:mr-3 file:font-semibold file:text-accent"
        disabled={isUploading}
        error={fieldState.error?.message}
        onChange={selectFile}
      />
      <TextField
        label="Title"
        placeholder="A tour of the new gym"
        autoComplete="off"
        readOnly={isUploading}
        {...registerField('title')}
      />
      {isUploading && (
        <div className="flex flex-wrap items-center gap-4">
          <progress
            aria-label="Upload progress"
            value={progress}
            className="flex-1 accent-accent"
          />
          <Button variant="secondary" onClick={cancelUpload}>
            Stop upload
          </Button>
        </div>
      )}
    </FormDialog>
  );
}
