import type { CallSession, CallStatus } from '../../src/services/call/types';
import { FakeCallSocket } from './fakeSignaling';
import type { NetworkCondition } from './fakeWebRtc';
import { setNetworkBetween, SimulatedDevice } from './simulatedDevice';

export const AUDIO_AND_VIDEO = {
  patient: ['audio', 'video'],
  doctor: ['audio', 'video'],
};
export const AUDIO_ONLY = { patient: ['audio'], doctor: ['audio'] };

interface DevicePair {
  patientDevice: SimulatedDevice;
  doctorDevice: SimulatedDevice;
  setNetwork: (network: NetworkCondition) => void;
  getSentKinds: () => { patient: string[]; doctor: string[] };
}

interface ConnectedCall extends DevicePair {
  patient: CallSession;
  doctor: CallSession;
}

/** A patient's and a doctor's phone on one relay, for tests that use Jest's fake timers. */
export function createDevicePair(): DevicePair {
  const [patientSocket, doctorSocket] = FakeCallSocket.createPair();
  const patientDevice = new SimulatedDevice(patientSocket);
  const doctorDevice = new SimulatedDevice(doctorSocket);
  return {
    patientDevice,
    doctorDevice,
    setNetwork: network =>
      setNetworkBetween(patientDevice, doctorDevice, network),
    getSentKinds: () => ({
      patient: patientDevice.webRtc.getSentKinds(),
      doctor: doctorDevice.webRtc.getSentKinds(),
    }),
  };
}

/** Joins on both phones, and waits until each has sampled the connection. */
export async function connectCall(): Promise<ConnectedCall> {
  const devices = createDevicePair();
  const patient = devices.patientDevice.startCall('patient');
  const doctor = devices.doctorDevice.startCall('doctor');
  await advanceSeconds(2);
  return { ...devices, patient, doctor };
}

export function advanceSeconds(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

export function getStatus(session: CallSession): CallStatus {
  return session.state.getValue().status;
}
