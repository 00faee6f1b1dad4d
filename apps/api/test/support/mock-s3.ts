import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Implements the path-style S3 operations that S3FileStorage uses, for a single bucket. */
class MockBucket {
  objects = new Map();
  partsByUploadId = new Map();

  handleRequest({ method, key, query, headers, body }) {
    if (query.has('list-type')) return this.listObjects(query);
    if (query.has('uploads')) return this.createUpload();
    if (query.has('uploadId')) return this.continueUpload({ method, key, query, body });
    if (method === 'PUT') {
      this.objects.set(key, body);
      return { status: 200 };
    }
    if (method === 'DELETE') {
      this.objects.delete(key);
      return { status: 204 };
    }
    return this.getObject(key, headers.range);
  }

  getObject(key, rangeHeader) {
    const object = this.objects.get(key);
    if (!object) return { status: 404, body: '<Error><Code>NoSuchKey</Code></Error>' };
    if (!rangeHeader) return { status: 200, body: object };
    const [start, end] = rangeHeader.match(/\d+/g).map(Number);
    return { status: 206, body: object.subarray(start, end + 1) };
  }

  listObjects(query) {
    const previousKey = query.get('continuation-token') ?? query.get('start-after') ?? '';
    const keys = [...this.objects.keys()]
      .filter((key) => key.startsWith(query.get('prefix')) && key > previousKey)
      .sort();
    const pageKeys = keys.slice(0, Number(query.get('max-keys')));
    const elements = pageKeys.map((key) => `<Contents><Key>${key}</Key></Contents>`);
    if (pageKeys.length < keys.length) {
      elements.push(`<NextContinuationToken>${pageKeys.at(-1)}</NextContinuationToken>`);
    }
    return { status: 200, body: `<ListBucketResult>${elements.join('')}</ListBucketResult>` };
  }

  createUpload() {
    const uploadId = randomUUID();
    this.partsByUploadId.set(uploadId, []);
    return {
      status: 200,
      body: `<InitiateMultipartUploadResult><UploadId>${uploadId}</UploadId></InitiateMultipartUploadResult>`,
    };
  }

  continueUpload({ method, key, query, body }) {
    const parts = this.partsByUploadId.get(query.get('uploadId'));
    if (method === 'PUT') {
      parts[query.get('partNumber') - 1] = body;
      return { status: 200 };
    }
    if (method === 'DELETE') return { status: 204 };
    this.objects.set(key, Buffer.concat(parts));
    return { status: 200, body: '<CompleteMultipartUploadResult></CompleteMultipartUploadResult>' };
  }
}

export async function startMockS3() {
  const bucket = new MockBucket();
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    const { status, body = '' } = bucket.handleRequest({
      method: request.method,
      key: url.pathname.split('/').slice(2).join('/'),
      query: url.searchParams,
      headers: request.headers,
      body: await buffer(request),
    });
    response.writeHead(status, { ETag: '"etag"', 'Content-Length': Buffer.byteLength(body) });
    response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    environment: {
      S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
      S3_BUCKET: 'foyer-test',
      S3_REGION: 'us-east-1',
      S3_ACCESS_KEY_ID: 'foyer-test',
      S3_SECRET_ACCESS_KEY: 'foyer-test',
    },
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
