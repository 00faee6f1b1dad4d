/**
 * Spread into a query whose data other people or devices change without a socket event. It then
 * refetches for as long as it is mounted and the browser tab or the app is in the foreground.
 */
export const POLLING_OPTIONS = { refetchInterval: 3000, staleTime: 0 };
