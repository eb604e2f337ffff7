import {
  advanceSeconds,
  AUDIO_AND_VIDEO,
  AUDIO_ONLY,
  connectCall,
} from '../../../dev/call/simulatedCall';
import { MAX_BITRATES } from './webRtcCallSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends audio and video in both directions', async () => {
  const { getSentKinds } = await connectCall();

  expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
});

test('mutes the microphone', async () => {
  const { patient, getSentKinds } = await connectCall();
  patient.updateSettings({ isMuted: true });
  await advanceSeconds(0);

  expect(getSentKinds().patient).toEqual(['video']);
});

test('reports a mute to the other side', async () => {
  const { patient, doctor } = await connectCall();
  patient.updateSettings({ isMuted: true });
  await advanceSeconds(0);

  expect(doctor.state.getValue().remoteMedia?.is_muted).toBe(true);
});

test('frees the camera when it is turned off', async () => {
  const { patient, patientDevice } = await connectCall();
  patient.updateSettings({ isCameraOff: true });
  await advanceSeconds(0);

  expect(
    [...patientDevice.webRtc.openStreams].map(stream => stream.id),
  ).toEqual(['microphone']);
});

test('stops video in both directions when one side switches to audio only', async () => {
  const { patient, getSentKinds } = await connectCall();
  patient.updateSettings({ isAudioOnly: true });
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual(AUDIO_ONLY);
});

test('returns from audio only to video in both directions', async () => {
  const { patient, getSentKinds } = await connectCall();
  patient.updateSettings({ isAudioOnly: true });
  await advanceSeconds(5);

  patient.updateSettings({ isAudioOnly: false });
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
});

test('gives audio priority under congestion before anyone answers the prompt', async () => {
  const { patientDevice, setNetwork, getSentKinds } = await connectCall();
  setNetwork('congested');
  await advanceSeconds(3);

  const audioSender =
    patientDevice.webRtc.connections[0]?.getTransceivers()[0]?.sender;
  expect(getSentKinds()).toEqual(AUDIO_ONLY);
  expect(audioSender?.getParameters().encodings[0]?.maxBitrate).toBe(
    MAX_BITRATES.reducedAudio,
  );
});

test('keeps video suspended when congestion interrupts the connection', async () => {
  const { setNetwork, getSentKinds } = await connectCall();
  setNetwork('congested');
  await advanceSeconds(3);

  setNetwork('offline');
  setNetwork('congested');
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual(AUDIO_ONLY);
});

test('resumes video after the congestion', async () => {
  const { setNetwork, getSentKinds } = await connectCall();
  setNetwork('congested');
  await advanceSeconds(3);

  setNetwork('good');
  await advanceSeconds(20);

  expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
});

test('continues audio for 5 minutes in the background', async () => {
  const { patient, getSentKinds } = await connectCall();
  patient.setInBackground(true);
  await advanceSeconds(300);

  expect(getSentKinds().patient).toEqual(['audio']);
});

test('reports the camera as paused in the background', async () => {
  const { patient, doctor } = await connectCall();
  patient.setInBackground(true);
  await advanceSeconds(0);

  expect(doctor.state.getValue().remoteMedia?.video_state).toBe('paused');
});

test('resumes the camera in the foreground', async () => {
  const { patient, getSentKinds } = await connectCall();
  patient.setInBackground(true);
  await advanceSeconds(5);

  patient.setInBackground(false);
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
});

test('publishes no state while nothing changes', async () => {
  const { patient } = await connectCall();
  const listener = jest.fn();
  patient.state.subscribe(listener);

  await advanceSeconds(30);

  expect(listener).not.toHaveBeenCalled();
});
