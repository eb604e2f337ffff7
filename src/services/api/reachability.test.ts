import { createFakeConnectivity } from '../../../dev/standIns/fakeConnectivity';
import { createReachability } from './reachability';

function createFixture() {
  const connectivity = createFakeConnectivity(true);
  const probeServer = jest.fn<Promise<void>, []>().mockResolvedValue();
  const reachability = createReachability(connectivity, probeServer);
  return {
    connectivity,
    probeServer,
    reachability,
    stop: reachability.start(),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is offline without a network, and sends no probe', async () => {
  const { connectivity, probeServer, reachability } = createFixture();

  connectivity.setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(reachability.isOnline.getValue()).toBe(false);
  expect(probeServer).not.toHaveBeenCalled();
});

test('stays offline on a network that does not reach the server', async () => {
  const { connectivity, probeServer, reachability } = createFixture();
  probeServer.mockRejectedValue(new Error('timeout'));

  connectivity.setOnline(false);
  connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(reachability.isOnline.getValue()).toBe(false);
});

test('probes with backoff until the server answers', async () => {
  const { probeServer, reachability } = createFixture();
  probeServer.mockRejectedValueOnce(new Error('timeout'));

  reachability.reportUnreachable();
  await jest.advanceTimersByTimeAsync(2000 + 4000);

  expect(probeServer).toHaveBeenCalledTimes(2);
  expect(reachability.isOnline.getValue()).toBe(true);
});

test('sends no probe after it is stopped', async () => {
  const { probeServer, reachability, stop } = createFixture();
  reachability.reportUnreachable();

  stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(probeServer).not.toHaveBeenCalled();
});
