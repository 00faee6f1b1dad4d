const ONE_PIXEL_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export function createLocalPhoto() {
  return { uri: ONE_PIXEL_PNG_URI, mimeType: 'image/png' };
}

/** By default the permission is granted and each picker yields one file. */
export function createFakeMediaPicker() {
  return {
    requestCameraPermission: jest.fn(async () => true),
    takePhoto: jest.fn(async () => [createLocalPhoto()]),
    pickPhotos: jest.fn(async () => [createLocalPhoto()]),
    pickVideo: jest.fn(async () => ({
      uri: 'data:video/mp4;base64,AAAA',
      mimeType: 'video/mp4',
      byteCount: 48_000_000,
      fileName: 'lobby.mp4',
      durationMs: 42_000,
    })),
    deletePickedFiles: jest.fn(),
  };
}

function createBody(file, encoding) {
  const [, base64Content = ''] = file.uri.split(';base64,');
  const blob = new Blob([Buffer.from(base64Content, 'base64')], { type: file.mimeType });
  if (encoding === 'raw') return blob;
  const formData = new FormData();
  formData.append('file', blob, 'upload');
  return formData;
}

/** Reports half of the progress, then sends the content of a data URI through `sendRequest`. */
export function createFakeFileUploader(sendRequest = (request, init) => fetch(request, init)) {
  return {
    uploadFile: jest.fn(async (upload) => {
      const {
        url,
        method,
        headers,
        file,
        encoding,
        signal = new AbortController().signal,
      } = upload;
      upload.onProgress?.(0.5);
      const request = new Request(url, { method, headers, body: createBody(file, encoding) });
      const response = await sendRequest(request, { signal });
      return { status: response.status, body: await response.text() };
    }),
  };
}
