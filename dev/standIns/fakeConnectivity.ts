import type {
  ConnectivityService,
  ConnectivityState,
} from '../../src/services/device/connectivity';
import { createObservable } from '../../src/utils/observable';

export interface FakeConnectivity extends ConnectivityService {
  setState(state: ConnectivityState): void;
  /** Switches between Wi-Fi and no connection. */
  setOnline(isOnline: boolean): void;
}

function buildState(isOnline: boolean): ConnectivityState {
  return {
    isOnline,
    connectionType: isOnline ? 'wifi' : 'none',
    cellularGeneration: null,
  };
}

export function createFakeConnectivity(isOnline: boolean): FakeConnectivity {
  const state = createObservable(buildState(isOnline));

  return {
    getState: async () => state.getValue(),
    subscribe(listener) {
      listener(state.getValue());
      return state.subscribe(listener);
    },
    setState: state.setValue,
    setOnline: value => state.setValue(buildState(value)),
  };
}
