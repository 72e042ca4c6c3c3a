import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildFlight } from '../../../dev/samples/buildRecords';
import { completeSend, openManifest } from '../../../dev/testing/manifestActions';
import { advanceTime, relaunchApp } from '../../../dev/testing/renderApp';
import { enterText, openTile, pressButton, pressTab } from '../../../dev/testing/userActions';
import { PDF_TIMEOUT_MS } from '../../lib/export/writeAttachments';

async function pressSend(fakeOptions, storedData = {}) {
  const services = await openManifest(storedData, fakeOptions);
  await pressButton('Send');
  return services;
}

test('Send saves and checks a draft first', async () => {
  const { storage } = await pressSend({ pdf: 'hang' }, { flights: [buildFlight()] });

  expect(JSON.parse(storage.entries.get('flight:flight-1')).status).toBe('checked');
});

test('a flight that fails the check goes out as NOT CHECKED and stays draft', async () => {
  const { mail } = await openManifest({ flights: [buildFlight({ fuelTakeoffKg: 0 })] });

  await completeSend();

  expect(mail.calls[0].subject).toContain('NOT CHECKED');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('a double tap opens one composer', async () => {
  const { mail } = await openManifest();
  const sendButton = screen.getByRole('button', { name: 'Send' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await advanceTime();

  expect(mail.calls).toHaveLength(1);
});

describe('PDF', () => {
  test('a failure shows an error and keeps the flight', async () => {
    await pressSend({ pdf: 'fail' });
    expect(screen.getByText('Could not create the PDF')).toBeOnTheScreen();

    await pressButton('Not now');

    expect(screen.getByText('Checked')).toBeOnTheScreen();
  });

  test('a conversion that never finishes times out', async () => {
    await pressSend({ pdf: 'hang' });
    expect(screen.getByText('Preparing the files')).toBeOnTheScreen();

    await advanceTime(PDF_TIMEOUT_MS);

    expect(screen.getByText('Could not create the PDF')).toBeOnTheScreen();
  });

  test('a retry after a failure sends the manifest', async () => {
    const { pdf } = await pressSend({ pdf: 'fail' });
    pdf.behavior = 'succeed';

    await completeSend('Try again');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });
});

describe('without a mail account', () => {
  test('the share sheet gets the same files', async () => {
    const { mail, share } = await pressSend({ mail: 'refuse' });

    await pressButton('Share instead');

    expect(share.calls[0].attachments).toEqual(mail.calls[0].attachments);
  });

  test.each([
    ['Yes, sent', 'Sent'],
    ['Not sent', 'Checked'],
  ])('the answer "%s" after the share sheet gives the status %s', async (answer, status) => {
    await pressSend({ mail: 'refuse' });
    await pressButton('Share instead');

    await pressButton(answer);

    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  test('a share sheet that fails shows an error', async () => {
    await pressSend({ mail: 'refuse', share: 'fail' });

    await pressButton('Share instead');

    expect(screen.getByText('Could not share the files')).toBeOnTheScreen();
  });
});

describe('after a relaunch', () => {
  test('a send whose question was not answered can still be recorded', async () => {
    const services = await pressSend({ mail: 'refuse' });
    await pressButton('Share instead');

    await relaunchApp(services);
    await openTile('Manifest');
    await pressButton('Yes, sent');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('a completed send is not asked about', async () => {
    const services = await openManifest();
    await completeSend();

    await relaunchApp(services);
    await openTile('Manifest');

    expect(screen.queryByText('Was the manifest sent?')).toBeNull();
  });
});

describe('storage failure', () => {
  test('a flight that cannot be saved is not sent', async () => {
    const { mail } = await pressSend({ storage: 'failWrites' });

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(mail.calls).toEqual([]);
  });

  test('a retry of the write after a send does not open the composer again', async () => {
    const { mail, storage } = await openManifest();
    mail.onOpen = () => {
      storage.behavior = 'failWrites';
    };
    await completeSend();
    storage.behavior = 'succeed';

    await pressButton('Try again');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(mail.calls).toHaveLength(1);
  });
});

if (Platform.OS === 'ios') {
  describe('iOS composer', () => {
    test.each(['cancel', 'save'])('%s leaves the flight checked', async behavior => {
      await pressSend({ mail: behavior });

      expect(screen.getByText('Checked')).toBeOnTheScreen();
    });

    test('a saved draft is reported as not sent', async () => {
      await pressSend({ mail: 'save' });

      expect(screen.getByText('Saved in your mail drafts, not sent yet')).toBeOnTheScreen();
    });

    test('a failure shows an error', async () => {
      await pressSend({ mail: 'fail' });

      expect(screen.getByText('Could not send the email')).toBeOnTheScreen();
    });

    test('an edit made while it is open keeps the flight a draft, and the send is stored', async () => {
      const { mail } = await pressSend({ mail: 'hang' });
      await pressTab('Loading');
      await enterText('Pilot', '90');

      mail.closeComposer('sent');
      await advanceTime();

      await pressTab('Manifest');
      expect(screen.getByText('Draft')).toBeOnTheScreen();
      expect(screen.getByText('Sent manifests')).toBeOnTheScreen();
    });
  });
} else {
  describe('Android composer', () => {
    test('the app asks whether the manifest was sent', async () => {
      await pressSend({});

      expect(screen.getByText('Was the manifest sent?')).toBeOnTheScreen();
    });

    test('the answer "Not sent" changes nothing', async () => {
      await pressSend({ mail: 'cancel' });

      await pressButton('Not sent');

      expect(screen.getByText('Checked')).toBeOnTheScreen();
      expect(screen.queryByText('Sent manifests')).toBeNull();
    });

    test('a mail app that does not start leads to the share sheet', async () => {
      await pressSend({ mail: 'fail' });

      expect(screen.getByRole('button', { name: 'Share instead' })).toBeOnTheScreen();
    });
  });
}
