import { exists } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { nativeShare } from './nativeShare';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const message = {
  recipients: ['ops@example.com'],
  subject: 'Load manifest',
  body: 'In limits',
  attachments: [
    { path: '/cache/1/LN-OZZ.pdf', mimeType: 'application/pdf' },
    { path: '/cache/1/LN-OZZ.csv', mimeType: 'text/csv' },
  ],
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  exists.mockResolvedValue(true);
});

test('passes file URLs, without filenames or type', async () => {
  await nativeShare.shareAttachments(message);

  expect(Share.open).toHaveBeenCalledWith({
    urls: ['file:///cache/1/LN-OZZ.pdf', 'file:///cache/1/LN-OZZ.csv'],
    subject: 'Load manifest',
    email: 'ops@example.com',
    failOnCancel: false,
  });
});

test.each([
  { success: true, message: 'com.apple.UIKit.activity.CopyToPasteboard' },
  { success: false, dismissedAction: true, message: 'CANCELED' },
])('returns closed for message=$message', async result => {
  Share.open.mockResolvedValue(result);

  expect(await nativeShare.shareAttachments(message)).toEqual({ kind: 'closed' });
});

test('returns failed when the library rejects', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  expect(await nativeShare.shareAttachments(message)).toEqual({ kind: 'failed' });
});

test('does not open the sheet without attachments', async () => {
  const result = await nativeShare.shareAttachments({ ...message, attachments: [] });

  expect(result).toEqual({ kind: 'failed' });
  expect(Share.open).not.toHaveBeenCalled();
});

test('does not open the sheet when an attachment is missing', async () => {
  exists.mockResolvedValue(false);

  expect(await nativeShare.shareAttachments(message)).toEqual({ kind: 'failed' });
  expect(Share.open).not.toHaveBeenCalled();
});
