/** An arched doorway with its door ajar, drawn as one filled path. */
export const MARK = {
  viewBox: '0 0 64 64',
  path: 'M17 47V28a15 15 0 0 1 30 0v19h2a2 2 0 0 1 0 4H15a2 2 0 0 1 0-4ZM21 47l14-3.5V24.5c0-3.2-1.5-5.9-4.2-7.43A11 11 0 0 0 21 28ZM30.5 32a1.75 1.75 0 1 1 0 3.5a1.75 1.75 0 1 1 0-3.5Z',
  /** Corner radius of the accent tile behind the path, in `viewBox` units. */
  cornerRadius: 16,
} as const;
