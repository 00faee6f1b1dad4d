/** Identifies a file, however often its path has been signed. */
export function removeSignature(signedPath: string): string {
  return signedPath.replace(/\/files\/[^/]+/, '');
}
