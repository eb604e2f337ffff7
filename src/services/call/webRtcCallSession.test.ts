import { FakeCallSocket } from '../../../dev/call/fakeSignaling';
import type { NetworkCondition } from '../../../dev/call/fakeWebRtc';
import {
  setNetworkBetween,
  SimulatedDevice,
} from '../../../dev/call/simulatedDevice';
import { ApiError } from '../api/apiError';
import { HEARTBEAT_INTERVAL_MS } from './signalingChannel';
import type { CallSession } from './types';
import { MAX_BITRATES } from './webRtcCallSession';

let patientDevice: SimulatedDevice;
let doctorDevice: SimulatedDevice;
let patient: CallSession;
let doctor: CallSession;

const advanceSeconds = (seconds: number) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);
const setNetwork = (network: NetworkCondition) =>
  setNetworkBetween(patientDevice, doctorDevice, network);
const getStatus = (session: CallSession) => session.state.getValue().status;
const getSentKinds = () => ({
  patient: patientDevice.webRtc.getSentKinds(),
  doctor: doctorDevice.webRtc.getSentKinds(),
});

const AUDIO_AND_VIDEO = {
  patient: ['audio', 'video'],
  doctor: ['audio', 'video'],
};
const AUDIO_ONLY = { patient: ['audio'], doctor: ['audio'] };

beforeEach(() => {
  jest.useFakeTimers();
  const [patientSocket, doctorSocket] = FakeCallSocket.createPair();
  patientDevice = new SimulatedDevice(patientSocket);
  doctorDevice = new SimulatedDevice(doctorSocket);
});

afterEach(() => jest.useRealTimers());

describe('joining', () => {
  test('waits for the other side without a deadline', async () => {
    patient = patientDevice.startCall('patient');

    await advanceSeconds(600);

    expect(getStatus(patient)).toBe('waiting');
  });

  test('reports a refused join and releases the devices', async () => {
    const joinError = new ApiError({ code: 'join_closed', message: 'closed' });

    patient = patientDevice.startCall('patient', {
      requestAccess: () => Promise.reject(joinError),
    });
    await advanceSeconds(0);

    expect(patient.state.getValue()).toMatchObject({
      status: 'joinFailed',
      joinError,
    });
    expect(patientDevice.webRtc.openStreams.size).toBe(0);
  });

  test('reports a microphone that does not open', async () => {
    patientDevice.webRtc.failingDevice = 'audio';

    patient = patientDevice.startCall('patient');
    await advanceSeconds(0);

    expect(getStatus(patient)).toBe('microphoneFailed');
  });

  test('connects with audio when the camera does not open', async () => {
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
    const emit = jest.spyOn(patientDevice.socket, 'emit');

    patientDevice.startCall('patient').hangUp();
    await advanceSeconds(0);

    expect(emit.mock.calls.map(([event]) => event)).toEqual(['call:leave']);
  });

  test('starts the audio session without waiting for the join request', () => {
    const startAudioSession = jest.spyOn(patientDevice.audioSession, 'start');

    patientDevice.startCall('patient');

    expect(startAudioSession).toHaveBeenCalledTimes(1);
  });

  test('closes the connection that was created for a call that never started', async () => {
    patient = patientDevice.startCall('patient');
    await advanceSeconds(0);

    patient.hangUp();

    expect(patientDevice.webRtc.connections).toMatchObject([
      { connectionState: 'closed' },
    ]);
  });

  test('releases a microphone that opens after the hang-up', async () => {
    patientDevice.startCall('patient').hangUp();
    await advanceSeconds(0);

    expect(patientDevice.webRtc.openStreams.size).toBe(0);
  });
});

