import { FakeWebRtc } from '../../../dev/call/fakeWebRtc';
import { Camera } from './camera';

function setUpCamera() {
  const webRtc = new FakeWebRtc();
  const getOpenStreamIds = () =>
    [...webRtc.openStreams].map(stream => stream.id);
  return { webRtc, camera: new Camera(webRtc), getOpenStreamIds };
}

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

test('releases a stream that opens after the user has left', async () => {
  const { webRtc, camera, getOpenStreamIds } = setUpCamera();
  const lateStream = await webRtc.getUserMedia({ audio: true });
  let finishOpening = () => {};
  jest.spyOn(webRtc, 'getUserMedia').mockReturnValue(
    new Promise(resolve => {
      finishOpening = () => resolve(lateStream);
    }),
  );
  const releaseCamera = camera.open('front', jest.fn());
  await flushPromises();

  releaseCamera();
  finishOpening();
  await flushPromises();

  expect(getOpenStreamIds()).toEqual([]);
});

test('stays open from the pre-call check to the call', async () => {
  const { webRtc, camera } = setUpCamera();
  const getUserMedia = jest.spyOn(webRtc, 'getUserMedia');
  const callListener = jest.fn();
  const releasePreview = camera.open('front', jest.fn());
  await flushPromises();

  releasePreview();
  camera.open('front', callListener);
  await flushPromises();

  expect(getUserMedia).toHaveBeenCalledTimes(1);
  expect(callListener).toHaveBeenLastCalledWith(
    expect.objectContaining({ status: 'open' }),
  );
});

test('closes the front camera when the back one opens', async () => {
  const { camera, getOpenStreamIds } = setUpCamera();
  camera.open('front', jest.fn());
  await flushPromises();

  camera.open('back', jest.fn());
  await flushPromises();

  expect(getOpenStreamIds()).toEqual(['environment']);
});

test('reports a camera that does not open', async () => {
  const { webRtc, camera } = setUpCamera();
  const listener = jest.fn();
  webRtc.failingDevice = 'video';

  camera.open('front', listener);
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith({ status: 'failed' });
});
