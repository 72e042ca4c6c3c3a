/** Runs autolinking discovery and codegen: the steps of a native build that need no platform SDK. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../package.json';
import { runReactNativeCli } from './runReactNativeCli';

const PLATFORMS = ['ios', 'android'];
const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const cliConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});
const packageSchema = z.object({ codegenConfig: z.object({ name: z.string() }).optional() });

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(
    fileName => fileName === 'android' || fileName.endsWith('.podspec'),
  );
}

function getCodegenName(packageName: string): string | undefined {
  const packageJson = readFileSync(path.join('node_modules', packageName, 'package.json'), 'utf8');
  return packageSchema.parse(JSON.parse(packageJson)).codegenConfig?.name;
}

function checkAutolinking(platform: string, packageNames: string[]): void {
  const config = cliConfigSchema.parse(
    JSON.parse(runReactNativeCli(['config', `--platform=${platform}`])),
  );
  const unlinkedNames = packageNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking for platform=${platform} misses: ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: autolinking found ${packageNames.length} libraries`);
}

function checkCodegen(platform: string, packageNames: string[]): void {
  const outputDirectory = path.join('build', 'codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  execFileSync(process.execPath, [
    CODEGEN_SCRIPT_PATH,
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    outputDirectory,
  ]);

  const fileNames = readdirSync(outputDirectory, { recursive: true, withFileTypes: true }).map(
    entry => entry.name,
  );
  const codegenNames = packageNames.flatMap(name => getCodegenName(name) ?? []);
  // Codegen names a directory or a header after each library.
  const missingNames = codegenNames.filter(
    name => !fileNames.includes(name) && !fileNames.includes(`${name}.h`),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Codegen for platform=${platform} has no output for: ${missingNames.join(', ')}`,
    );
  }
  console.log(`${platform}: codegen generated ${codegenNames.length} libraries`);
}

const nativePackageNames = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);
for (const platform of PLATFORMS) {
  checkAutolinking(platform, nativePackageNames);
  checkCodegen(platform, nativePackageNames);
}
