import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test.each([
  ['wifi', { isOnline: true, connectionType: 'wifi' }],
  ['cellular', { connectionType: 'cellular', cellularGeneration: '3g' }],
  ['vpn', { isOnline: true, connectionType: 'other' }],
  ['unknown', { isOnline: true, connectionType: 'other' }],
  ['none', { isOnline: false, connectionType: 'none' }],
])('converts the connection type %s', async (type, expectedState) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({
    type,
    details: { cellularGeneration: '3g' },
  } as NetInfoState);

  expect(await createNativeConnectivity().getState()).toMatchObject(
    expectedState,
  );
});

test('passes a change to the listener', () => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);

  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  emitState?.({ type: 'none' } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({ isOnline: false }),
  );
});
