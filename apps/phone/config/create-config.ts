import { LINK_PREFIX } from '@milestones/core/links';
import { COLORS } from '@milestones/ui/theme/colors';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { readBuildSettings } from './build-settings';
import { androidPermissions, permissionPlugins } from './permissions';
import { withAndroidBackup } from './plugins/with-android-backup';
import { withBackgroundLaunch } from './plugins/with-background-launch';
import { withLocalNotificationsOnly } from './plugins/with-local-notifications-only';
import { withLocationBackgroundMode } from './plugins/with-location-background-mode';
import { withPrivateWidgetPictures } from './plugins/with-private-widget-pictures';
import { widgetPlugins } from './widgets';

// The plugin that is applied first has the last word, and these correct what the libraries' plugins write.
const OUR_PLUGINS = [
  withAndroidBackup,
  withBackgroundLaunch,
  withLocalNotificationsOnly,
  withLocationBackgroundMode,
  withPrivateWidgetPictures,
];

export function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const env: Record<string, string | undefined> = process.env;
  const settings = readBuildSettings(env);
  const config: ExpoConfig = {
    name: 'Milestones',
    slug: 'milestones',
    version,
    scheme: LINK_PREFIX.replace('://', ''),
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: { settings, eas: { projectId: env.EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier: settings.appId,
      appleTeamId: env.APPLE_TEAM_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: settings.variant === 'development',
        },
      },
    },
    android: {
      package: settings.appId,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: COLORS.light.ink,
      },
      ...androidPermissions,
    },
    plugins: [
      ...permissionPlugins,
      ...widgetPlugins(settings.appId, projectRoot),
      // iOS refuses to launch an app that was built with Xcode 27 and has no scenes.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-dev-client', { addGeneratedScheme: settings.variant === 'development' }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.accent }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 160,
          backgroundColor: COLORS.light.ground,
          dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.ground },
        },
      ],
    ],
  };
  return OUR_PLUGINS.reduce((soFar, plugin) => plugin(soFar), config);
}
