export interface Network {
  isConnected(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  onChange(listener: (connected: boolean) => void): () => void;
  /** Every request of the app goes through here. It has no timeout of its own. */
  fetch(url: string, init: RequestInit): Promise<Response>;
}
