import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The address bar's popups start a renderer for every context, even when headless. */
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

/**
 * Chromium reads only the last `--disable-features` switch, so these of Playwright's defaults are
 * repeated. They send background requests, or interfere with automated navigation.
 */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  const disabledFeatures = [...ADDRESS_BAR_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES];
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${disabledFeatures.join(',')}`],
  };
}
