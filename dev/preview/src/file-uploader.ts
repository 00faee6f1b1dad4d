import type { FileUpload, FileUploader } from '@foyer/mobile/src/adapters/file-uploader';

async function createBody({ file, encoding }: FileUpload): Promise<Blob | FormData> {
  const blob = await (await fetch(file.uri)).blob();
  if (encoding === 'raw') return blob;
  const formData = new FormData();
  formData.append('file', blob);
  return formData;
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export const browserFileUploader: FileUploader = {
  uploadFile: async (upload) => {
    const { url, method, headers, onProgress, signal } = upload;
    const body = await createBody(upload);
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`${method} ${url} got no response`));
      request.onabort = () => reject(new Error(`${method} ${url} was aborted`));
      signal?.throwIfAborted();
      signal?.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },
};
