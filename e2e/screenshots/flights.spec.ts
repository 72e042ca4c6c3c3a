import {
  buildSampleFleet,
  LIFTING_FLIGHT,
  SURVEY_FLIGHT,
  TOUR_FLIGHT,
} from '../../dev/samples/sampleFleet';
import { captureState } from '../support/captureState';
import { getButton, getField, openPreview } from '../support/preview';

const { helicopters } = buildSampleFleet(0);
const flights = [
  { ...SURVEY_FLIGHT, createdAt: '2027-01-04T11:00:00.000Z' },
  TOUR_FLIGHT,
  { ...LIFTING_FLIGHT, date: '2027-01-03', status: 'sent' },
  {
    ...SURVEY_FLIGHT,
    id: 'long-name',
    name: 'Tromsø to Værøy with the power line inspection crew',
    date: '2027-01-03',
    pressureAltitudeFt: 1500,
  },
  {
    ...LIFTING_FLIGHT,
    id: 'heavy',
    name: 'Hut supplies',
    date: '2026-12-29',
    hookLoadKg: 1300,
    status: 'draft',
  },
  { ...TOUR_FLIGHT, id: 'sunset', name: 'Sunset tour', date: '2026-12-29', status: 'sent' },
];

async function openFlights(page, storedData = { helicopters, flights }) {
  await page.clock.setSystemTime(new Date(2027, 0, 4, 12));
  await openPreview(page, storedData);
  await getButton(page, /^Flights,/).click();
}

captureState('flights-empty', page => openFlights(page, { helicopters }));

// Each delayed read returns 500 flights, so that 6,000 outlast the capture.
captureState('flights-loading', async page => {
  await openPreview(page, null, { sampleDays: 2000, storage: 'delay' });
  await getButton(page, /^Flights,/).click();
});

captureState('flights-list', page => openFlights(page));

captureState('flights-no-match', async page => {
  await openFlights(page);
  await getField(page, 'Search flights').fill('Heliski');
});

captureState('flights-row-actions', async page => {
  await openFlights(page);
  await getButton(page, 'Actions for Glacier survey').click();
});

captureState('flights-confirm-delete', async page => {
  await openFlights(page);
  await getButton(page, 'Actions for Glacier survey').click();
  await getButton(page, 'Delete').click();
});

captureState('flights-unreadable-records', page =>
  openFlights(page, {
    helicopters,
    flights,
    rawEntries: { 'flight:damaged': '{', [`helicopter:${TOUR_FLIGHT.helicopterId}`]: '{' },
  }),
);

captureState('flights-read-failed', page =>
  openFlights(page, { helicopters, rawEntries: { 'flight:damaged': '{' } }),
);
