import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

const GRANT_TO_LAUNCHERS = `    val launchers = android.content.Intent(android.content.Intent.ACTION_MAIN)
      .addCategory(android.content.Intent.CATEGORY_HOME)
    for (launcher in packageManager.queryIntentActivities(launchers, 0)) {
      grantUriPermission(
        launcher.activityInfo.packageName,
        android.net.Uri.parse("content://$packageName.rnwidget.imageprovider"),
        android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION
      )
    }`;

const withClosedProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults), {
      provider: [
        {
          $: {
            'android:name': PROVIDER,
            'android:authorities': '${applicationId}.rnwidget.imageprovider',
            'android:exported': 'false',
            'android:grantUriPermissions': 'true',
            'tools:replace': 'android:exported',
          },
        },
      ],
    });
    // Android hides other apps unless the manifest says which kind it looks for.
    manifest.modResults.manifest.queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
          category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
        },
      ],
    });
    return manifest;
  });

/**
 * react-native-android-widget draws each widget to a picture and serves it, under a name that can be guessed, to
 * any app that asks. A widget shows places and photos, so only home screens may read it.
 */
export const withPrivateWidgetPictures: ConfigPlugin = (config) =>
  withMainApplication(withClosedProvider(config), (application) => {
    application.modResults.contents = CodeGenerator.mergeContents({
      src: application.modResults.contents,
      newSrc: GRANT_TO_LAUNCHERS,
      tag: 'private-widget-pictures',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return application;
  });
