import type { ExpoConfig } from 'expo/config';

const PHOTOS =
  'Milestones reads where and when your photos were taken to fill in your past travels, and shows them on your records.';

export const permissionPlugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Milestones uses your location to record how far north, south, east, west and high you have been.',
      locationAlwaysAndWhenInUsePermission:
        'With “Always”, Milestones notices new records and countries while your phone is in your pocket.',
      locationAlwaysPermission: false,
      // Never shown, but the library links Core Motion, and App Store Connect refuses such a build without a text.
      motionUsagePermission: 'Milestones does not use your motion or fitness activity.',
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: false,
    },
  ],
  [
    'expo-media-library',
    {
      photosPermission: PHOTOS,
      savePhotosPermission: false,
      isAccessMediaLocationEnabled: true,
      preventAutomaticLimitedAccessAlert: true,
      granularPermissions: ['photo'],
    },
  ],
  ['expo-image-picker', { photosPermission: PHOTOS, cameraPermission: false, microphonePermission: false }],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
];

export const androidPermissions = {
  // Tracking and summaries resume after a restart.
  permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  // The project's template and the libraries' own manifests ask for these. WRITE_EXTERNAL_STORAGE has to stay:
  // before Android 13, expo-media-library does not read a photo without it.
  blockedPermissions: [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
};