describe('during a call', () => {
  beforeEach(async () => {
    patient = patientDevice.startCall('patient');
    doctor = doctorDevice.startCall('doctor');
    await advanceSeconds(2);
  });

  test('sends audio and video in both directions', () => {
    expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
  });

  test('mutes the microphone and tells the other side', async () => {
    patient.updateSettings({ isMuted: true });
    await advanceSeconds(0);

    expect(getSentKinds().patient).toEqual(['video']);
    expect(doctor.state.getValue().remoteMedia?.is_muted).toBe(true);
  });

  test('frees the camera when it is turned off', async () => {
    patient.updateSettings({ isCameraOff: true });
    await advanceSeconds(0);

    expect(
      [...patientDevice.webRtc.openStreams].map(stream => stream.id),
    ).toEqual(['microphone']);
  });

  test('stops video in both directions when one side switches to audio only', async () => {
    patient.updateSettings({ isAudioOnly: true });
    await advanceSeconds(0);

    expect(getSentKinds()).toEqual(AUDIO_ONLY);
  });

  test('returns from audio only to video in both directions', async () => {
    patient.updateSettings({ isAudioOnly: true });
    await advanceSeconds(5);

    patient.updateSettings({ isAudioOnly: false });
    await advanceSeconds(0);

    expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
  });

  test('gives audio priority under congestion before anyone answers the prompt', async () => {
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
    setNetwork('congested');
    await advanceSeconds(3);

    setNetwork('offline');
    setNetwork('congested');
    await advanceSeconds(0);

    expect(getSentKinds()).toEqual(AUDIO_ONLY);
  });

  test('resumes video after the congestion', async () => {
    setNetwork('congested');
    await advanceSeconds(3);

    setNetwork('good');
    await advanceSeconds(20);

    expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
  });

  test('continues audio for 5 minutes in the background, and shows the camera as paused', async () => {
    patient.setInBackground(true);
    await advanceSeconds(300);

    expect(getSentKinds().patient).toEqual(['audio']);
    expect(doctor.state.getValue().remoteMedia?.video_state).toBe('paused');
  });

  test('resumes the camera in the foreground', async () => {
    patient.setInBackground(true);
    await advanceSeconds(5);

    patient.setInBackground(false);
    await advanceSeconds(0);

    expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
  });

  test('restores media in both directions when another network works 8 seconds later', async () => {
    setNetwork('offline');
    await advanceSeconds(8);
    expect(getStatus(patient)).toBe('reconnecting');

    setNetwork('good');
    await advanceSeconds(0);

    expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
  });

  test('restarts ICE when packets stop, before the connection reports it', async () => {
    patientDevice.webRtc.network = 'offline';

    await advanceSeconds(2);

    expect(patientDevice.webRtc.connections[0]?.completedNegotiationCount).toBe(
      2,
    );
  });

  test('stops video while no packets arrive', async () => {
    patientDevice.webRtc.network = 'offline';

    await advanceSeconds(2);

    expect(getSentKinds().patient).toEqual(['audio']);
  });

  test('resumes video when packets arrive again', async () => {
    patientDevice.webRtc.network = 'offline';
    await advanceSeconds(3);

    patientDevice.webRtc.network = 'good';
    await advanceSeconds(1);

    expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
  });

  test('publishes no state while nothing changes', async () => {
    const listener = jest.fn();
    patient.state.subscribe(listener);

    await advanceSeconds(30);

    expect(listener).not.toHaveBeenCalled();
  });

  test('drops the call at 60 seconds, whatever was retried meanwhile', async () => {
    setNetwork('offline');
    await advanceSeconds(30);
    patientDevice.socket.isOnline.setValue(true);
    await advanceSeconds(29);
    expect(getStatus(patient)).toBe('reconnecting');

    await advanceSeconds(1);

    expect(getStatus(patient)).toBe('dropped');
  });

  test('allows a full 60 seconds again after a recovery', async () => {
    setNetwork('offline');
    await advanceSeconds(50);
    setNetwork('good');
    await advanceSeconds(1);

    setNetwork('offline');
    await advanceSeconds(59);

    expect(getStatus(patient)).toBe('reconnecting');
  });

  test('keeps media while only the socket is lost', async () => {
    patientDevice.socket.isOnline.setValue(false);
    await advanceSeconds(120);

    expect(getStatus(patient)).toBe('connected');
    expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
  });

  test('delivers a change made without the socket once it is back', async () => {
    patientDevice.socket.isOnline.setValue(false);
    patient.updateSettings({ isAudioOnly: true });
    await advanceSeconds(5);

    patientDevice.socket.isOnline.setValue(true);
    await advanceSeconds(0);

    expect(getSentKinds()).toEqual(AUDIO_ONLY);
  });

  test('hands the call to a second device', async () => {
    const secondSession = new SimulatedDevice(patientDevice.socket).startCall(
      'patient',
    );
    await advanceSeconds(0);

    expect([patient, secondSession, doctor].map(getStatus)).toEqual([
      'replaced',
      'connected',
      'connected',
    ]);
  });

  test('ends when the same device starts another call', async () => {
    const [otherSocket] = FakeCallSocket.createPair();

    doctorDevice.startCall('doctor', {
      socket: otherSocket,
      requestAccess: async () => otherSocket.join(),
    });
    await advanceSeconds(0);

    expect([doctor, patient].map(getStatus)).toEqual(['superseded', 'waiting']);
  });

  test('ends when the visit is closed', async () => {
    patientDevice.socket.isVisitClosed = true;

    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

    expect(getStatus(patient)).toBe('visitClosed');
  });

  test('returns the other side to the waiting room after a hang-up', async () => {
    patient.hangUp();
    await advanceSeconds(0);

    expect(doctor.state.getValue()).toMatchObject({
      status: 'waiting',
      hasOtherSideLeft: true,
    });
  });

  test('leaves no device, timer or audio session behind', async () => {
    const stopAudioSession = jest.spyOn(patientDevice.audioSession, 'stop');

    patient.hangUp();
    doctor.hangUp();
    await advanceSeconds(0);

    expect(patientDevice.webRtc.openStreams.size).toBe(0);
    expect(stopAudioSession).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });
});
