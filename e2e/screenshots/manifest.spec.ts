import { buildManifest, buildSentManifest } from '../../dev/samples/buildSentManifest';
import {
  LIFTING_FLIGHT,
  LIFTING_HELICOPTER,
  SURVEY_HELICOPTER,
  TOUR_FLIGHT,
  TOUR_HELICOPTER,
} from '../../dev/samples/sampleFleet';
import { encodeRecord } from '../../src/lib/storage/recordCodec';
import { getSentManifestKey } from '../../src/lib/storage/sentManifestKeys';
import { captureState } from '../support/captureState';
import { NAMED_FLIGHT, OVERLOADED_FLIGHT } from '../support/manifestPdf';
import { getButton, openPreview, openTile } from '../support/preview';

async function openManifest(page, storedData = {}, query = {}) {
  const defaults = {
    helicopters: [SURVEY_HELICOPTER],
    flights: [NAMED_FLIGHT],
    settings: { recipientEmail: 'ops@example.com' },
  };
  await openPreview(page, { ...defaults, ...storedData }, query);
  await openTile(page, 'Manifest');
}

async function pressSend(page, query) {
  await openManifest(page, {}, query);
  await getButton(page, 'Send').click();
}

function scrollToSection(page, title) {
  return page
    .getByRole('heading', { name: title, exact: true })
    .evaluate(heading => heading.scrollIntoView());
}

function openSentFlight(page) {
  const sentManifest = buildSentManifest({
    manifest: buildManifest(SURVEY_HELICOPTER, NAMED_FLIGHT),
  });
  return openManifest(page, {
    flights: [{ ...NAMED_FLIGHT, status: 'sent' }],
    rawEntries: { [getSentManifestKey(sentManifest)]: encodeRecord(sentManifest) },
  });
}

captureState('manifest-checked', page => openManifest(page));

captureState('manifest-loads', async page => {
  await openManifest(page);
  await scrollToSection(page, 'Crew and loads');
});

captureState('manifest-imperial-performance', async page => {
  await openManifest(page, { helicopters: [TOUR_HELICOPTER], flights: [TOUR_FLIGHT] });
  await scrollToSection(page, 'Performance');
});

captureState('manifest-hook-load', async page => {
  await openManifest(page, { helicopters: [LIFTING_HELICOPTER], flights: [LIFTING_FLIGHT] });
  await scrollToSection(page, 'Weight and CG');
});

captureState('manifest-not-checked', page => openManifest(page, { flights: [OVERLOADED_FLIGHT] }));

captureState('manifest-unconfirmed', page => {
  const changes = { pressureAltitudeFt: 0, oatC: 15, hasConfirmedConditions: false };
  return openManifest(page, { flights: [{ ...NAMED_FLIGHT, ...changes, status: 'draft' }] });
});

captureState('manifest-invalid-entry', page => {
  const workingCopy = {
    flight: { ...NAMED_FLIGHT, status: 'draft' },
    invalidEntries: { pilot: { label: 'Pilot', text: '8o', message: 'Enter a number' } },
  };
  return openManifest(page, { rawEntries: { 'workingCopy:0': encodeRecord(workingCopy) } });
});

captureState('manifest-preparing', page => pressSend(page, { pdf: 'hang' }));

captureState('manifest-pdf-failed', page => pressSend(page, { pdf: 'fail' }));

captureState('manifest-no-mail-account', page => pressSend(page, { mail: 'refuse' }));

captureState('manifest-was-it-sent', page =>
  pressSend(page, { platform: 'android', mail: 'succeed' }),
);

captureState('manifest-sent', openSentFlight);

captureState('manifest-stored-copy', async page => {
  await openSentFlight(page);
  await getButton(page, /^Sent 4 Jan/).click();
});
