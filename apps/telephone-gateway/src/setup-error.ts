/** A fault that only the operator can correct, so restarting the process does not help. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}
