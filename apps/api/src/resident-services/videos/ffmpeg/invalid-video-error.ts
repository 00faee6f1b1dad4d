const UNREADABLE_REASON = 'This file couldn’t be read as a video. Use an MP4 or MOV recording.';

/** A fault of the uploaded file, which a retry cannot fix. `reason` is shown to the manager. */
export class InvalidVideoError extends Error {
  constructor(
    message: string,
    readonly reason: string = UNREADABLE_REASON,
  ) {
    super(message);
  }
}
