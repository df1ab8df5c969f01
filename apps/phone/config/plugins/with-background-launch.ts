import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// One turn later, so that a scene that is on its way goes first. The call does nothing once React Native runs.
// A development build is left alone, since its launcher chooses the code to run.
const START_WITHOUT_A_SCENE = `#if !DEBUG
    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/** Expo starts React Native when a scene connects, and iOS connects none when it launches the app for a fix. */
export const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: START_WITHOUT_A_SCENE,
      tag: 'background-launch',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '    //',
    }).contents;
    return delegate;
  });
