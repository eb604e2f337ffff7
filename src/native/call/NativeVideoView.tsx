import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';

import type { VideoViewProps } from '../../services/call/types';

export function NativeVideoView({
  stream,
  isMirrored,
  isOverlay,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={stream instanceof MediaStream ? stream.toURL() : undefined}
      mirror={isMirrored}
      objectFit="cover"
      // Android draws video on surfaces, which stack by `zOrder` and not by view order.
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
