import {
  CachesDirectoryPath,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileService } from '../fileService';

export const nativeFiles: FileService = {
  cacheDirectory: CachesDirectoryPath,
  createDirectory: path => mkdir(path),
  listDirectory: path => readdir(path),
  writeTextFile: (path, text) => writeFile(path, text, 'utf8'),
  removeDirectory: path => unlink(path),
};
