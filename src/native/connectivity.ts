import NetInfo, {
  type NetInfoState,
  NetInfoStateType,
} from '@react-native-community/netinfo';

import type {
  ConnectivityService,
  ConnectivityState,
} from '../services/device/connectivity';

function convertState(state: NetInfoState): ConnectivityState {
  switch (state.type) {
    case NetInfoStateType.wifi:
      return {
        isOnline: true,
        connectionType: 'wifi',
        cellularGeneration: null,
      };
    case NetInfoStateType.cellular:
      return {
        isOnline: true,
        connectionType: 'cellular',
        cellularGeneration: state.details.cellularGeneration,
      };
    case NetInfoStateType.none:
      return {
        isOnline: false,
        connectionType: 'none',
        cellularGeneration: null,
      };
    default:
      // An unknown state counts as online, so that requests are still attempted.
      return {
        isOnline: true,
        connectionType: 'other',
        cellularGeneration: null,
      };
  }
}

export function createNativeConnectivity(): ConnectivityService {
  // The default probe polls a Google URL. The app's own requests detect an unreachable server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getState: async () => convertState(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(convertState(state))),
  };
}
