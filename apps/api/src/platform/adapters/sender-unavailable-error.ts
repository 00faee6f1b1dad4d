/** The mail server or SMS webhook accepts no message at present: it throttles, or it is down. */
export class SenderUnavailableError extends Error {
  override readonly name = 'SenderUnavailableError';
}
