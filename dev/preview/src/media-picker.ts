import type { LocalFile } from '@foyer/mobile/src/adapters/file-uploader';
import type { MediaPicker } from '@foyer/mobile/src/adapters/media-picker';

function chooseFiles(acceptedTypes: string, maxCount: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: acceptedTypes,
    multiple: maxCount > 1,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), mimeType: file.type };
}

/** The browser's file dialog stands in for both the camera and the library. */
export const browserMediaPicker: MediaPicker = {
  requestCameraPermission: async () => true,
  takePhoto: async () => (await chooseFiles('image/*', 1)).map(toLocalFile),
  pickPhotos: async (maxCount) => (await chooseFiles('image/*', maxCount)).map(toLocalFile),
  pickVideo: async () => {
    const [file] = await chooseFiles('video/*', 1);
    if (!file) return null;
    return { ...toLocalFile(file), byteCount: file.size, fileName: file.name, durationMs: null };
  },
  deletePickedFiles: () => {},
};
