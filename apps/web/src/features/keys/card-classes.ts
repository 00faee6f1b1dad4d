/** The components of @foyer/web-ui import tailwind-merge, which the key page's budget excludes. */
export const CARD_CLASSES = 'rounded-card border bg-surface shadow-card';
