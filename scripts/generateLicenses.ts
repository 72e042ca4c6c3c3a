/** Writes assets/licenses.json for the About screen. Run it after a change to the dependencies. */
import { groupBy, sortBy, uniq } from 'es-toolkit';
import { loadConfig, mergeConfig, runBuild } from 'metro';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*[\\/]node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

const FONTS = [
  { name: 'IBM Plex Sans', license: 'OFL-1.1', textPath: 'assets/fonts/OFL.txt' },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    textPath: 'scripts/licenseTexts/Apache-2.0.txt',
  },
];

const packageSchema = z.object({ name: z.string(), license: z.string() });

/** Removes the line breaks inside paragraphs, so that the text wraps to a phone's width. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

/** Returns the directories of the packages that have a module in the release bundle of platform. */
async function findBundledPackages(platform: string): Promise<string[]> {
  const directories = new Set<string>();
  const config = mergeConfig(await loadConfig(), {
    reporter: { update: () => {} },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      processModuleFilter(module) {
        const [directory] = PACKAGE_DIRECTORY_PATTERN.exec(module.path) ?? [];
        if (directory) {
          directories.add(directory);
        }
        return false;
      },
    },
  });
  await runBuild(config, { entry: 'index.js', platform, dev: false, minify: false });
  return [...directories];
}

function readPackageLicense(directory: string) {
  const { name, license } = packageSchema.parse(
    JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')),
  );
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readLicenseText(path.join(directory, fileName))
    : `Published under the ${license} licence.`;
  return { name, license, text };
}

async function generateLicenses(): Promise<void> {
  const directories = uniq([
    ...Object.keys(dependencies).map(name => path.resolve('node_modules', name)),
    ...(await findBundledPackages('ios')),
    ...(await findBundledPackages('android')),
  ]);
  const fonts = FONTS.map(font => ({ ...font, text: readLicenseText(font.textPath) }));
  const works = sortBy([...directories.map(readPackageLicense), ...fonts], ['license', 'name']);
  const licenses = Object.entries(groupBy(works, work => work.license)).map(([id, group]) => ({
    id,
    notices: Object.entries(groupBy(group, work => work.text)).map(([text, sameTextWorks]) => ({
      names: uniq(sameTextWorks.map(work => work.name)),
      text,
    })),
  }));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
}

generateLicenses();
