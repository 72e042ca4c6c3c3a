import { buildLeg } from '../../dev/samples/buildRecords';
import { SURVEY_FLIGHT, SURVEY_HELICOPTER } from '../../dev/samples/sampleFleet';
import { captureState } from '../support/captureState';
import { getButton, getField, openPreview, openTile } from '../support/preview';

const SOLVED_LEG = buildLeg({ isVariationManual: false });
const REGION_LEGS = {
  alps: [46.2196, 7.3268, 'LSGS', 46.0293, 7.7533, 'LSEZ'],
  idaho: [44.8888, -116.1011, 'KMYL', 45.1222, -113.882, 'KSMN'],
  nepal: [27.6966, 85.3591, 'VNKT', 27.6869, 86.7297, 'VNLK'],
  fiji: [-18.0433, 178.559, 'NFNA', -17.269, -178.976, 'NFVB'],
};

async function openE6b(page, { leg = SOLVED_LEG, settings, query } = {}) {
  const flights = [{ ...SURVEY_FLIGHT, leg }];
  await openPreview(page, { helicopters: [SURVEY_HELICOPTER], flights, settings }, query);
  await openTile(page, 'E6B');
  await page.getByTestId('base-map').waitFor();
}

captureState('e6b-world', page => openE6b(page, { leg: null }));

captureState('e6b-one-point', async page => {
  await openE6b(page, { leg: null });
  await getButton(page, 'Use my position').click();
});

captureState('e6b-solved', page => openE6b(page));

captureState('e6b-wind-triangle', async page => {
  await openE6b(page);
  await getButton(page, 'Wind triangle').click();
});

captureState('e6b-fuel-rate', async page => {
  await openE6b(page);
  await getButton(page, 'Fuel rate').click();
});

captureState('e6b-wind-exceeds-airspeed', page =>
  openE6b(page, { leg: buildLeg({ tasKt: 100, windKt: 120 }) }),
);

captureState('e6b-fuel-above-burn', page => openE6b(page, { leg: { ...SOLVED_LEG, tasKt: 100 } }));

captureState('e6b-fuel-above-fuel-on-board', page =>
  openE6b(page, { leg: { ...SOLVED_LEG, toLat: 40.7, toLon: -74, toName: undefined } }),
);

captureState('e6b-invalid-entry-keyboard', async page => {
  await openE6b(page, { query: { keyboard: true } });
  await getField(page, 'TAS').fill('200');
});

captureState('e6b-locating', async page => {
  await openE6b(page, { leg: null, query: { location: 'hang' } });
  await getButton(page, 'Use my position').click();
});

captureState('e6b-location-denied', page =>
  openE6b(page, {
    leg: null,
    settings: { hasRequestedLocationPermission: true },
    query: { location: 'refuse' },
  }),
);

captureState('e6b-location-failed', async page => {
  await openE6b(page, { leg: null, query: { location: 'timeout' } });
  await getButton(page, 'Use my position').click();
});

captureState('e6b-coordinate-entry', async page => {
  await openE6b(page);
  await getButton(page, /^Destination,/).click();
  await getField(page, 'Coordinates').fill('610922N 0070816E');
});

for (const [region, ends] of Object.entries(REGION_LEGS)) {
  const [fromLat, fromLon, fromName, toLat, toLon, toName] = ends;
  const leg = { ...SOLVED_LEG, fromLat, fromLon, fromName, toLat, toLon, toName };
  captureState(`e6b-region-${region}`, page => openE6b(page, { leg }));
}
