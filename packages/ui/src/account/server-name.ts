export const serverName = (serverUrl: string): string => serverUrl.replace(/^https?:\/\//, '');
