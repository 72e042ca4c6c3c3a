import path from 'node:path';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

function getBinaryPath(packageDirectory: string, commandName: string): string {
  const binaryDirectory = BINARY_DIRECTORIES[process.platform];
  if (!binaryDirectory) {
    throw new Error(`${commandName} has no binary for platform=${process.platform}`);
  }
  const fileName = process.platform === 'win32' ? `${commandName}.exe` : commandName;
  return path.resolve('node_modules', packageDirectory, binaryDirectory, fileName);
}

/** Returns the standalone Hermes VM, which is older and slower than React Native's. */
export function getHermesVmPath(): string {
  return getBinaryPath('hermes-engine-cli', 'hermes');
}

/** Returns the bytecode compiler that React Native's release builds use. */
export function getHermesCompilerPath(): string {
  return getBinaryPath('hermes-compiler/hermesc', 'hermesc');
}
