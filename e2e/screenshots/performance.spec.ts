import { buildLoads } from '../../dev/samples/buildRecords';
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

const buildData = (helicopter, flight) => ({ helicopters: [helicopter], flights: [flight] });
const buildSurvey = (overrides = {}) =>
  buildData(SURVEY_HELICOPTER, { ...SURVEY_FLIGHT, ...overrides });

const FLIGHT_STATES = {
  green: buildSurvey({ pressureAltitudeFt: 6000 }),
  amber: buildSurvey(),
  red: buildSurvey({ pressureAltitudeFt: 12500, oatC: 18, hasHighElectricalLoad: true }),
  'out-of-chart': buildSurvey({ pressureAltitudeFt: 8000, oatC: 40 }),
  'at-least': buildSurvey({
    stations: buildLoads({ pilot: 84, frontLeft: 70 }),
    fuelTakeoffKg: 220,
    pressureAltitudeFt: -300,
    oatC: 22,
  }),
  'no-hover': buildData(LIFTING_HELICOPTER, {
    ...LIFTING_FLIGHT,
    hookLoadKg: 1180,
    pressureAltitudeFt: 500,
    oatC: 45,
  }),
  'hook-load': buildData(LIFTING_HELICOPTER, LIFTING_FLIGHT),
  imperial: buildData(TOUR_HELICOPTER, TOUR_FLIGHT),
};
const TABS = { results: 'Results', ceiling: 'OGE ceiling', hover: 'Hover chart' };
const WORKED_RESULTS = {
  ige: 'IGE max weight',
  ceiling: 'OGE ceiling',
  'corrected-weight': 'Corrected weight',
  climb: 'Rate of climb',
  fuel: 'Fuel consumption',
};

async function openPerformance(page, storedData = buildSurvey(), query = {}) {
  await openPreview(page, storedData, query);
  await openTile(page, 'Performance');
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

for (const [stateName, storedData] of Object.entries(FLIGHT_STATES)) {
  for (const [tabId, tabName] of Object.entries(TABS)) {
    captureState(`performance-${tabId}-${stateName}`, async page => {
      await openPerformance(page, storedData);
      await openTab(page, tabName);
    });
  }
}

for (const [resultId, title] of Object.entries(WORKED_RESULTS)) {
  captureState(`performance-worked-${resultId}`, async page => {
    await openPerformance(page, buildSurvey({ timeToHoverMin: 30, hasHighElectricalLoad: true }));
    await getButton(page, new RegExp(`^${title},`)).click();
  });
}

captureState('performance-new-flight', page => openPerformance(page, buildSurvey(FLIGHT_DEFAULTS)));

captureState('performance-hover-ige', async page => {
  await openPerformance(page);
  await openTab(page, TABS.hover);
  await page.getByRole('radio', { name: 'IGE' }).click();
});

captureState('performance-payload-table', async page => {
  await openPerformance(page, buildSurvey({ pressureAltitudeFt: 9500, oatC: 20 }));
  await openTab(page, TABS.hover);
  await page.getByText('Tap a cell').scrollIntoViewIfNeeded();
});

captureState('performance-options', async page => {
  await openPerformance(page);
  await page.getByRole('switch', { name: 'Heating on' }).click();
});

captureState('performance-invalid-entry', async page => {
  await openPerformance(page, buildSurvey(), { keyboard: 'true' });
  await getField(page, 'Time to hover point').fill('3o');
});

captureState('performance-invalid-entry-graph', async page => {
  await openPerformance(page);
  await getField(page, 'Time to hover point').fill('3o');
  await openTab(page, TABS.ceiling);
});

captureState('performance-typed-altitude', async page => {
  await openPerformance(page, buildSurvey(), { keyboard: 'true' });
  await getButton(page, /^Pressure altitude,/).click();
  await getField(page, 'Pressure altitude').fill('7,240');
});

captureState('performance-elevation-qnh', async page => {
  await openPerformance(page, buildSurvey(), { keyboard: 'true' });
  await getButton(page, 'Elevation + QNH').click();
  await getField(page, 'Site elevation').fill('7240');
  await getField(page, 'QNH').fill('998');
});

captureState('performance-forecast-offline', page =>
  openPerformance(page, buildSurvey(), { forecast: 'succeed', connectivity: 'offline' }),
);

captureState('performance-forecast-loading', async page => {
  await openPerformance(page, buildSurvey(), { forecast: 'succeed', location: 'hang' });
  await getButton(page, 'Fill from forecast').click();
});

captureState('performance-forecast-failed', async page => {
  await openPerformance(page, buildSurvey(), { forecast: 'fail' });
  await getButton(page, 'Fill from forecast').click();
});
