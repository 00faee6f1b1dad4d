import { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import {
  type ByteRange,
  type FileContent,
  type FileStorage,
  validateStorageKey,
} from './file-storage';

const CONNECTION_TIMEOUT_MS = 3000;
const IDLE_TIMEOUT_MS = 20_000;
// Each download holds a connection for as long as its client reads.
const AGENT_OPTIONS = { maxSockets: 500 };
const DELETION_BATCH_SIZE = 50;
const LISTING_PAGE_SIZE = 1000;

export interface S3Options {
  /** Defaults to Amazon S3. */
  endpoint: string | undefined;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function ignoreMissingObject(error: unknown): undefined {
  if (error instanceof NoSuchKey || error instanceof NotFound) return undefined;
  throw error;
}

export class S3FileStorage implements FileStorage {
  private readonly client: S3Client;
  private readonly bucket: string;

  constructor({ endpoint, region, bucket, accessKeyId, secretAccessKey }: S3Options) {
    this.bucket = bucket;
    this.client = new S3Client({
      // Without these three options, the SDK may query the host's instance metadata service.
      region,
      credentials: { accessKeyId, secretAccessKey },
      defaultsMode: 'standard',
      endpoint,
      forcePathStyle: endpoint !== undefined,
      // Many S3-compatible servers refuse the checksums that the SDK adds by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      maxAttempts: 2,
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: IDLE_TIMEOUT_MS,
        httpAgent: AGENT_OPTIONS,
        httpsAgent: AGENT_OPTIONS,
      },
    });
  }

  async writeFile(key: string, content: Readable | Buffer): Promise<void> {
    const params = { ...this.getLocation(key), Body: content };
    await new Upload({ client: this.client, params }).done();
  }

  async readFile(key: string, range?: ByteRange): Promise<FileContent | undefined> {
    const command = new GetObjectCommand({
      ...this.getLocation(key),
      Range: range && `bytes=${range.start}-${range.end}`,
    });
    const object = await this.client.send(command).catch(ignoreMissingObject);
    if (!object) return undefined;
    if (!(object.Body instanceof Readable) || object.ContentLength === undefined) {
      throw new Error(`GetObject returned no Body or no ContentLength for key "${key}"`);
    }
    return { stream: object.Body, byteLength: object.ContentLength };
  }

  async findFileSize(key: string): Promise<number | undefined> {
    const command = new HeadObjectCommand(this.getLocation(key));
    return (await this.client.send(command).catch(ignoreMissingObject))?.ContentLength;
  }

  async listKeys(prefix: string, startKey?: string): Promise<string[]> {
    const pages = paginateListObjectsV2(
      { client: this.client, pageSize: LISTING_PAGE_SIZE },
      {
        Bucket: this.bucket,
        Prefix: `${validateStorageKey(prefix)}/`,
        Delimiter: '/',
        StartAfter: startKey,
      },
    );
    const keys: string[] = [];
    for await (const { Contents: objects = [] } of pages) {
      keys.push(...objects.flatMap((object) => object.Key ?? []));
    }
    return keys;
  }

  async deleteFile(key: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand(this.getLocation(key)));
  }

  /** Avoids DeleteObjects, whose mandatory checksum differs between S3-compatible servers. */
  async deletePrefix(prefix: string): Promise<void> {
    const pages = paginateListObjectsV2(
      { client: this.client, pageSize: DELETION_BATCH_SIZE },
      { Bucket: this.bucket, Prefix: `${validateStorageKey(prefix)}/` },
    );
    for await (const { Contents: objects = [] } of pages) {
      const keys = objects.flatMap((object) => object.Key ?? []);
      await Promise.all(keys.map((key) => this.deleteFile(key)));
    }
  }

  private getLocation(key: string): { Bucket: string; Key: string } {
    return { Bucket: this.bucket, Key: validateStorageKey(key) };
  }
}
