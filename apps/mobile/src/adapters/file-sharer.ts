import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileSharer {
  /** Opens the system's share sheet, which can also save the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** shareFile leaves its copy behind, because the receiving app may read it after the sheet closes. */
  deleteSharedFiles(): void;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
