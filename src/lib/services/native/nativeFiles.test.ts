import { mkdir, readdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { nativeFiles } from './nativeFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('uses the caches directory, which both file providers cover', () => {
  expect(nativeFiles.cacheDirectory).toBe('/cache');
});

test('creates a directory', async () => {
  await nativeFiles.createDirectory('/cache/exports/1');

  expect(mkdir).toHaveBeenCalledWith('/cache/exports/1');
});

test('lists child names', async () => {
  readdir.mockResolvedValue(['1', '2']);

  expect(await nativeFiles.listDirectory('/cache/exports')).toEqual(['1', '2']);
});

test('writes text as UTF-8', async () => {
  await nativeFiles.writeTextFile('/cache/a.csv', 'Kåpe');

  expect(writeFile).toHaveBeenCalledWith('/cache/a.csv', 'Kåpe', 'utf8');
});

test('rejects when the write fails', async () => {
  writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(nativeFiles.writeTextFile('/cache/a.csv', '')).rejects.toThrow('ENOSPC');
});

test('removes a directory with the recursive unlink', async () => {
  await nativeFiles.removeDirectory('/cache/exports');

  expect(unlink).toHaveBeenCalledWith('/cache/exports');
});
