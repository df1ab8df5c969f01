/** What a phone has in its build's settings. The preview fetches it instead, so one build serves any ports. */
export interface Addresses {
  serverUrl: string | null;
  inboxUrl: string | null;
}

export const ADDRESSES_FILE = 'addresses.json';
