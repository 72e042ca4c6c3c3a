import { screen } from '@testing-library/react-native';
import {
  buildEquipmentItem,
  buildFlight,
  buildHelicopter,
} from '../../../dev/samples/buildRecords';
import { buildSentManifest } from '../../../dev/samples/buildSentManifest';
import { completeSend, openManifest } from '../../../dev/testing/manifestActions';
import { enterText, pressButton, pressTab } from '../../../dev/testing/userActions';
import { encodeRecord } from '../../lib/storage/recordCodec';
import { getSentManifestKey } from '../../lib/storage/sentManifestKeys';

const SENT_ROW_PATTERN = /^Sent .* UTC/;

test('a flight that fails the check is marked NOT CHECKED, with the reason', async () => {
  await openManifest({ flights: [buildFlight({ fuelTakeoffKg: 0 })] });

  expect(screen.getByText('NOT CHECKED')).toBeOnTheScreen();
  expect(screen.getByText('No fuel on board')).toBeOnTheScreen();
});

test('one tap confirms the conditions', async () => {
  await openManifest({ flights: [buildFlight({ hasConfirmedConditions: false })] });
  expect(screen.getByText('NOT CHECKED')).toBeOnTheScreen();

  await pressButton('Confirm 0 ft, +15 °C');

  expect(screen.queryByText('NOT CHECKED')).toBeNull();
});

test('an invalid entry replaces the figures and Send', async () => {
  await openManifest();
  await pressTab('Loading');
  await enterText('Pilot', '8o');

  await pressTab('Manifest');

  expect(screen.getByText('Correct this to see the manifest')).toBeOnTheScreen();
  expect(screen.queryByText('In limits')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('markup and formulas in names are shown as typed', async () => {
  await openManifest({
    helicopters: [buildHelicopter({ equipment: [buildEquipmentItem({ name: '=1+1, "Kåpe"' })] })],
    flights: [buildFlight({ name: '<img src=x onerror=alert(1)>' })],
  });

  expect(screen.getByText('<img src=x onerror=alert(1)>')).toBeOnTheScreen();
  expect(screen.getByText('=1+1, "Kåpe"')).toBeOnTheScreen();
});

test('every send is listed', async () => {
  await openManifest();

  await completeSend();
  await completeSend();

  expect(screen.getAllByRole('button', { name: SENT_ROW_PATTERN })).toHaveLength(2);
});

test('an unreadable sent manifest is reported', async () => {
  await openManifest({ rawEntries: { 'manifest:flight-1:corrupt': '{' } });

  expect(screen.getByText('Some sent manifests could not be read')).toBeOnTheScreen();
});

describe('after the helicopter of a sent flight is reweighed from 1,200 to 1,250 kg', () => {
  function openReweighedFlight() {
    const sentManifest = buildSentManifest();
    const checkedHelicopterUpdatedAt = buildHelicopter().updatedAt;
    return openManifest({
      helicopters: [
        buildHelicopter({ basicEmptyWeightKg: 1250, updatedAt: '2027-02-01T08:00:00.000Z' }),
      ],
      flights: [buildFlight({ status: 'sent', checkedHelicopterUpdatedAt })],
      rawEntries: { [getSentManifestKey(sentManifest)]: encodeRecord(sentManifest) },
    });
  }

  test('the preview says that it uses the new data', async () => {
    await openReweighedFlight();

    expect(screen.getByText(/This preview uses the new data/)).toBeOnTheScreen();
    expect(screen.getByText('1,250.0 kg')).toBeOnTheScreen();
  });

  test('the sent manifest shows the old weight', async () => {
    await openReweighedFlight();

    await pressButton(SENT_ROW_PATTERN);

    expect(screen.getByText('1,200.0 kg')).toBeOnTheScreen();
  });

  test('Resend attaches the manifest as it was sent', async () => {
    const { mail, files } = await openReweighedFlight();
    await pressButton(SENT_ROW_PATTERN);

    await completeSend('Resend');

    const [, csv] = mail.calls[0].attachments;
    expect(files.contents.get(csv.path)).toContain('Basic empty weight,1200,kg');
  });

  test('a resend is listed on return to the Manifest screen', async () => {
    await openReweighedFlight();
    await pressButton(SENT_ROW_PATTERN);
    await completeSend('Resend');

    await pressButton('Back');

    expect(screen.getAllByRole('button', { name: SENT_ROW_PATTERN })).toHaveLength(2);
  });

  test('a sent manifest that fails to load says so', async () => {
    const { storage } = await openReweighedFlight();
    storage.behavior = 'failReads';

    await pressButton(SENT_ROW_PATTERN);

    expect(screen.getByText('Could not open this manifest')).toBeOnTheScreen();
  });
});
