import { exists } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Mailer from 'react-native-mail';
import { nativeMail } from './nativeMail';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: jest.fn() }));
jest.mock('react-native-mail', () => ({ mail: jest.fn() }));

const message = {
  recipients: ['ops@example.com'],
  subject: 'Load manifest',
  body: 'In limits',
  attachments: [
    { path: '/cache/1/LN-OZZ.pdf', mimeType: 'application/pdf' },
    { path: '/cache/1/LN-OZZ.csv', mimeType: 'text/csv' },
  ],
};

function composeWithCallback(error, event) {
  Mailer.mail.mockImplementation((_options, callback) => callback(error, event));
  return nativeMail.composeMail(message);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  exists.mockResolvedValue(true);
});

test('passes each attachment with a plain path, a MIME type and a name with its extension', async () => {
  await composeWithCallback(null, 'sent');

  expect(Mailer.mail.mock.lastCall[0]).toEqual({
    ...message,
    attachments: [
      { path: '/cache/1/LN-OZZ.pdf', mimeType: 'application/pdf', name: 'LN-OZZ.pdf' },
      { path: '/cache/1/LN-OZZ.csv', mimeType: 'text/csv', name: 'LN-OZZ.csv' },
    ],
  });
});

test.each(Platform.select({ ios: ['sent', 'saved', 'cancelled'], android: ['opened'] }))(
  'returns event=%s',
  async event => {
    expect(await composeWithCallback(null, event)).toEqual({ kind: event });
  },
);

test.each(Platform.select({ ios: ['not_available'], android: ['not_available', 'error'] }))(
  'returns unavailable for error=%s',
  async error => {
    expect(await composeWithCallback(error)).toEqual({ kind: 'unavailable' });
  },
);

test.each(Platform.select({ ios: ['failed', 'error'], android: ['not_found'] }))(
  'returns failed for error=%s',
  async error => {
    expect(await composeWithCallback(error)).toEqual({ kind: 'failed' });
  },
);

test('returns failed for an unknown event', async () => {
  expect(await composeWithCallback(null, 'queued')).toEqual({ kind: 'failed' });
});

test('does not open the composer when an attachment is missing', async () => {
  exists.mockImplementation(async path => path.endsWith('.pdf'));

  expect(await composeWithCallback(null, 'sent')).toEqual({ kind: 'failed' });
  expect(Mailer.mail).not.toHaveBeenCalled();
});

test('returns failed when the library throws', async () => {
  Mailer.mail.mockImplementation(() => {
    throw new TypeError('RNMail is not linked');
  });

  expect(await nativeMail.composeMail(message)).toEqual({ kind: 'failed' });
});
