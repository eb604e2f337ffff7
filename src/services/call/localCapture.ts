import type { Camera } from './camera';
import type { CameraFacing, CameraState } from './types';
import type { MediaStream, MediaTrack, WebRtc } from './webRtc';

/** The microphone and the camera of one call. */
export class LocalCapture {
  cameraState: CameraState = { status: 'closed' };

  private microphone: MediaStream | null = null;
  private cameraFacing: CameraFacing | null = null;
  private releaseCamera: (() => void) | null = null;
  private isReleased = false;

  constructor(
    private readonly webRtc: WebRtc,
    private readonly camera: Camera,
    private readonly onCameraChange: () => void,
  ) {}

  get audioTrack(): MediaTrack | null {
    return this.microphone?.getTracks()[0] ?? null;
  }

  get videoTrack(): MediaTrack | null {
    return this.cameraState.status === 'open'
      ? (this.cameraState.stream.getTracks()[0] ?? null)
      : null;
  }

  async openMicrophone(): Promise<void> {
    const stream = await this.webRtc.getUserMedia({ audio: true });
    if (this.isReleased) {
      this.webRtc.releaseStream(stream);
    } else {
      this.microphone = stream;
    }
  }

  setMuted(isMuted: boolean): void {
    if (this.audioTrack) {
      this.audioTrack.enabled = !isMuted;
    }
  }

  /** Null closes the camera. */
  setCameraFacing(facing: CameraFacing | null): void {
    if (facing === this.cameraFacing) {
      return;
    }
    this.cameraFacing = facing;
    this.cameraState = { status: 'closed' };
    this.releaseCamera?.();
    this.releaseCamera =
      facing &&
      this.camera.open(facing, state => {
        this.cameraState = state;
        this.onCameraChange();
      });
  }

  release(): void {
    this.isReleased = true;
    this.setCameraFacing(null);
    if (this.microphone) {
      this.webRtc.releaseStream(this.microphone);
      this.microphone = null;
    }
  }
}
