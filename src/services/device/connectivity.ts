export type ConnectionType = 'wifi' | 'cellular' | 'other' | 'none';

export interface ConnectivityState {
  isOnline: boolean;
  connectionType: ConnectionType;
  /** Null unless the connection is cellular and the system reports its generation. */
  cellularGeneration: '2g' | '3g' | '4g' | '5g' | null;
}

export interface ConnectivityService {
  getState(): Promise<ConnectivityState>;
  /**
   * Calls `listener` with the current state, then on each change. Returns the
   * function that unsubscribes.
   */
  subscribe(listener: (state: ConnectivityState) => void): () => void;
}
