/** The operating system around the app. */
export interface System {
  /** A BCP 47 tag, which numbers and dates follow. */
  locale(): string;
  isForeground(): boolean;
  /** Each `on…` returns a function that unsubscribes. */
  onForegroundChange(listener: (foreground: boolean) => void): () => void;
  /** The link that started the app, from a notification, a widget or elsewhere. */
  launchLink(): Promise<string | null>;
  /** Links opened while the app runs, from the same sources. */
  onLink(listener: (link: string) => void): () => void;
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}
