import { STORED_PHOTO_SIZE } from '@foyer/contracts/photos';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { LocalFile } from './file-uploader';

const JPEG_QUALITY = 0.9;
/** Where expo-image-picker and expo-image-manipulator write their copies, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export interface LocalVideo extends LocalFile {
  byteCount: number;
  fileName: string | null;
  durationMs: number | null;
}

/** The system's pickers. Closing one yields no photos, or a null video. */
export interface MediaPicker {
  requestCameraPermission: () => Promise<boolean>;
  /** Requires the camera permission. Yields at most one photo. */
  takePhoto: () => Promise<LocalFile[]>;
  /** `maxCount` must be positive, because the system reads 0 as unlimited. */
  pickPhotos: (maxCount: number) => Promise<LocalFile[]>;
  pickVideo: () => Promise<LocalVideo | null>;
  /** Deletes the app's copies of everything that was picked. The user's library is not affected. */
  deletePickedFiles: () => void;
}

/** iOS returns HEIC, which the API cannot decode. Scaling down also shortens the upload. */
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > STORED_PHOTO_SIZE) {
      context.resize(width > height ? { width: STORED_PHOTO_SIZE } : { height: STORED_PHOTO_SIZE });
    }
    const image = await context.renderAsync();
    const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri: savedImage.uri, mimeType: 'image/jpeg' };
  } finally {
    context.release();
  }
}

async function convertPickedPhotos({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  // One at a time, because each conversion holds a full-size bitmap in memory.
  for (const asset of assets ?? []) files.push(await convertToJpeg(asset));
  return files;
}

export const nativeMediaPicker: MediaPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  takePhoto: () => launchCameraAsync({ mediaTypes: 'images' }).then(convertPickedPhotos),
  pickPhotos: (maxCount) =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      shouldDownloadFromNetwork: true,
    }).then(convertPickedPhotos),
  pickVideo: async () => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'videos',
      shouldDownloadFromNetwork: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      byteCount: new File(asset.uri).size,
      fileName: asset.fileName ?? null,
      durationMs: asset.duration ?? null,
    };
  },
  deletePickedFiles: () => {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
