import { screen } from '@testing-library/react-native';
import { completeSend, openManifest } from '../../dev/testing/manifestActions';

test('check 11: the composer carries the PDF and the CSV to the saved recipient', async () => {
  const { mail } = await openManifest({ settings: { recipientEmail: 'ops@example.com' } });

  await completeSend();

  expect(mail.calls).toMatchObject([
    {
      recipients: ['ops@example.com'],
      attachments: [
        { mimeType: 'application/pdf', path: expect.stringMatching(/_Glacier-survey\.pdf$/) },
        { mimeType: 'text/csv', path: expect.stringMatching(/_Glacier-survey\.csv$/) },
      ],
    },
  ]);
});

test('check 11: completing the email changes the status from checked to sent', async () => {
  await openManifest();
  expect(screen.getByText('Checked')).toBeOnTheScreen();

  await completeSend();

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});
