import { ENTRY_PHOTO } from '@foyer/api/test/test-kiosks';
import {
  createValidValue,
  type ExpectedOutcome,
  type InputCase,
  listInputCases,
  type SampleValues,
} from './input-cases';
import type { Route } from './openapi-routes';

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data';
const MULTIPART_HEADERS = { 'content-type': `${MULTIPART_TYPE}; boundary=b` };
const FILE_PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename=';
const SAMPLE_ID = '00000000-0000-4000-8000-000000000000';

export interface RouteRequest {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  /** The Origin header, without which the API refuses a write that uses or sets a cookie. */
  origin: string;
  headers?: Record<string, string>;
  /** A Buffer is sent as is. Anything else is encoded in the route's content type. */
  body?: unknown;
}

type RequestCase = InputCase<Partial<RouteRequest>>;

function createCases(
  expectedOutcome: ExpectedOutcome,
  changes: Record<string, Partial<RouteRequest>>,
) {
  return Object.entries(changes).map(([description, value]) => ({
    description,
    value,
    expectedOutcome,
  }));
}

function createValidRequest(route: Route, samples: SampleValues): RouteRequest {
  const createObject = (properties) =>
    createValidValue({ type: 'object', properties }, '', samples);
  const isBinary = route.bodySchema?.format === 'binary';
  return {
    path: createObject(route.pathSchemas),
    query: createObject(route.querySchemas),
    origin: samples.origin,
    body: isBinary
      ? ENTRY_PHOTO
      : route.bodySchema && createValidValue(route.bodySchema, 'request body', samples),
  };
}

/** A parameter or form field is text, so an array or null would only become another valid text. */
function listTextCases(schemas, location: string, request: RouteRequest, samples: SampleValues) {
  return Object.entries(schemas)
    .flatMap(([name, schema]) =>
      listInputCases(schema, name, samples).map((inputCase) => ({ ...inputCase, name })),
    )
    .filter(({ value }) => typeof value !== 'object' && (value !== '' || location !== 'path'))
    .map(({ name, value, ...inputCase }) => ({
      ...inputCase,
      value: { [location]: { ...request[location], [name]: value } },
    }));
}

/** A cursor is a JSON sort key in base64url, whose values reach SQL. */
function listCursorCases({ query }: RouteRequest): RequestCase[] {
  return ['a\0b', '\ud800', '0000-01-01T00:00:00Z', 2 ** 31, 1e308, 0.5]
    .flatMap((value) => [[value], [value, SAMPLE_ID], [value, value], [value, value, SAMPLE_ID]])
    .map((sortKey) => JSON.stringify(sortKey))
    .map((sortKey) => ({
      description: `cursor of ${sortKey}`,
      value: { query: { ...query, cursor: Buffer.from(sortKey).toString('base64url') } },
      expectedOutcome: sortKey.includes('\\u0000') ? 'error' : 'any',
    }));
}

function listHeaderCases(route: Route): RequestCase[] {
  const credentialCases = createCases(route.principal === 'public' ? 'any' : 'error', {
    'empty bearer token': { headers: { authorization: 'Bearer' } },
    'long non-ASCII bearer token': { headers: { authorization: `Bearer ${'ÿ'.repeat(4000)}` } },
    'malformed cookie': { headers: { authorization: '', cookie: '=;;foyer_session=%00%E0%A4%A' } },
  });
  const names = ['accept', 'if-none-match', 'origin', 'range', 'user-agent', 'x-forwarded-for'];
  const headers = Object.fromEntries(names.map((name) => [name, '%00;=-,ÿ'.repeat(100)]));
  return [...credentialCases, ...createCases('any', { 'malformed headers': { headers } })];
}

