import { screen } from '@testing-library/react-native';
import { buildSampleFleet } from '../../../dev/samples/sampleFleet';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

async function sendBackup(storageBehavior = 'succeed') {
  const settings = { recipientEmail: 'ops@example.com' };
  const services = await renderApp({ ...buildSampleFleet(2), settings });
  await pressButton('Settings');
  services.storage.behavior = storageBehavior;
  await pressButton(/^Email a backup/);
  return services;
}

test('emails one JSON file to the saved recipient', async () => {
  const { mail } = await sendBackup();

  expect(mail.calls).toMatchObject([
    {
      recipients: ['ops@example.com'],
      body: expect.stringContaining('3 helicopters, 6 flights'),
      attachments: [{ mimeType: 'application/json' }],
    },
  ]);
});

test('the emailed backup restores the checked flight on a new phone', async () => {
  const { mail, files } = await sendBackup();
  screen.unmount();
  const { documentPicker } = await renderApp({});
  documentPicker.setFile({ text: files.contents.get(mail.calls[0].attachments[0].path) });

  await pressButton('Settings');
  await pressButton(/^Import a file/);
  await pressButton('Import');
  await pressButton('Back');

  expect(screen.getByText('Glacier survey')).toBeOnTheScreen();
  expect(screen.getByText('Checked')).toBeOnTheScreen();
});

test('Save a backup opens the share sheet on a phone that has a mail account', async () => {
  const { share } = await renderApp(buildSampleFleet(1));
  await pressButton('Settings');

  await pressButton(/^Save a backup/);

  expect(share.calls).toMatchObject([{ attachments: [{ mimeType: 'application/json' }] }]);
});

test('says that the backup is incomplete when reads fail', async () => {
  const { mail } = await sendBackup('failReads');

  expect(mail.calls[0].subject).toContain('incomplete backup');
  expect(screen.getByText('This backup is incomplete')).toBeOnTheScreen();
});

test('sends nothing when the key list cannot be read', async () => {
  const { mail } = await sendBackup('failKeyList');

  expect(mail.calls).toEqual([]);
  expect(screen.getByText('Could not prepare the files')).toBeOnTheScreen();
});
