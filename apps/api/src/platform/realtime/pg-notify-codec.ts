import { randomUUID } from 'node:crypto';
import type { ClusterMessage } from 'socket.io-adapter';

// A NOTIFY payload, with its header, must be shorter than 8000 bytes.
const MAX_CHUNK_LENGTH = 7900;

/**
 * Converts between batches of JSON messages and NOTIFY payloads of the form
 * `<senderId> <remainingChunkCount> <base64>`. Send a batch in one transaction: PostgreSQL then
 * delivers its payloads in order, with no other between them.
 */
export class PgNotifyCodec {
  private readonly senderId = randomUUID();
  private readonly receivedChunks: string[] = [];

  encodeBatch(messages: ClusterMessage[]): string[] {
    if (messages.length === 0) return [];
    const text = Buffer.from(JSON.stringify(messages)).toString('base64');
    const chunkCount = Math.ceil(text.length / MAX_CHUNK_LENGTH);
    return Array.from({ length: chunkCount }, (_, index) => {
      const chunk = text.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH);
      return `${this.senderId} ${chunkCount - index - 1} ${chunk}`;
    });
  }

  /** Returns no messages until the last payload of another sender's batch. */
  decodePayload(payload: string): ClusterMessage[] {
    if (payload.startsWith(this.senderId)) return [];
    const [, remainingChunkCount, chunk = ''] = payload.split(' ');
    this.receivedChunks.push(chunk);
    if (remainingChunkCount !== '0') return [];
    return JSON.parse(Buffer.from(this.receivedChunks.splice(0).join(''), 'base64').toString());
  }
}
