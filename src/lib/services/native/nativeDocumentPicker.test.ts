import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));

const MAX_SIZE_BYTES = 100;

function setFileSize({ reportedBytes, actualBytes }) {
  pick.mockResolvedValue([{ uri: 'content://files/7', name: 'Kåpe 1.json', size: reportedBytes }]);
  stat.mockResolvedValue({ size: actualBytes });
}

function pickTextFile() {
  return nativeDocumentPicker.pickTextFile(MAX_SIZE_BYTES);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setFileSize({ reportedBytes: 2, actualBytes: 2 });
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => [
    { status: 'success', localUri: encodeURI(`file:///cache/4F2A/${fileName}`) },
  ]);
  readFile.mockResolvedValue('{}');
});

test('returns the text and the original file name', async () => {
  expect(await pickTextFile()).toEqual({ kind: 'picked', fileName: 'Kåpe 1.json', text: '{}' });
});

test('allows every file type', async () => {
  await pickTextFile();

  expect(pick).toHaveBeenCalledWith({ type: ['*/*'] });
});

test('reads a copy whose URI needs no percent-decoding', async () => {
  await pickTextFile();

  expect(readFile).toHaveBeenCalledWith('file:///cache/4F2A/import.json', 'utf8');
});

test('accepts a file of exactly maxSizeBytes', async () => {
  setFileSize({ reportedBytes: 100, actualBytes: 100 });

  expect(await pickTextFile()).toMatchObject({ kind: 'picked' });
});

test('does not copy a file whose reported size exceeds maxSizeBytes', async () => {
  setFileSize({ reportedBytes: 101, actualBytes: 101 });

  expect(await pickTextFile()).toEqual({ kind: 'tooLarge', sizeBytes: 101 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test.each([null, 0])(
  'does not read an oversized file whose reported size is %s',
  async reportedBytes => {
    setFileSize({ reportedBytes, actualBytes: 101 });

    expect(await pickTextFile()).toEqual({ kind: 'tooLarge', sizeBytes: 101 });
    expect(readFile).not.toHaveBeenCalled();
  },
);

test.each([
  ['OPERATION_CANCELED', 'cancelled'],
  ['ASYNC_OP_IN_PROGRESS', 'failed'],
])('maps a rejection with code=%s to %s', async (code, kind) => {
  pick.mockRejectedValue({ code });

  expect(await pickTextFile()).toEqual({ kind });
});

test('returns failed when the copy resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

  expect(await pickTextFile()).toEqual({ kind: 'failed' });
});

test('removes the copy even when the read fails', async () => {
  readFile.mockRejectedValue(new Error('EIO'));

  expect(await pickTextFile()).toEqual({ kind: 'failed' });
  expect(unlink).toHaveBeenCalledWith('file:///cache/4F2A');
});

test('returns the text even when the copy cannot be removed', async () => {
  unlink.mockRejectedValue(new Error('EIO'));

  expect(await pickTextFile()).toMatchObject({ kind: 'picked' });
});
