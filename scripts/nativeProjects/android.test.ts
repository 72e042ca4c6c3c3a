import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { name as appName, displayName } from '../../app.json';
import { version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/lib/theme/colors';
import { FONT_FAMILY } from '../../src/lib/theme/typography';

const MAIN_DIRECTORY = 'android/app/src/main';

const readText = filePath => readFileSync(path.join(MAIN_DIRECTORY, filePath), 'utf8');

function getElements(filePath, tagName) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return [...parser.parseFromString(readText(filePath), 'text/xml').getElementsByTagName(tagName)];
}

function getPermissions(manifestPath, mergeRule = null) {
  return getElements(manifestPath, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === mergeRule)
    .map(element => element.getAttribute('android:name').replace('android.permission.', ''));
}

/** Returns the references, such as @color/app_background, that filePath defines. */
function getDefinedResources(filePath) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${path.parse(filePath).name}`];
  }
  return getElements(filePath, '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

test('requests only location in a release', () => {
  expect(getPermissions('AndroidManifest.xml')).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
  ]);
});

test('removes the unused permissions that libraries declare', () => {
  expect(getPermissions('AndroidManifest.xml', 'remove')).toEqual([
    'WRITE_EXTERNAL_STORAGE',
    'ACCESS_WIFI_STATE',
  ]);
});

test('lets a debug build reach Metro', () => {
  expect(getPermissions('../debug/AndroidManifest.xml')).toEqual(['INTERNET']);
});

test('declares mailto in a package query and in no intent filter', () => {
  const declarations = getElements('AndroidManifest.xml', 'data').map(element => [
    element.parentNode.parentNode.tagName,
    element.getAttribute('android:scheme'),
  ]);

  expect(declarations).toEqual([['queries', 'mailto']]);
});

test.each([
  ['application', 'android:allowBackup', 'false'],
  ['application', 'android:supportsRtl', 'false'],
  ['activity', 'android:windowSoftInputMode', 'adjustResize'],
])('%s has %s=%s', (tagName, attributeName, expected) => {
  expect(getElements('AndroidManifest.xml', tagName)[0].getAttribute(attributeName)).toBe(expected);
});

test('defines every resource that it references', () => {
  const resourcePaths = readdirSync(`${MAIN_DIRECTORY}/res`, { recursive: true })
    .filter(filePath => path.extname(filePath) !== '')
    .map(filePath => path.join('res', filePath));
  const references = ['AndroidManifest.xml', ...resourcePaths]
    .filter(filePath => filePath.endsWith('.xml'))
    // AppCompat defines the abc_ resources.
    .flatMap(filePath => readText(filePath).match(/@\w+\/(?!abc_)\w+/g) ?? []);

  expect(resourcePaths.flatMap(getDefinedResources)).toEqual(expect.arrayContaining(references));
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('the colors in %s match the theme', (directory, colors) => {
  const entries = getElements(`res/${directory}/colors.xml`, 'color').map(element => [
    element.getAttribute('name'),
    element.textContent,
  ]);

  expect(Object.fromEntries(entries)).toEqual({
    app_background: colors.background,
    app_primary: colors.primary,
  });
});

test.each(Object.values(FONT_FAMILY))('bundles an identical copy of %s', fontFamily => {
  const copy = readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${fontFamily}.ttf`);

  expect(copy.equals(readFileSync(`assets/fonts/${fontFamily}.ttf`))).toBe(true);
});

test('stores fonts uncompressed', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).toContain('noCompress.add("ttf")');
});

test('uses the display name of app.json', () => {
  expect(getElements('res/values/strings.xml', 'string')[0].textContent).toBe(displayName);
});

test('starts the component that index.js registers', () => {
  expect(readText('java/app/hoverline/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('sets the fragment factory before super.onCreate', () => {
  expect(readText('java/app/hoverline/MainActivity.kt')).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('has a package version from which Gradle can derive versionCode', () => {
  expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});

test('has no signing secret or debug key in the release configuration', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).not.toMatch(
    /Password ['"]|signingConfigs\.debug/,
  );
});

test.each(['android.builtInKotlin=false', 'android.newDsl=false'])('sets %s', property => {
  expect(readFileSync('android/gradle.properties', 'utf8').split(/\r?\n/)).toContain(property);
});
