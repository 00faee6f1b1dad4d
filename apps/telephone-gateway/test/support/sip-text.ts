export function getHeader(message: string, name: string): string {
  return new RegExp(`^${name}: *(.*)$`, 'im').exec(message)?.[1] ?? '';
}

export function formatMessage(lines: string[], body = ''): string {
  return [...lines, `Content-Length: ${Buffer.byteLength(body)}`, '', body].join('\r\n');
}

/** The request's To header, with the tag that the mock gives to every dialog. */
export function getTaggedRecipient(request: string): string {
  const recipient = getHeader(request, 'To');
  return recipient.includes(';tag=') ? recipient : `${recipient};tag=mock-trunk`;
}

export function formatResponse(
  request: string,
  statusCode: number,
  headers: string[] = [],
  body = '',
): string {
  const copiedHeaders = ['Via', 'From', 'Call-ID', 'CSeq'].map(
    (name) => `${name}: ${getHeader(request, name)}`,
  );
  const recipientHeader = `To: ${getTaggedRecipient(request)}`;
  return formatMessage(
    [`SIP/2.0 ${statusCode} Mock`, ...copiedHeaders, recipientHeader, ...headers],
    body,
  );
}
