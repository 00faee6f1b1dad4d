import { base64, hex } from '@scure/base';

export const UUID_BYTE_LENGTH = 16;

export function encodeBase64(bytes: Uint8Array): string {
  return base64.encode(bytes);
}

export function decodeBase64(text: string): Uint8Array {
  return base64.decode(text);
}

export function encodeUuid(uuid: string): Uint8Array {
  return hex.decode(uuid.replaceAll('-', ''));
}

export function decodeUuid(bytes: Uint8Array): string {
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
