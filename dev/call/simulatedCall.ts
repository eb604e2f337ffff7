import type { CallSession, CallStatus } from '../../src/services/call/types';
import { FakeCallSocket } from './fakeSignaling';
import type { NetworkCondition } from './fakeWebRtc';
import { setNetworkBetween, SimulatedDevice } from './simulatedDevice';

export const AUDIO_AND_VIDEO = {
  patient: ['audio', 'video'],
  doctor: ['audio', 'video'],
};
export const AUDIO_ONLY = { patient: ['audio'], doctor: ['audio'] };

/** A patient's and a doctor's phone on one relay, for tests that use Jest's fake timers. */
export function createDevicePair() {
  const [patientSocket, doctorSocket] = FakeCallSocket.createPair();
  const patientDevice = new SimulatedDevice(patientSocket);
  const doctorDevice = new SimulatedDevice(doctorSocket);
  return {
    patientDevice,
    doctorDevice,
    setNetwork: (network: NetworkCondition) =>
      setNetworkBetween(patientDevice, doctorDevice, network),
    getSentKinds: () => ({
      patient: patientDevice.webRtc.getSentKinds(),
      doctor: doctorDevice.webRtc.getSentKinds(),
    }),
  };
}

/** Joins on both phones, and waits until each has sampled the connection. */
export async function connectCall() {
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
