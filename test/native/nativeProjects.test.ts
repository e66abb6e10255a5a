import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import sharp from 'sharp';

import { LANGUAGES } from '../../src/core/meanings/meanings';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/theme/tokens';
import { mergePermissions, prebuildProject, readLibraryManifests } from './prebuild';

const APP_ID = 'app.zhuyintypingtutor';
const IOS_APP = 'ios/ZhuyinTypingTutor';
const ANDROID_APP = 'android/app/src/main';
const HAN_FONT_FILE = 'NotoSansTC_400Regular.ttf';

let projectDirectory;

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  prebuildProject(projectDirectory);
});
afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

const resolvePath = (file) => path.join(projectDirectory, file);
const readText = (file) => fs.readFileSync(resolvePath(file), 'utf8');
const readXml = (file) => XML.parseXMLAsync(readText(file));

describe('iOS', () => {
  const readInfoPlist = () => plist.parse(readText(`${IOS_APP}/Info.plist`));
  const readXcodeProject = () => readText(`${IOS_APP}.xcodeproj/project.pbxproj`);

  test('has the bundle identifier', () => {
    expect(readXcodeProject()).toMatch(new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APP_ID}"?;`));
  });

  test('targets iPhone and iPad', () => {
    expect(readXcodeProject()).toContain('TARGETED_DEVICE_FAMILY = "1,2";');
  });

  test('supports all four orientations on iPad', () => {
    expect(readInfoPlist()['UISupportedInterfaceOrientations~ipad']).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  test('declares only the camera, photo library and local network permissions', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'explains the purpose in %s',
    (key) => {
      expect(readInfoPlist()[key]).toContain('a photo of Chinese text to add it to your words');
    },
  );

  test('declares every language of the app', () => {
    expect(readInfoPlist().CFBundleLocalizations).toEqual(expect.arrayContaining(LANGUAGES));
  });

  test.each(LANGUAGES.filter((language) => language !== 'en'))(
    'has both permission texts in "%s"',
    (language) => {
      expect(readText(`${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
        /^NSCameraUsageDescription = "[^"]+";\nNSPhotoLibraryUsageDescription = "[^"]+";$/,
      );
    },
  );

  test("strips the dev client's local network permission from a release build", () => {
    expect(readXcodeProject()).toContain('Strip Local Network Keys for Release');
    // The build phase removes the key only when its text is the default.
    expect(readInfoPlist().NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  });

  test('compiles only the camera handler of react-native-permissions', () => {
    expect(readText('ios/Podfile')).toMatch(/setup_permissions\(\[\s*'Camera',\s*\]\)/);
  });

  test('declares usage counts and translated text in the privacy manifest', () => {
    const manifest = plist.parse(readText(`${IOS_APP}/PrivacyInfo.xcprivacy`));
    expect(manifest.NSPrivacyCollectedDataTypes).toMatchObject([
      { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeProductInteraction' },
      { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeOtherUserContent' },
    ]);
  });

  test('has no entitlements', () => {
    expect(plist.parse(readText(`${IOS_APP}/ZhuyinTypingTutor.entitlements`))).toEqual({});
  });

  test('has no background modes', () => {
    expect(readInfoPlist().UIBackgroundModes).toBeUndefined();
  });

  test('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('embeds the Han font', () => {
    expect(readInfoPlist().UIAppFonts).toEqual([HAN_FONT_FILE]);
  });

  test("excludes MMKV's directory from backups at launch", () => {
    expect(readText(`${IOS_APP}/AppDelegate.swift`)).toMatch(
      /didFinishLaunching.*\.documentDirectory.*"mmkv".*isExcludedFromBackup = true.*setResourceValues.*ExpoReactNativeFactory\(/s,
    );
  });

  test('MMKV defaults to the excluded directory', () => {
    expect(readText('node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift')).toMatch(
      /\.documentDirectory.*appendingPathComponent\("mmkv"/s,
    );
  });

  test('does not mirror the keyboard for a right-to-left device language', () => {
    expect(readInfoPlist().ExpoLocalization_supportsRTL).toBe(false);
  });

  test('has a 1024 px icon without an alpha channel', async () => {
    const iconFile = `${IOS_APP}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`;
    const metadata = await sharp(resolvePath(iconFile)).metadata();
    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test("uses the theme's light and dark backgrounds for the splash screen", () => {
    const colorSetFile = `${IOS_APP}/Images.xcassets/SplashScreenBackground.colorset/Contents.json`;
    const hexColors = JSON.parse(readText(colorSetFile)).colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      const bytes = [red, green, blue].map((fraction) => Math.round(fraction * 255));
      return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
    });
    expect(hexColors).toEqual([LIGHT_COLORS.background, DARK_COLORS.background]);
  });
});

describe('Android', () => {
  const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  let manifest;

  beforeAll(async () => {
    manifest = await readXml(`${ANDROID_APP}/AndroidManifest.xml`);
  });

  test('has the application id', () => {
    expect(readText('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
  });

  test('does not lock the orientation', () => {
    expect(getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('unspecified');
  });

  test("has only the permissions in use after the libraries' manifests are merged", async () => {
    expect(mergePermissions([manifest, ...(await readLibraryManifests())])).toEqual([
      'android.permission.ACCESS_NETWORK_STATE', // Disables translation while offline.
      'android.permission.INTERNET', // Translation and usage counts.
      'android.permission.MODIFY_AUDIO_SETTINGS', // The audio mode for playback.
      'android.permission.POST_NOTIFICATIONS', // The daily reminder.
      'android.permission.RECEIVE_BOOT_COMPLETED', // Reschedules the reminder after a restart.
      'android.permission.SCHEDULE_EXACT_ALARM', // Delivers the reminder on time.
    ]);
  });

  test.each([
    'keyboard',
    'navigation',
    'orientation',
    'screenSize',
    'uiMode',
    'locale',
    'fontScale',
  ])('keeps the activity when %s changes', (change) => {
    const configChanges = getMainActivityOrThrow(manifest).$['android:configChanges'];
    expect(configChanges.split('|')).toContain(change);
  });

  test('embeds the Han font', () => {
    expect(fs.readdirSync(resolvePath(`${ANDROID_APP}/assets/fonts`))).toEqual([HAN_FONT_FILE]);
  });

  test('turns Auto Backup off', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    "excludes the app's files from %s",
    async (mode) => {
      const resourceId = getMainApplicationOrThrow(manifest).$['android:dataExtractionRules'];
      const rules = await readXml(`${ANDROID_APP}/res/${resourceId.replace('@', '')}.xml`);
      const [{ exclude }] = rules['data-extraction-rules'][mode];
      expect(exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
    },
  );

  test('does not mirror the keyboard for a right-to-left device language', () => {
    expect(readText(`${ANDROID_APP}/res/values/strings.xml`)).toMatch(
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  test('has an adaptive icon with a monochrome layer', async () => {
    const icon = await readXml(`${ANDROID_APP}/res/mipmap-anydpi-v26/ic_launcher.xml`);
    expect(Object.keys(icon['adaptive-icon'])).toEqual(
      expect.arrayContaining(['background', 'foreground', 'monochrome']),
    );
  });

  test('has a notification icon with a transparent background', async () => {
    const iconFile = resolvePath(`${ANDROID_APP}/res/drawable-xxxhdpi/notification_icon.png`);
    expect((await sharp(iconFile).stats()).isOpaque).toBe(false);
  });

  test.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])("uses the theme's background for the splash screen in %s", (directory, colors) => {
    expect(readText(`${ANDROID_APP}/res/${directory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${colors.background}</color>`,
    );
  });
});
