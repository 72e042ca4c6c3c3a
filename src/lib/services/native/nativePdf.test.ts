import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { nativePdf } from './nativePdf';

jest.mock('@dr.pogodin/react-native-fs', () => ({ moveFile: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const request = { html: '<p>Manifest</p>', pageSize: 'a4', outputPath: '/cache/1/LN-OZZ.pdf' };

async function getConversionOptions(overrides = {}) {
  await nativePdf.createPdf({ ...request, ...overrides });
  return generatePDF.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  generatePDF.mockResolvedValue({ filePath: '/temporary/4F2A.pdf', numberOfPages: '1' });
});

test('moves the converted file to outputPath', async () => {
  expect(await nativePdf.createPdf(request)).toEqual({ kind: 'created' });
  expect(moveFile).toHaveBeenCalledWith('/temporary/4F2A.pdf', '/cache/1/LN-OZZ.pdf');
});

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
])('converts pageSize=%s to %i by %i points', async (pageSize, width, height) => {
  expect(await getConversionOptions({ pageSize })).toMatchObject({ width, height });
});

test.each(['directory', 'fileName'])('omits the %s option', async optionName => {
  expect(await getConversionOptions()).not.toHaveProperty(optionName);
});

test('overrides the default iOS padding and off-white background', async () => {
  expect(await getConversionOptions()).toMatchObject({ padding: 28, bgColor: '#FFFFFF' });
});

test('adds @page margins on Android only', async () => {
  const { html } = await getConversionOptions();

  expect(html).toBe(
    Platform.select({
      ios: '<p>Manifest</p>',
      android: '<p>Manifest</p><style>@page { margin: 28pt; }</style>',
    }),
  );
});

test('returns failed when the conversion rejects', async () => {
  generatePDF.mockRejectedValue({ code: 'CONVERSION_IN_PROGRESS' });

  expect(await nativePdf.createPdf(request)).toEqual({ kind: 'failed' });
});

test('returns failed when the conversion resolves without writing a file', async () => {
  moveFile.mockRejectedValue({ code: 'ENOENT' });

  expect(await nativePdf.createPdf(request)).toEqual({ kind: 'failed' });
});
