const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 5000;
const UPLOAD_TIMEOUT_MS = 60_000;

interface UploadOptions {
  body: { file: string };
  bodySerializer: () => FormData;
  timeoutMs: number;
}

/** Sends an entry photo after its call or PIN. If every attempt fails, the visit has no photo. */
export async function uploadEntryPhoto(
  photo: Blob,
  sendRequest: (options: UploadOptions) => Promise<unknown>,
): Promise<void> {
  const form = new FormData();
  form.append('file', photo, 'entry-photo.jpg');
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      // The generated type of a file part is string, so the serializer supplies the real body.
      await sendRequest({
        body: { file: '' },
        bodySerializer: () => form,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
      return;
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
