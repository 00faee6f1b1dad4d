/** Clients routinely close a streamed response that they no longer need. */
export function ignoreClientDisconnect(error: NodeJS.ErrnoException): void {
  const disconnectCodes = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];
  if (!disconnectCodes.includes(error.code ?? '')) throw error;
}
