import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { sendFiles } from './sendFiles';

const MESSAGE = {
  subject: 'Subject',
  body: 'Body',
  files: [
    { format: 'pdf', baseName: 'name', html: '<p>Text</p>', pageSize: 'a4' },
    { format: 'csv', baseName: 'name', text: 'A,B' },
  ],
};

function sendMessage(services, overrides = {}) {
  const options = { recipientEmail: '', onPrepared: () => {}, confirmShare: async () => true };
  return sendFiles(services, MESSAGE, { ...options, ...overrides });
}

test.each([
  [{ platform: 'ios', mail: 'succeed' }, { kind: 'sent' }],
  [{ platform: 'ios', mail: 'save' }, { kind: 'saved' }],
  [{ platform: 'ios', mail: 'cancel' }, { kind: 'cancelled' }],
  [
    { platform: 'ios', mail: 'fail' },
    { kind: 'failed', step: 'mail' },
  ],
  [{ platform: 'android', mail: 'succeed' }, { kind: 'unknown' }],
  [{ mail: 'refuse' }, { kind: 'unknown' }],
  [
    { mail: 'refuse', share: 'fail' },
    { kind: 'failed', step: 'share' },
  ],
  [{ pdf: 'fail' }, { kind: 'failed', step: 'pdf' }],
  [{ files: 'fail' }, { kind: 'failed', step: 'files' }],
])('with %j the outcome is %j', async (fakeOptions, expected) => {
  expect(await sendMessage(createFakeServices(fakeOptions))).toEqual(expected);
});

test('passes no recipient when no address is saved', async () => {
  const services = createFakeServices();

  await sendMessage(services);

  expect(services.mail.calls[0].recipients).toEqual([]);
});

test('does not overwrite the files of an earlier export', async () => {
  const services = createFakeServices();

  await sendMessage(services);
  await sendMessage(services);

  expect(services.files.contents.size).toBe(4);
});

test('does not open the share sheet when the user declines it', async () => {
  const services = createFakeServices({ mail: 'refuse' });

  await sendMessage(services, { confirmShare: async () => false });

  expect(services.share.calls).toEqual([]);
});
