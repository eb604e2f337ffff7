import {
  advanceSeconds,
  AUDIO_AND_VIDEO,
  AUDIO_ONLY,
  connectCall,
  getStatus,
} from '../../../dev/call/simulatedCall';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('restores media in both directions when another network works 8 seconds later', async () => {
  const { patient, setNetwork, getSentKinds } = await connectCall();
  setNetwork('offline');
  await advanceSeconds(8);
  expect(getStatus(patient)).toBe('reconnecting');

  setNetwork('good');
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
});

test('restarts ICE when packets stop, before the connection reports it', async () => {
  const { patientDevice } = await connectCall();
  patientDevice.webRtc.network = 'offline';

  await advanceSeconds(2);

  expect(patientDevice.webRtc.connections[0]?.completedNegotiationCount).toBe(
    2,
  );
});

test('stops video while no packets arrive', async () => {
  const { patientDevice, getSentKinds } = await connectCall();
  patientDevice.webRtc.network = 'offline';

  await advanceSeconds(2);

  expect(getSentKinds().patient).toEqual(['audio']);
});

test('resumes video when packets arrive again', async () => {
  const { patientDevice, getSentKinds } = await connectCall();
  patientDevice.webRtc.network = 'offline';
  await advanceSeconds(3);

  patientDevice.webRtc.network = 'good';
  await advanceSeconds(1);

  expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
});

test('drops the call at 60 seconds, whatever was retried meanwhile', async () => {
  const { patient, patientDevice, setNetwork } = await connectCall();
  setNetwork('offline');
  await advanceSeconds(30);
  patientDevice.socket.isOnline.setValue(true);
  await advanceSeconds(29);
  expect(getStatus(patient)).toBe('reconnecting');

  await advanceSeconds(1);

  expect(getStatus(patient)).toBe('dropped');
});

test('allows a full 60 seconds again after a recovery', async () => {
  const { patient, setNetwork } = await connectCall();
  setNetwork('offline');
  await advanceSeconds(50);
  setNetwork('good');
  await advanceSeconds(1);

  setNetwork('offline');
  await advanceSeconds(59);

  expect(getStatus(patient)).toBe('reconnecting');
});

test('keeps media while only the socket is lost', async () => {
  const { patient, patientDevice, getSentKinds } = await connectCall();
  patientDevice.socket.isOnline.setValue(false);
  await advanceSeconds(120);

  expect(getStatus(patient)).toBe('connected');
  expect(getSentKinds()).toEqual(AUDIO_AND_VIDEO);
});

test('delivers a change made without the socket once it is back', async () => {
  const { patient, patientDevice, getSentKinds } = await connectCall();
  patientDevice.socket.isOnline.setValue(false);
  patient.updateSettings({ isAudioOnly: true });
  await advanceSeconds(5);

  patientDevice.socket.isOnline.setValue(true);
  await advanceSeconds(0);

  expect(getSentKinds()).toEqual(AUDIO_ONLY);
});
