import type { FileSharer } from '@foyer/mobile/src/adapters/file-sharer';

/** Downloads the file, and keeps no copy. */
export const browserFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: () => {},
};
