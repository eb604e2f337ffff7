import { FakeWebRtc } from '../../../dev/call/fakeWebRtc';
import { Answerer } from './answerer';
import {
  CONNECT_TIMEOUT_MS,
  type Negotiator,
  type Signal,
  SIGNAL_TIMEOUT_MS,
} from './negotiator';
import { Offerer } from './offerer';
import { PeerLinkFactory } from './peerLinkFactory';

interface Side {
  negotiator: Negotiator;
  webRtc: FakeWebRtc;
  /** Signals that the side has sent and the test has not yet delivered. */
  outbox: Signal[];
}

let doctor: Side;
let patient: Side;

function createSide(Role: typeof Offerer | typeof Answerer): Side {
  const webRtc = new FakeWebRtc();
  const outbox: Signal[] = [];
  const noTrack = { track: null, maxBitrate: 0 };
  const negotiator = new Role({
    linkFactory: new PeerLinkFactory(webRtc, {
      iceServers: [],
      isOfferer: Role === Offerer,
      isOtherSideWaiting: false,
    }),
    sendSignal: signal => outbox.push(signal),
    getOutgoingMedia: () => ({ audio: noTrack, video: noTrack }),
    onChange: () => {},
  });
  negotiator.start();
  return { negotiator, webRtc, outbox };
}

async function deliverSignals(recipient: Side, signals: Signal[]) {
  signals.forEach(signal => recipient.negotiator.handleSignal(signal));
  await jest.advanceTimersByTimeAsync(0);
}

async function exchangeSignals() {
  await jest.advanceTimersByTimeAsync(0);
  while (doctor.outbox.length + patient.outbox.length > 0) {
    await deliverSignals(doctor, patient.outbox.splice(0));
    await deliverSignals(patient, doctor.outbox.splice(0));
  }
}

function setNetwork(network: 'good' | 'offline') {
  doctor.webRtc.setNetwork(network);
  patient.webRtc.setNetwork(network);
}

function getNegotiationCounts({ webRtc }: Side) {
  return webRtc.connections.map(
    connection => connection.completedNegotiationCount,
  );
}

function expectConnected() {
  expect([
    doctor.negotiator.isConnected,
    patient.negotiator.isConnected,
  ]).toEqual([true, true]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  doctor = createSide(Offerer);
  patient = createSide(Answerer);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.useRealTimers());

test('completes one negotiation when both sides restart at once', async () => {
  await exchangeSignals();

  setNetwork('offline');
  setNetwork('good');
  await exchangeSignals();

  expectConnected();
  expect(getNegotiationCounts(doctor)).toEqual([2]);
  expect(getNegotiationCounts(patient)).toEqual([2]);
});

test('adds a candidate that precedes its offer', async () => {
  await deliverSignals(
    patient,
    doctor.outbox.filter(signal => signal.type === 'candidate'),
  );
  await deliverSignals(
    patient,
    doctor.outbox.filter(signal => signal.type === 'offer'),
  );

  expect(patient.webRtc.connections[0]?.remoteCandidates).toEqual([
    { candidate: 'candidate:offer', sdpMLineIndex: 0 },
  ]);
});

test('adds a candidate while a track is still being attached', async () => {
  const [offer, candidate] = doctor.outbox;
  await deliverSignals(patient, [offer!]);
  const connection = patient.webRtc.connections[0]!;
  const { sender } = connection.getTransceivers()[0]!;
  await sender.replaceTrack({ kind: 'audio', enabled: true });
  jest.spyOn(sender, 'replaceTrack').mockReturnValue(new Promise(() => {}));
  patient.negotiator.updateOutgoingMedia();

  await deliverSignals(patient, [candidate!]);

  expect(connection.remoteCandidates).toHaveLength(1);
});

test('applies an answer that arrives twice only once', async () => {
  const setRemoteDescription = jest.spyOn(
    doctor.webRtc.connections[0]!,
    'setRemoteDescription',
  );
  await deliverSignals(patient, doctor.outbox.splice(0));

  await deliverSignals(doctor, [...patient.outbox, ...patient.outbox]);

  expectConnected();
  expect(setRemoteDescription).toHaveBeenCalledTimes(1);
});

test('recovers from a lost offer', async () => {
  doctor.outbox.length = 0;

  await jest.advanceTimersByTimeAsync(SIGNAL_TIMEOUT_MS);
  await exchangeSignals();

  expectConnected();
});

test('recovers from a lost answer', async () => {
  await deliverSignals(patient, doctor.outbox.splice(0));
  patient.outbox.length = 0;

  await jest.advanceTimersByTimeAsync(SIGNAL_TIMEOUT_MS);
  await exchangeSignals();

  expectConnected();
});

test('builds a new connection when an ICE restart does not connect', async () => {
  await exchangeSignals();
  setNetwork('offline');
  await exchangeSignals();

  setNetwork('good');
  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
  await exchangeSignals();

  expectConnected();
  expect(
    doctor.webRtc.connections.map(connection => connection.connectionState),
  ).toEqual(['closed', 'connected']);
});

test('keeps the call running after a malformed offer', async () => {
  await exchangeSignals();

  await deliverSignals(patient, [
    { type: 'offer', generation: 1, offer_number: 2, sdp: 'malformed' },
  ]);

  expectConnected();
});

test('sends nothing more once it is connected', async () => {
  await exchangeSignals();

  await jest.advanceTimersByTimeAsync(5 * CONNECT_TIMEOUT_MS);

  expect([...doctor.outbox, ...patient.outbox]).toEqual([]);
});