function listJsonCases(route: Route, samples: SampleValues): RequestCase[] {
  const fieldCases = listInputCases(route.bodySchema, 'request body', samples);
  return [
    ...fieldCases.map((inputCase) => ({ ...inputCase, value: { body: inputCase.value } })),
    ...createCases('error', {
      'truncated JSON': { body: Buffer.from('{"name":') },
      'NUL bytes': { body: Buffer.alloc(16) },
      'deeply nested JSON': { body: Buffer.from('['.repeat(20_000) + ']'.repeat(20_000)) },
      'oversized JSON': { body: { name: 'x'.repeat(110_000) } },
    }),
    ...createCases('any', {
      'empty body': { body: Buffer.alloc(0) },
      'prototype keys': { body: Buffer.from('{"__proto__":{"a":1},"constructor":null}') },
      'wrong content type': { headers: { 'content-type': 'text/plain' } },
      'malformed content type': { headers: { 'content-type': ';=/' } },
      'unknown charset': { headers: { 'content-type': `${JSON_TYPE}; charset=unknown` } },
      'wrong content encoding': { headers: { 'content-encoding': 'gzip' } },
    }),
  ];
}

function listMultipartCases(route: Route, request: RouteRequest, samples: SampleValues) {
  const { file: _file, ...textSchemas } = route.bodySchema.properties;
  const replaceFile = (file) => ({ body: { ...request.body, file } });
  const createRawBody = (text: string) => ({ headers: MULTIPART_HEADERS, body: Buffer.from(text) });
  // A kiosk's request succeeds without its optional photo, also when that photo is unreadable.
  const isFileRequired = route.bodySchema.required?.includes('file') ?? false;
  return [
    ...listTextCases(textSchemas, 'body', request, samples),
    ...createCases(isFileRequired ? 'error' : 'any', {
      'empty file': replaceFile(new Blob([])),
      'file of NUL bytes': replaceFile(new Blob([Buffer.alloc(1024)])),
      'truncated image': replaceFile(new Blob([ENTRY_PHOTO.subarray(0, 40)])),
      'truncated ZIP archive': replaceFile(new Blob(['PK\x03\x04\0\0'])),
      'oversized file': replaceFile(new Blob([Buffer.alloc(32 * 1024 * 1024)])),
      'text in place of the file': replaceFile('text'),
      'no boundary': { headers: { 'content-type': MULTIPART_TYPE }, body: Buffer.from('--') },
      'truncated part': createRawBody(`${FILE_PART_HEADER}"a"\r\n\r\nab`),
      'NUL in a part header': createRawBody(`${FILE_PART_HEADER}"\0"\r\n\r\nab\r\n--b--\r\n`),
      'JSON body': { headers: { 'content-type': JSON_TYPE }, body: Buffer.from('{"file":{}}') },
    }),
  ];
}

function listBodyCases(route: Route, request: RouteRequest, samples: SampleValues): RequestCase[] {
  if (route.contentType === undefined) return [];
  if (route.contentType === JSON_TYPE) return listJsonCases(route, samples);
  if (route.contentType === MULTIPART_TYPE) return listMultipartCases(route, request, samples);
  return createCases('any', {
    'empty body': { body: Buffer.alloc(0) },
    'NUL bytes': { body: Buffer.alloc(1024) },
    'JSON body': { headers: { 'content-type': JSON_TYPE }, body: Buffer.from('{}') },
  });
}

/** The first case is a valid request to `route`. Each of the others replaces one part of it. */
export function listRequestCases(route: Route, samples: SampleValues): InputCase<RouteRequest>[] {
  const request = createValidRequest(route, samples);
  return [
    ...createCases('success', { 'valid input': {} }),
    ...listBodyCases(route, request, samples),
    ...listTextCases(route.pathSchemas, 'path', request, samples),
    ...listTextCases(route.querySchemas, 'query', request, samples),
    ...('cursor' in route.querySchemas ? listCursorCases(request) : []),
    ...listHeaderCases(route),
  ].map((requestCase) => ({ ...requestCase, value: { ...request, ...requestCase.value } }));
}
