/** What a phone has in its build's settings. The preview fetches it instead, so one build serves any ports. */
export interface Addresses {
  serverUrl: string | null;
  inboxUrl: string | null;
  /** Serves the preview too. A browser gives each origin one SQLite store, so the second device needs its own. */
  secondPort: number;
}

export const ADDRESSES_FILE = 'addresses.json';
