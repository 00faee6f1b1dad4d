import type { PipelineSource } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';

/** Clients routinely close a streamed response that they no longer need. */
function ignoreClientDisconnect(error: NodeJS.ErrnoException): void {
  const disconnectCodes = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];
  if (!disconnectCodes.includes(error.code ?? '')) throw error;
}

/** `fileName` is not quoted, so it must hold no space and no user's text. */
export function setAttachment(reply: FastifyReply, fileName: string, contentType: string): void {
  reply.type(contentType).header('content-disposition', `attachment; filename=${fileName}`);
}

/** Unlike `reply.send`, it rejects when `body` fails, so that ErrorFilter logs the error. */
export async function sendStream(
  reply: FastifyReply,
  body: PipelineSource<string | Buffer>,
): Promise<void> {
  const response = reply.hijack().raw;
  for (const [name, value] of Object.entries(reply.getHeaders())) {
    if (value !== undefined) response.setHeader(name, value);
  }
  await pipeline(body, response.writeHead(reply.statusCode)).catch(ignoreClientDisconnect);
}
