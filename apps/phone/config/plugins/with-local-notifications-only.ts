import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications and expo-widgets ask for push and for Live Activities, and the app uses neither. */
export const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, (entitlements) => {
      delete entitlements.modResults['aps-environment'];
      return entitlements;
    }),
    (info) => {
      delete info.modResults.NSSupportsLiveActivities;
      delete info.modResults.NSSupportsLiveActivitiesFrequentUpdates;
      return info;
    },
  );
