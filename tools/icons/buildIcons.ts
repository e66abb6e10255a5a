import fs from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { LIGHT_COLORS } from '../../src/ui/theme/tokens';
import { resolveProjectPath } from '../paths';
import {
  CAT,
  CAT_HEAD,
  CAT_SILHOUETTE,
  CAT_WITH_KEYCAP,
  createIconSvg,
  type IconDesign,
} from './iconSvg';

const SQUARE_ICON: IconDesign = {
  artwork: CAT_WITH_KEYCAP,
  scale: 0.94,
  backgroundColor: LIGHT_COLORS.primary,
};
const ROUNDED_ICON: IconDesign = { ...SQUARE_ICON, cornerRadius: 0.22 };
/** The safe zone of a maskable icon is a circle of 80% of its width. */
const MASKABLE_ICON: IconDesign = { ...SQUARE_ICON, scale: 0.76 };
/** The safe zone of an adaptive icon is a circle of 66 dp in 108 dp, or 61% of its width. */
const ADAPTIVE_ICON: IconDesign = { artwork: CAT_WITH_KEYCAP, scale: 0.58 };

const ICONS: readonly [outputPath: string, size: number, design: IconDesign][] = [
  ['assets/brand/icon.png', 1024, SQUARE_ICON],
  ['assets/brand/adaptive-icon.png', 1024, ADAPTIVE_ICON],
  ['assets/brand/monochrome-icon.png', 1024, { artwork: CAT_SILHOUETTE, scale: 0.5 }],
  ['assets/brand/notification-icon.png', 96, { artwork: CAT_SILHOUETTE, scale: 1 }],
  ['assets/brand/splash.png', 1024, { artwork: CAT, scale: 1 }],
  ['assets/brand/favicon.png', 48, { artwork: CAT_HEAD, scale: 1.06 }],
  ['public/icons/apple-touch-icon.png', 180, SQUARE_ICON],
  ['public/icons/icon-192.png', 192, ROUNDED_ICON],
  ['public/icons/icon-512.png', 512, ROUNDED_ICON],
  ['public/icons/maskable-512.png', 512, MASKABLE_ICON],
];

async function buildIcons(): Promise<void> {
  for (const [outputPath, size, design] of ICONS) {
    const outputFile = resolveProjectPath(outputPath);
    const image = sharp(Buffer.from(createIconSvg(design, size)));
    // The App Store rejects an icon that has an alpha channel, even an opaque one.
    if ((await image.stats()).isOpaque) image.removeAlpha();
    fs.mkdirSync(path.dirname(outputFile), { recursive: true });
    await image.png({ compressionLevel: 9 }).toFile(outputFile);
    console.log(`Wrote ${outputPath}`);
  }
}

void buildIcons();
