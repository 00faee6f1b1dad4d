/** It admits no user name and no non-ASCII letter, with which a host could pass for another. */
const ADDRESS_PATTERN = /^(?:https:\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)+(?::\d{1,5})?)(?:[/?#]\S*)?$/;

/** Returns the https origin of a link or a bare host, and null for any other text. */
export function parseServerOrigin(text: string): string | null {
  const host = ADDRESS_PATTERN.exec(text.trim().toLowerCase())?.[1];
  return host ? `https://${host.replace(/:443$/, '')}` : null;
}

export function getServerHost(origin: string): string {
  return origin.replace('https://', '');
}
