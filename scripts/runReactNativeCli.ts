import { execFileSync } from 'node:child_process';

/** Returns the command's standard output. Throws when it exits with a non-zero status. */
export function runReactNativeCli(args: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
