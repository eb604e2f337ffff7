import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';

import { createCallService } from '../../src/services/call/createCallService';
import type {
  CallService,
  VideoViewProps,
} from '../../src/services/call/types';
import type { PeerConnection, WebRtc } from '../../src/services/call/webRtc';
import { silentAudioSession } from './silentAudioSession';

const browserWebRtc: WebRtc = {
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    // A phone plays remote audio by itself, and a browser needs an element for it.
    const speaker = new Audio();
    speaker.autoplay = true;
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') {
        speaker.srcObject = new MediaStream([track]);
      }
    });
    return connection as PeerConnection;
  },
  getUserMedia(constraints) {
    // react-native-webrtc starts its media engine at launch, and Chromium on first use.
    RTCRtpSender.getCapabilities('video');
    return navigator.mediaDevices.getUserMedia(constraints);
  },
  releaseStream(stream) {
    (stream as MediaStream).getTracks().forEach(track => track.stop());
  },
};

function BrowserVideoView({
  stream,
  isMirrored,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = stream as MediaStream;
    }
  }, [stream]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{
        ...videoStyle,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

/** The production call logic on the browser's WebRTC, with real media. */
export function createBrowserCallService(): CallService {
  return createCallService({
    webRtc: browserWebRtc,
    audioSession: silentAudioSession,
    VideoView: BrowserVideoView,
  });
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
