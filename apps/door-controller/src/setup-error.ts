/** A fault that only the installer can correct, so restarting the process does not help. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}
