export interface Notice {
  /** A notice replaces any other with its id, shown or scheduled. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens: one of `links`. */
  link: string;
  sound: boolean;
}

/** A time on the wall clock, in whichever zone the device is then. `month` counts from 1. */
export interface WallTime {
  year: number;
  month: number;
  day: number;
  hour: number;
}

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  request(): Promise<void>;
  /** Does nothing without permission. */
  show(notice: Notice): Promise<void>;
  /** The system shows it once, whether or not the app is running. */
  schedule(notice: Notice, at: WallTime): Promise<void>;
  /** The ids of the scheduled notices that have not been shown yet. */
  pending(): Promise<string[]>;
  /** Cancels it if scheduled, and takes it away if shown. */
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
}
