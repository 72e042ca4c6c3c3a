import { loadConfig, mergeConfig, runBuild } from 'metro';
import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getHermesVmPath } from './hermesBinaries';

const OUTPUT_DIRECTORY = 'build/hermes';
const POLYFILLS_PATH = 'benchmarks/support/polyfills.js';

async function createBundle(entryPath: string): Promise<string> {
  const config = mergeConfig(await loadConfig(), {
    reporter: { update: () => {} },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [path.resolve(POLYFILLS_PATH)],
    },
  });
  const { code } = await runBuild(config, {
    entry: entryPath,
    platform: 'android',
    dev: false,
    minify: false,
    // The Hermes profiles keep class syntax, which the standalone VM cannot parse.
    unstable_transformProfile: 'default',
  });
  return code;
}

/** Bundles entryPath, which must not import React Native, and returns whether it ran without error. */
export async function runOnHermes(entryPath: string): Promise<boolean> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${path.parse(entryPath).name}.js`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(bundlePath, await createBundle(entryPath));

  const { error, status } = spawnSync(getHermesVmPath(), ['-O', '-w', bundlePath], {
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  return status === 0;
}
