import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** The first statement of `application(_:didFinishLaunchingWithOptions:)` in Expo's template. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUDE_STORE_SWIFT = `    do {
      var storeDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: storeDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try storeDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/mmkv: %@", error.localizedDescription)
    }`;

/**
 * Excludes MMKV's default directory, Documents/mmkv, from backups at every launch. The code runs
 * before React Native starts, so it also creates the directory. Prebuild fails if the template no
 * longer contains `LAUNCH_ANCHOR`.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-store-from-backup',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_STORE_SWIFT,
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
