/** What a build is told through its environment. The app finds it in its config's `extra`. */
export interface BuildSettings {
  /** The bundle identifier on iOS and the package on Android. */
  appId: string;
  /** Without one the app is local-only. */
  serverUrl?: string;
  /** Without one no crash report is ever sent. */
  rollbarToken?: string;
  variant: 'development' | 'production';
}

export function readBuildSettings(env: Record<string, string | undefined>): BuildSettings {
  const setting = (name: string): string | undefined => env[name]?.trim() || undefined;

  const variant = setting('APP_VARIANT') ?? 'production';
  if (variant !== 'development' && variant !== 'production') {
    throw new Error(`APP_VARIANT must be "development" or "production", not "${variant}".`);
  }

  const serverUrl = setting('SERVER_URL');
  const allowed = variant === 'development' ? ['https:', 'http:'] : ['https:'];
  if (serverUrl && !(URL.canParse(serverUrl) && allowed.includes(new URL(serverUrl).protocol))) {
    throw new Error('SERVER_URL must be an https:// address. Only APP_VARIANT=development allows http://.');
  }

  return {
    appId: setting('APP_ID') ?? 'app.milestones.tracker',
    serverUrl,
    rollbarToken: setting('ROLLBAR_CLIENT_TOKEN'),
    variant,
  };
}
