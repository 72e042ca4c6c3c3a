import { createFakeServices } from './createFakeServices';

const message = { recipients: [], subject: 'Load manifest', body: '', attachments: [] };

test.each([
  ['ios', 'succeed', 'sent'],
  ['ios', 'cancel', 'cancelled'],
  ['ios', 'refuse', 'unavailable'],
  ['android', 'succeed', 'opened'],
  ['android', 'cancel', 'opened'],
  ['android', 'fail', 'unavailable'],
])('on %s, behavior=%s returns %s', async (platform, behavior, kind) => {
  const { mail } = createFakeServices({ platform, mail: behavior });

  expect(await mail.composeMail(message)).toEqual({ kind });
});

test('resolves an open composer with the outcome passed to closeComposer', async () => {
  const { mail } = createFakeServices({ mail: 'hang' });
  const pendingResult = mail.composeMail(message);

  mail.closeComposer('saved');

  expect(await pendingResult).toEqual({ kind: 'saved' });
});

test('fails for an attachment that was never written', async () => {
  const attachments = [{ path: '/cache/missing.pdf', mimeType: 'application/pdf' }];

  const result = await createFakeServices().mail.composeMail({ ...message, attachments });

  expect(result).toEqual({ kind: 'failed' });
});
