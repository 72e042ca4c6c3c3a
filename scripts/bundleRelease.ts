/** Compiles both release bundles to Hermes bytecode in build/. Needs no platform SDK. */
import { loadConfig, mergeConfig, runBuild } from 'metro';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { z } from 'zod';
import { getHermesCompilerPath } from './hermesBinaries';
import { isInDirectory } from './isInDirectory';
import { runReactNativeCli } from './runReactNativeCli';

const ENTRY_PATH = 'index.js';
const OUTPUT_DIRECTORY = 'build';
const MAP_DATA_DIRECTORY = 'assets/map';
const APP_BUDGET_MB = 6;
const MAP_DATA_BUDGET_MB = 7;
const BYTES_PER_MB = 1_000_000;

/** Metro writes an index source map with one section per module. */
const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })).nonempty(),
});

function assertNoDevModules(sourceMapPath: string): void {
  const { sections } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const devPaths = sections
    .flatMap(section => section.map.sources)
    .filter(sourcePath => isInDirectory(sourcePath, 'dev'));
  if (devPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists modules from dev/: ${devPaths.join(', ')}`);
  }
}

function writeReleaseBundle(platform: string): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_PATH}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    '--dev=false',
    // As in the native builds, which leave minification to hermesc.
    '--minify=false',
  ]);
  assertNoDevModules(sourceMapPath);
  return bundlePath;
}

/** Writes only the map data modules of the release bundle, so that they can be measured. */
async function writeMapDataBundle(platform: string): Promise<string> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}-map-data.js`;
  const config = mergeConfig(await loadConfig(), {
    reporter: { update: () => {} },
    serializer: { processModuleFilter: module => isInDirectory(module.path, MAP_DATA_DIRECTORY) },
  });
  const { code } = await runBuild(config, {
    entry: ENTRY_PATH,
    platform,
    dev: false,
    minify: false,
  });
  writeFileSync(bundlePath, code);
  return bundlePath;
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const args = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath];
  execFileSync(getHermesCompilerPath(), args, { stdio: 'inherit' });
  return statSync(bytecodePath).size;
}

function reportSize(label: string, sizeBytes: number, budgetMb: number): void {
  const sizeMb = sizeBytes / BYTES_PER_MB;
  const budgetStatus = sizeMb <= budgetMb ? 'met' : 'MISSED';
  console.log(
    `${label.padEnd(18)} ${sizeMb.toFixed(2)} MB   budget ${budgetMb} MB: ${budgetStatus}`,
  );
}

async function bundleRelease(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of ['ios', 'android']) {
    const totalBytes = compileBundle(writeReleaseBundle(platform));
    const mapDataBytes = compileBundle(await writeMapDataBundle(platform));
    reportSize(`${platform} app`, totalBytes - mapDataBytes, APP_BUDGET_MB);
    reportSize(`${platform} map data`, mapDataBytes, MAP_DATA_BUDGET_MB);
  }
}

bundleRelease();
