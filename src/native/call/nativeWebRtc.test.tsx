import { render, screen } from '@testing-library/react-native';
import { MediaStream } from 'react-native-webrtc';

import { NativeVideoView } from './NativeVideoView';
import { nativeWebRtc } from './nativeWebRtc';

jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  MediaStream: class {
    release = jest.fn();
    toURL = () => 'stream-tag';
  },
}));

test('frees the camera with release(), which stopping its tracks does not do', () => {
  const stream = new MediaStream();

  nativeWebRtc.releaseStream(stream);

  expect(stream.release).toHaveBeenCalled();
});

test('draws an overlay on a surface above the remote video', async () => {
  await render(<NativeVideoView isOverlay stream={new MediaStream()} />);

  expect(screen.root?.props).toMatchObject({
    streamURL: 'stream-tag',
    zOrder: 1,
  });
});
