import { File, UploadType } from 'expo-file-system';

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface FileUpload {
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  file: LocalFile;
  /** "raw" sends the file as the request body, and "multipart" as the form part `file`. */
  encoding: 'raw' | 'multipart';
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Sends a file from disk without loading it into JavaScript memory. */
export interface FileUploader {
  /** Resolves with a response of any status. Rejects when none arrives, or `signal` aborts. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number; body: string }>;
}

export const nativeFileUploader: FileUploader = {
  uploadFile: ({ url, method, headers, file, encoding, onProgress, signal }) =>
    new File(file.uri).upload(url, {
      httpMethod: method,
      headers,
      uploadType: encoding === 'raw' ? UploadType.BINARY_CONTENT : UploadType.MULTIPART,
      // Android defaults to the file's name.
      fieldName: 'file',
      mimeType: file.mimeType,
      // An iOS background session outlasts a locked screen, which a video needs. It also waits for
      // an unreachable server instead of failing, so a photo in it would never offer Retry.
      sessionType: file.mimeType.startsWith('image/') ? 'foreground' : 'background',
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
      },
      signal,
    }),
};
