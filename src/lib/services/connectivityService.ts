export type Connectivity = 'online' | 'offline' | 'unknown';

export interface ConnectivityService {
  /** Calls listener with the current state and with each change. Returns the unsubscribe function. */
  addListener(listener: (connectivity: Connectivity) => void): () => void;
}
