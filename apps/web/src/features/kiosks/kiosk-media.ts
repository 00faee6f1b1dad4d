const VIDEO_CONSTRAINTS: MediaTrackConstraints = { facingMode: 'user', width: 960, height: 720 };
/** In order of preference, so that one failed device does not disable the other. */
const CAPTURE_CONSTRAINTS: MediaStreamConstraints[] = [
  { video: VIDEO_CONSTRAINTS, audio: true },
  { video: VIDEO_CONSTRAINTS },
  { audio: true },
];
const RETRY_INTERVAL_MS = 15_000;
/** The longer side of an entry photo, in pixels. */
const PHOTO_SIZE = 720;
const PHOTO_QUALITY = 0.85;

/** undefined until the first attempt to open the camera has settled, and null after a failure. */
export type CameraStream = MediaStream | null | undefined;

export interface MediaState {
  cameraStream: CameraStream;
  hasMicrophone: boolean;
}

async function openStream(): Promise<MediaStream> {
  for (const constraints of CAPTURE_CONSTRAINTS) {
    // navigator.mediaDevices is undefined on a page that is not served over HTTPS.
    const stream = await navigator.mediaDevices?.getUserMedia(constraints).catch(() => undefined);
    if (stream) return stream;
  }
  return new MediaStream();
}

/** Chromium's toBlob encodes in idle time, which would delay the ring until the screen has changed. */
function encodeJpeg(canvas: HTMLCanvasElement): Blob {
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', PHOTO_QUALITY).split(',');
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return new Blob([bytes], { type: 'image/jpeg' });
}

/** The system mutes a track when it takes the device away, as iPadOS does for another app. */
function isDelivering(track: MediaStreamTrack): boolean {
  return track.readyState === 'live' && !track.muted;
}

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Keeps the camera and microphone open, so that a call waits for neither, and reopens a failed one. */
export class KioskMedia {
  /** It lacks the track of a device that has failed. */
  stream = new MediaStream();
  /** Reopening replaces every track, so it waits while a call uses them. */
  isInUse = false;
  private readonly video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
  });
  private retryTimer: ReturnType<typeof setInterval> | undefined;
  private isOpening = false;

  constructor(private readonly onChange: (state: MediaState) => void) {}

  startCapture(): void {
    this.retryTimer = setInterval(() => void this.openFailedDevices(), RETRY_INTERVAL_MS);
    void this.openFailedDevices();
  }

  stopCapture(): void {
    clearInterval(this.retryTimer);
    this.retryTimer = undefined;
    stopTracks(this.stream);
  }

  /** Returns null when the camera has no current frame. */
  takePhoto(): Blob | null {
    const hasCamera = this.stream.getVideoTracks().some(isDelivering);
    const { videoWidth, videoHeight, paused } = this.video;
    // A stopped camera keeps its last frame, which may show an earlier visitor.
    if (!hasCamera || paused || videoWidth === 0) return null;
    const scale = Math.min(1, PHOTO_SIZE / Math.max(videoWidth, videoHeight));
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(videoWidth * scale);
    canvas.height = Math.round(videoHeight * scale);
    canvas.getContext('2d')?.drawImage(this.video, 0, 0, canvas.width, canvas.height);
    return encodeJpeg(canvas);
  }

  private async openFailedDevices(): Promise<void> {
    const liveTracks = this.stream.getTracks().filter(isDelivering);
    const isCapturing = liveTracks.length === 2 && !this.video.paused;
    if (isCapturing || this.isOpening || this.isInUse) return;

    this.isOpening = true;
    const stream = await openStream();
    this.isOpening = false;
    const isCaptureStopped = this.retryTimer === undefined;
    if (isCaptureStopped || (this.isInUse && this.stream.active)) stopTracks(stream);
    else this.replaceStream(stream);
  }

  private replaceStream(stream: MediaStream): void {
    stopTracks(this.stream);
    this.stream = stream;
    this.video.srcObject = stream;
    // A rejection leaves the element paused, which the next retry detects.
    this.video.play().catch(() => undefined);
    // Without this, the preview would keep showing the last frame until the next retry.
    for (const track of stream.getTracks())
      track.addEventListener('ended', () => this.reportState());
    this.reportState();
  }

  private reportState(): void {
    const isLive = (track: MediaStreamTrack): boolean => track.readyState === 'live';
    this.onChange({
      cameraStream: this.stream.getVideoTracks().some(isLive) ? this.stream : null,
      hasMicrophone: this.stream.getAudioTracks().some(isLive),
    });
  }
}
