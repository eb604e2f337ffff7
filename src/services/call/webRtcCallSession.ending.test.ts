import { FakeCallSocket } from '../../../dev/call/fakeSignaling';
import {
  advanceSeconds,
  connectCall,
  getStatus,
} from '../../../dev/call/simulatedCall';
import { SimulatedDevice } from '../../../dev/call/simulatedDevice';
import { HEARTBEAT_INTERVAL_MS } from './signalingChannel';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('hands the call to a second device', async () => {
  const { patient, doctor, patientDevice } = await connectCall();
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
  const { patient, doctor, doctorDevice } = await connectCall();
  const [otherSocket] = FakeCallSocket.createPair();

  doctorDevice.startCall('doctor', {
    socket: otherSocket,
    requestAccess: async () => otherSocket.join(),
  });
  await advanceSeconds(0);

  expect([doctor, patient].map(getStatus)).toEqual(['superseded', 'waiting']);
});

test('ends when the visit is closed', async () => {
  const { patient, patientDevice } = await connectCall();
  patientDevice.socket.isVisitClosed = true;

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(getStatus(patient)).toBe('visitClosed');
});

test('returns the other side to the waiting room after a hang-up', async () => {
  const { patient, doctor } = await connectCall();
  patient.hangUp();
  await advanceSeconds(0);

  expect(doctor.state.getValue()).toMatchObject({
    status: 'waiting',
    hasOtherSideLeft: true,
  });
});

test('leaves no device, timer or audio session behind', async () => {
  const { patient, doctor, patientDevice } = await connectCall();
  const stopAudioSession = jest.spyOn(patientDevice.audioSession, 'stop');

  patient.hangUp();
  doctor.hangUp();
  await advanceSeconds(0);

  expect(patientDevice.webRtc.openStreams.size).toBe(0);
  expect(stopAudioSession).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
