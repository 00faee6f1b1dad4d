/** The components of @foyer/web-ui import tailwind-merge, which would slow the key page's load. */
export const CARD_CLASSES = 'rounded-card border bg-surface shadow-card';
