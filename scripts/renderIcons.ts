/** Renders the app icons and launch images of both native projects from assets/icon/mark.svg. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { DARK_COLORS, LIGHT_COLORS } from '../src/lib/theme/colors';
import { findChromium } from './findChromium';

interface ImageStyle {
  color: string;
  accentColor: string;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  background?: string;
  clipPath?: string;
}

interface ImageTarget {
  outputPath: string;
  sizePx: number;
  style: ImageStyle;
}

const MARK_PATH = 'assets/icon/mark.svg';
const IOS_CATALOG = 'ios/Hoverline/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Android 12 draws a splash icon at this size and crops it to a 192 dp circle. */
const LAUNCH_IMAGE_SIZE_DP = 288;

const ICON_COLORS = { color: LIGHT_COLORS.onBrand, accentColor: DARK_COLORS.primary };

/** drawable/ic_launcher_background.xml has the same gradient. */
const FULL_ICON: ImageStyle = {
  ...ICON_COLORS,
  markScale: 1,
  background: `linear-gradient(#1556AD, ${LIGHT_COLORS.brand})`,
};

/** Keeps the mark inside the 66 dp safe circle of a 108 dp adaptive layer. */
const ADAPTIVE_LAYER: ImageStyle = { ...ICON_COLORS, markScale: 0.64 };

const ANDROID_ICONS = [
  {
    name: 'ic_launcher',
    sizeDp: 48,
    style: { ...FULL_ICON, markScale: 0.9, clipPath: 'inset(4% round 20%)' },
  },
  {
    name: 'ic_launcher_round',
    sizeDp: 48,
    style: { ...FULL_ICON, markScale: 0.88, clipPath: 'circle(46%)' },
  },
  { name: 'ic_launcher_foreground', sizeDp: 108, style: ADAPTIVE_LAYER },
  {
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    style: { ...ADAPTIVE_LAYER, color: 'black', accentColor: 'black' },
  },
];

const LAUNCH_IMAGES = [
  {
    appearance: 'light',
    androidDirectory: 'drawable-xxxhdpi',
    style: { color: LIGHT_COLORS.brand, accentColor: LIGHT_COLORS.primary, markScale: 0.7 },
  },
  {
    appearance: 'dark',
    androidDirectory: 'drawable-night-xxxhdpi',
    style: { color: DARK_COLORS.text, accentColor: DARK_COLORS.primary, markScale: 0.7 },
  },
];

function listImageTargets(): ImageTarget[] {
  const iosIcon = {
    outputPath: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    style: FULL_ICON,
  };
  const androidIcons = Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(({ name, sizeDp, style }) => ({
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
      sizePx: sizeDp * scale,
      style,
    })),
  );
  const iosLaunchImages = LAUNCH_IMAGES.flatMap(({ appearance, style }) =>
    [2, 3].map(scale => ({
      outputPath: `${IOS_CATALOG}/LaunchMark.imageset/${appearance}@${scale}x.png`,
      sizePx: LAUNCH_IMAGE_SIZE_DP * scale,
      style,
    })),
  );
  const androidLaunchImages = LAUNCH_IMAGES.map(({ androidDirectory, style }) => ({
    outputPath: `${ANDROID_RESOURCES}/${androidDirectory}/launch_mark.png`,
    sizePx: LAUNCH_IMAGE_SIZE_DP * ANDROID_DENSITIES.xxxhdpi,
    style,
  }));
  return [iosIcon, ...androidIcons, ...iosLaunchImages, ...androidLaunchImages];
}

function createImageHtml(markSvg: string, style: ImageStyle): string {
  const { color, accentColor, markScale, background = 'none', clipPath = 'none' } = style;
  return `<!doctype html>
    <style>
      body { margin: 0; color: ${color}; --accent-color: ${accentColor}; }
      main { display: grid; place-items: center; height: 100vh; }
      main { background: ${background}; clip-path: ${clipPath}; }
      svg { width: ${markScale * 100}vw; }
    </style>
    <main>${markSvg}</main>`;
}

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(MARK_PATH, 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { outputPath, sizePx, style } of listImageTargets()) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(createImageHtml(markSvg, style));
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
