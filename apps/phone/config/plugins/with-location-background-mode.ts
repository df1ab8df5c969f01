import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager adds background fetch, and only a location ever wakes this app. */
export const withLocationBackgroundMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (info) => {
    info.modResults.UIBackgroundModes = ['location'];
    return info;
  });
