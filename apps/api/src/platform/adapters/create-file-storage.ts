import { DirectoryFileStorage } from './directory-file-storage';
import type { FileStorage } from './file-storage';
import type { S3Options } from './s3-file-storage';

interface StorageConfig {
  STORAGE_DIRECTORY?: string;
  S3_BUCKET?: string;
  S3_REGION?: string;
  S3_ENDPOINT?: string;
  S3_ACCESS_KEY_ID?: string;
  S3_SECRET_ACCESS_KEY?: string;
}

function getRequiredValue(config: StorageConfig, name: keyof StorageConfig): string {
  const value = config[name];
  if (!value) throw new Error(`${name} is required`);
  return value;
}

/** The dynamic import keeps the AWS SDK out of every process that stores files in a directory. */
function loadS3FileStorage(options: S3Options): FileStorage {
  const storage = import('./s3-file-storage').then(
    ({ S3FileStorage }) => new S3FileStorage(options),
  );
  return {
    writeFile: async (key, content) => (await storage).writeFile(key, content),
    readFile: async (key, range) => (await storage).readFile(key, range),
    findFileSize: async (key) => (await storage).findFileSize(key),
    listKeys: async (prefix, startKey) => (await storage).listKeys(prefix, startKey),
    deleteFile: async (key) => (await storage).deleteFile(key),
    deletePrefix: async (prefix) => (await storage).deletePrefix(prefix),
  };
}

export function createFileStorage(config: StorageConfig): FileStorage {
  if (!config.S3_BUCKET) {
    return new DirectoryFileStorage(getRequiredValue(config, 'STORAGE_DIRECTORY'));
  }
  return loadS3FileStorage({
    bucket: config.S3_BUCKET,
    endpoint: config.S3_ENDPOINT,
    region: getRequiredValue(config, 'S3_REGION'),
    accessKeyId: getRequiredValue(config, 'S3_ACCESS_KEY_ID'),
    secretAccessKey: getRequiredValue(config, 'S3_SECRET_ACCESS_KEY'),
  });
}
