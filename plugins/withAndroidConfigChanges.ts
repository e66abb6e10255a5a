import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * A hardware keyboard's arrow keys change `navigation`. `density` is not listed, because React
 * Native does not rescale views that are already mounted.
 */
const HANDLED_CHANGES = ['navigation', 'fontScale', 'fontWeightAdjustment'];

/**
 * Stops Android from recreating the activity on `HANDLED_CHANGES`, which would discard a session in
 * progress and shut expo-speech's engine down until the process restarts.
 */
const withAndroidConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...changes, ...HANDLED_CHANGES])].join('|');
    return modConfig;
  });

export default withAndroidConfigChanges;
