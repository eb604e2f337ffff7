import { TaskQueue } from './taskQueue';
import type { CameraFacing, CameraState } from './types';
import type { WebRtc } from './webRtc';

// Enough for a phone's screen, and light on the battery and on mobile data.
const CAPTURE_FORMAT = { width: 640, height: 480, frameRate: 24 };

interface CameraRequest {
  facing: CameraFacing;
  listener(state: CameraState): void;
}

/**
 * The device's camera, shared by the pre-call check and the call so that it stays open between
 * them. The latest request decides which way it faces, and it closes when no request remains.
 */
export class Camera {
  private requests: CameraRequest[] = [];
  private state: CameraState = { status: 'closed' };
  private readonly queue = new TaskQueue(() =>
    this.setState({ status: 'failed' }),
  );

  constructor(private readonly webRtc: WebRtc) {}

  /** Returns the function that withdraws the request. */
  open(
    facing: CameraFacing,
    listener: (state: CameraState) => void,
  ): () => void {
    const request = { facing, listener };
    this.setRequests([...this.requests, request]);
    return () =>
      this.setRequests(this.requests.filter(other => other !== request));
  }

  private setRequests(requests: CameraRequest[]): void {
    this.requests = requests;
    this.queue.enqueue(() => this.applyLatestRequest());
  }

  private async applyLatestRequest(): Promise<void> {
    const facing = this.requests.at(-1)?.facing;
    const previous = this.state;
    if (previous.status === 'open' && previous.facing === facing) {
      this.setState(previous);
      return;
    }

    // Most phones cannot open both cameras at once, so the previous one closes first.
    this.setState({ status: 'closed' });
    if (previous.status === 'open') {
      this.webRtc.releaseStream(previous.stream);
    }
    if (facing) {
      const facingMode = facing === 'front' ? 'user' : 'environment';
      const stream = await this.webRtc.getUserMedia({
        video: { facingMode, ...CAPTURE_FORMAT },
      });
      this.setState({ status: 'open', stream, facing });
    }
  }

  private setState(state: CameraState): void {
    this.state = state;
    this.requests.forEach(request => request.listener(state));
  }
}
