import { existsSync, readFileSync } from 'node:fs';
import plist from 'plist';
import { name as appName, displayName } from '../../app.json';
import { version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/lib/theme/colors';
import { FONT_FAMILY } from '../../src/lib/theme/typography';

const CATALOG_DIRECTORY = 'ios/Hoverline/Images.xcassets';
const TEXT_FONT_FILES = Object.values(FONT_FAMILY).map(fontFamily => `${fontFamily}.ttf`);
const ICON_FONT_FILE = 'MaterialDesignIcons.ttf';
const PNG_COLOR_TYPE_RGB = 2;

const info = plist.parse(readFileSync('ios/Hoverline/Info.plist', 'utf8'));
const project = readFileSync('ios/Hoverline.xcodeproj/project.pbxproj', 'utf8');

/** Returns the Debug and the Release value. */
function getBuildSetting(name) {
  return [...project.matchAll(new RegExp(`${name} = "?([^";]+)`, 'g'))].map(match => match[1]);
}

function readAsset(assetName) {
  return JSON.parse(readFileSync(`${CATALOG_DIRECTORY}/${assetName}/Contents.json`, 'utf8'));
}

test('has the version of package.json, which scripts/syncIosVersion.ts copies', () => {
  expect(getBuildSetting('MARKETING_VERSION')).toEqual([version, version]);
});

test('has the bundle identifier app.hoverline', () => {
  expect(getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.hoverline', 'app.hoverline']);
});

test('uses the display name of app.json', () => {
  expect(info.CFBundleDisplayName).toBe(displayName);
});

test('starts the component that index.js registers', () => {
  expect(readFileSync('ios/Hoverline/SceneDelegate.swift', 'utf8')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test.each([
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
])('has a purpose string for %s', key => {
  expect(info[key]).toContain(displayName);
});

test('supports landscape on iPhone', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test('registers the text fonts and the icon font', () => {
  expect(new Set(info.UIAppFonts)).toEqual(new Set([...TEXT_FONT_FILES, ICON_FONT_FILE]));
});

test.each(TEXT_FONT_FILES)('copies %s in the Resources phase', fileName => {
  const [, fileId] = project.match(new RegExp(`(\\w{24}) .*path = "../assets/fonts/${fileName}"`));
  const [, buildFileId] = project.match(new RegExp(`(\\w{24}) .*fileRef = ${fileId}`));
  const [resourcesPhase] = project.match(/isa = PBXResourcesBuildPhase;[^}]+/);

  expect(resourcesPhase).toContain(buildFileId);
});

test('leaves copying the icon font to its pod, since a second copy fails the build', () => {
  expect(project).not.toContain(`${ICON_FONT_FILE} in Resources`);
});

test('has a 1024 px icon without an alpha channel', () => {
  const png = readFileSync(`${CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };

  expect(header).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB });
});

test.each([
  ['AppIcon.appiconset', 1],
  ['LaunchMark.imageset', 4],
])('%s lists %i files that exist', (assetName, fileCount) => {
  const existingImages = readAsset(assetName).images.filter(({ filename }) =>
    existsSync(`${CATALOG_DIRECTORY}/${assetName}/${filename}`),
  );

  expect(existingImages).toHaveLength(fileCount);
});

test('has launch backgrounds that match the theme', () => {
  const backgrounds = readAsset('AppBackground.colorset').colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });

  expect(backgrounds).toEqual([LIGHT_COLORS.background, DARK_COLORS.background]);
});
