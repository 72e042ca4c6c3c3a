import { buildFlight, buildHelicopter, buildLoads } from '../../dev/samples/buildRecords';
import { FORWARD_CG_FLIGHT, FORWARD_CG_HELICOPTER } from '../../dev/samples/forwardCgExample';
import {
  LIFTING_FLIGHT,
  LIFTING_HELICOPTER,
  SURVEY_FLIGHT,
  SURVEY_HELICOPTER,
  TOUR_FLIGHT,
  TOUR_HELICOPTER,
} from '../../dev/samples/sampleFleet';
import { FLIGHT_DEFAULTS } from '../../src/lib/records/flight';
import { captureState } from '../support/captureState';
import { getButton, getField, openPreview, openTile } from '../support/preview';

async function openLoading(page, helicopter, flight, query = {}) {
  await openPreview(page, { helicopters: [helicopter], flights: [flight] }, query);
  await openTile(page, 'Loading');
}

function openSurvey(page, flightChanges = {}, query = {}) {
  return openLoading(page, SURVEY_HELICOPTER, { ...SURVEY_FLIGHT, ...flightChanges }, query);
}

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

captureState('loading-new', page => openSurvey(page, FLIGHT_DEFAULTS));

captureState('loading-in-limits', page => openSurvey(page, { pressureAltitudeFt: 4000 }));

captureState('loading-caution', page => openSurvey(page));

captureState('loading-violations', page =>
  openSurvey(page, {
    stations: buildLoads({
      pilot: 104,
      frontLeft: 112,
      rearRight: 96,
      rearInnerRight: 98,
      rearInnerLeft: 94,
      rearLeft: 101,
      leftHold: 135,
    }),
  }),
);

captureState('loading-invalid-entry', async page => {
  await openSurvey(page);
  await getField(page, 'Pilot').fill('13l0');
});

captureState('loading-keyboard-open', async page => {
  await openSurvey(page, {}, { keyboard: 'true' });
  await getButton(page, /^Rear left:/).click();
});

captureState('loading-hook-load', page => openLoading(page, LIFTING_HELICOPTER, LIFTING_FLIGHT));

captureState('loading-fuel-unconfirmed', async page => {
  await openLoading(page, LIFTING_HELICOPTER, { ...LIFTING_FLIGHT, hasConfirmedConditions: false });
  await scrollToTop(page.getByRole('heading', { name: 'Fuel' }));
});

captureState('loading-seating-proposal', async page => {
  const stations = buildLoads({
    pilot: 104,
    frontLeft: 118,
    rearRight: 96,
    rearInnerRight: 62,
    rearInnerLeft: 94,
    rearLeft: 101,
    leftHold: 38,
  });
  await openSurvey(page, { stations, pressureAltitudeFt: 2000 });
  await getButton(page, 'Apply').waitFor();
});

captureState('loading-ballast-applied', async page => {
  await openLoading(page, FORWARD_CG_HELICOPTER, FORWARD_CG_FLIGHT);
  await getButton(page, 'Apply').click();
});

captureState('loading-imperial', page => openLoading(page, TOUR_HELICOPTER, TOUR_FLIGHT));

captureState('loading-heavy-landing', page => {
  const helicopter = buildHelicopter({
    basicEmptyWeightKg: 1500,
    hasIncreasedGrossWeight: true,
    rearSeatLayout: 'three',
  });
  const weightsKg = { pilot: 70, frontLeft: 140, benchLeft: 200, leftHold: 120, rearHold: 40 };
  const stations = buildLoads(weightsKg, helicopter);
  return openLoading(
    page,
    helicopter,
    buildFlight({ stations, fuelTakeoffKg: 260, fuelBurnKg: 60 }),
  );
});

captureState('loading-seat-swap', async page => {
  await openSurvey(page);
  await getButton(page, 'Swap seats').click();
  await getButton(page, /^Front passenger:/).click();
});

captureState('loading-name-and-arms', async page => {
  await openSurvey(page);
  await getButton(page, 'Name and arms of Front passenger').click();
  await getField(page, 'Name').fill('Guest A');
  await getField(page, 'Longitudinal arm').fill('1.62');
});

captureState('loading-removed-stations', async page => {
  const helicopter = { ...SURVEY_HELICOPTER, rearSeatLayout: 'three' };
  await openLoading(page, helicopter, SURVEY_FLIGHT);
  await scrollToTop(getButton(page, 'Name and arms of Pilot'));
});

captureState('loading-moment-table', async page => {
  await openSurvey(page);
  await getButton(page, 'Moment table').click();
  await scrollToTop(getButton(page, 'Moment table'));
});

captureState('loading-next-rotation', async page => {
  await openSurvey(page);
  await getButton(page, 'Next rotation').click();
});
