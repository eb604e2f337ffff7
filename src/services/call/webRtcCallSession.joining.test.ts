import { FakePeerConnection } from '../../../dev/call/fakeWebRtc';
import {
  advanceSeconds,
  AUDIO_AND_VIDEO,
  AUDIO_ONLY,
  connectCall,
  createDevicePair,
  getStatus,
} from '../../../dev/call/simulatedCall';
import { ApiError } from '../api/apiError';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waits for the other side without a deadline', async () => {
  const { patientDevice } = createDevicePair();
  const patient = patientDevice.startCall('patient');

  await advanceSeconds(600);

  expect(getStatus(patient)).toBe('waiting');
});

test('reports a refused join', async () => {
  const { patientDevice } = createDevicePair();
  const joinError = new ApiError({ code: 'join_closed', message: 'closed' });

  const patient = patientDevice.startCall('patient', {
    requestAccess: () => Promise.reject(joinError),
  });
  await advanceSeconds(0);

  expect(patient.state.getValue()).toMatchObject({
    status: 'joinFailed',
    joinError,
  });
});

test('releases the devices after a refused join', async () => {
  const { patientDevice } = createDevicePair();

  patientDevice.startCall('patient', {
    requestAccess: () =>
      Promise.reject(new ApiError({ code: 'join_closed', message: 'closed' })),
  });
  await advanceSeconds(0);

  expect(patientDevice.webRtc.openStreams.size).toBe(0);
});

test('reports a microphone that does not open', async () => {
  const { patientDevice } = createDevicePair();
  patientDevice.webRtc.failingDevice = 'audio';

  const patient = patientDevice.startCall('patient');
  await advanceSeconds(0);

  expect(getStatus(patient)).toBe('microphoneFailed');
});

test('connects with audio when the camera does not open', async () => {
  const { patientDevice, doctorDevice, getSentKinds } = createDevicePair();
  patientDevice.webRtc.failingDevice = 'video';

  patientDevice.startCall('patient');
  doctorDevice.startCall('doctor');
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual({
    patient: ['audio'],
    doctor: ['audio', 'video'],
  });
});

test('leaves a call that it is admitted to after the hang-up', async () => {
  const { patientDevice } = createDevicePair();
  const emit = jest.spyOn(patientDevice.socket, 'emit');

  patientDevice.startCall('patient').hangUp();
  await advanceSeconds(0);

  expect(emit.mock.calls.map(([event]) => event)).toEqual(['call:leave']);
});

test('starts the audio session without waiting for the join request', () => {
  const { patientDevice } = createDevicePair();
  const startAudioSession = jest.spyOn(patientDevice.audioSession, 'start');

  patientDevice.startCall('patient');

  expect(startAudioSession).toHaveBeenCalledTimes(1);
});

test('closes the connection that was created for a call that never started', async () => {
  const { patientDevice } = createDevicePair();
  const patient = patientDevice.startCall('patient');
  await advanceSeconds(0);

  patient.hangUp();

  expect(patientDevice.webRtc.connections).toMatchObject([
    { connectionState: 'closed' },
  ]);
});

test('releases a microphone that opens after the hang-up', async () => {
  const { patientDevice } = createDevicePair();
  patientDevice.startCall('patient').hangUp();
  await advanceSeconds(0);

  expect(patientDevice.webRtc.openStreams.size).toBe(0);
});

test('creates the doctor’s offer before the patient joins', async () => {
  const { patientDevice, doctorDevice } = createDevicePair();
  const createOffer = jest.spyOn(FakePeerConnection.prototype, 'createOffer');
  const doctor = doctorDevice.startCall('doctor');
  await advanceSeconds(60);
  createOffer.mockClear();

  patientDevice.startCall('patient');
  await advanceSeconds(0);

  expect(getStatus(doctor)).toBe('connected');
  expect(createOffer).not.toHaveBeenCalled();
});

test('keeps a mute from the waiting room, made after the offer was created', async () => {
  const { patientDevice, doctorDevice, getSentKinds } = createDevicePair();
  const doctor = doctorDevice.startCall('doctor');
  await advanceSeconds(60);
  doctor.updateSettings({ isMuted: true });

  patientDevice.startCall('patient');
  await advanceSeconds(0);

  expect(getSentKinds().doctor).toEqual(['video']);
});

test('keeps a switch to audio only from the waiting room, made after the offer was created', async () => {
  const { patientDevice, doctorDevice, getSentKinds } = createDevicePair();
  const doctor = doctorDevice.startCall('doctor');
  await advanceSeconds(60);
  doctor.updateSettings({ isAudioOnly: true });

  patientDevice.startCall('patient');
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual(AUDIO_ONLY);
});

test('restores media when the patient leaves and rejoins', async () => {
  const { patient, patientDevice, getSentKinds } = await connectCall();
  patient.hangUp();
  await advanceSeconds(60);

  patientDevice.startCall('patient');
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
});

test('restores media when the doctor leaves and rejoins', async () => {
  const { doctor, doctorDevice, getSentKinds } = await connectCall();
  doctor.hangUp();
  await advanceSeconds(60);

  doctorDevice.startCall('doctor');
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
});

test('gathers candidates in advance only on the side that joins second', async () => {
  const { patientDevice, doctorDevice } = createDevicePair();
  doctorDevice.startCall('doctor');
  await advanceSeconds(0);

  patientDevice.startCall('patient');
  await advanceSeconds(0);

  const poolSizes = [doctorDevice, patientDevice].map(
    ({ webRtc }) => webRtc.connections[0]?.configuration.iceCandidatePoolSize,
  );
  expect(poolSizes).toEqual([0, 1]);
});
