/** An arched doorway, drawn as one filled path: the frame, the door and its knob. */
export const MARK = {
  viewBox: '0 0 64 64',
  path: 'M16 49V28a16 16 0 0 1 32 0v21a2 2 0 0 1-4 0V28a12 12 0 0 0-24 0v21a2 2 0 0 1-4 0ZM24 49V28a8 8 0 0 1 16 0v21a2 2 0 0 1-2 2H26a2 2 0 0 1-2-2ZM35.5 35.25a1.75 1.75 0 1 0 0 3.5a1.75 1.75 0 1 0 0-3.5Z',
  /** Corner radius of the accent tile behind the path, in `viewBox` units. */
  cornerRadius: 16,
} as const;
