import { buildFlight, buildLoads } from '../../dev/samples/buildRecords';
import { buildSampleFleet, SURVEY_FLIGHT, SURVEY_HELICOPTER } from '../../dev/samples/sampleFleet';
import { encodeRecord } from '../../src/lib/storage/recordCodec';
import { captureState } from '../support/captureState';
import { getButton, openPreview } from '../support/preview';

const helicopters = [SURVEY_HELICOPTER];

captureState('home-no-helicopter', page => openPreview(page, {}));

captureState('home-no-flight', page => openPreview(page, { helicopters }));

captureState('home-draft', page =>
  openPreview(page, { helicopters, flights: [buildFlight({ hasConfirmedConditions: false })] }),
);

captureState('home-unsaved-edits', page => {
  const flight = { ...SURVEY_FLIGHT, fuelTakeoffKg: 260, status: 'draft' };
  const rawEntries = { 'workingCopy:0': encodeRecord({ flight, invalidEntries: {} }) };
  return openPreview(page, { helicopters, flights: [SURVEY_FLIGHT], rawEntries });
});

captureState('home-checked', page => openPreview(page, buildSampleFleet(16)));

captureState('home-out-of-limits', page => {
  const stations = buildLoads({
    pilot: 104,
    frontLeft: 112,
    rearRight: 96,
    rearInnerRight: 98,
    rearInnerLeft: 94,
    rearLeft: 101,
  });
  return openPreview(page, {
    helicopters,
    flights: [{ ...SURVEY_FLIGHT, stations, status: 'draft' }],
  });
});

captureState('home-sent', page =>
  openPreview(page, { helicopters, flights: [{ ...SURVEY_FLIGHT, status: 'sent' }] }),
);

captureState('home-flight-details', async page => {
  await openPreview(page, buildSampleFleet(1));
  await getButton(page, /^Glacier survey/).click();
});

captureState('home-flight-date', async page => {
  await openPreview(page, buildSampleFleet(1));
  await getButton(page, /^Glacier survey/).click();
  await getButton(page, /^Flight date/).click();
});
