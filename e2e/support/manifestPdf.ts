import { range } from 'es-toolkit';
import { buildEquipmentItem, buildLeg, buildLoads } from '../../dev/samples/buildRecords';
import { buildManifest } from '../../dev/samples/buildSentManifest';
import {
  LIFTING_FLIGHT,
  LIFTING_HELICOPTER,
  SURVEY_FLIGHT,
  SURVEY_HELICOPTER,
  TOUR_FLIGHT,
  TOUR_HELICOPTER,
} from '../../dev/samples/sampleFleet';
import { createManifestMessage } from '../../src/lib/manifest/createManifestMessage';
import { PAGE_MARGIN_PT } from '../../src/lib/services/pdfService';

const OCCUPANT_NAMES = { pilot: 'Pilot 1', frontLeft: 'Guest A', rearRight: 'Guest B' };

/** The survey flight with named occupants and one edited arm. */
export const NAMED_FLIGHT = {
  ...SURVEY_FLIGHT,
  stations: SURVEY_FLIGHT.stations.map(load =>
    load.stationId === 'rearHold'
      ? { ...load, armLongM: 4.5, hasDefaultArms: false }
      : { ...load, occupantName: OCCUPANT_NAMES[load.stationId] },
  ),
};

export const OVERLOADED_FLIGHT = {
  ...SURVEY_FLIGHT,
  stations: buildLoads({
    pilot: 104,
    frontLeft: 112,
    rearRight: 96,
    rearInnerRight: 98,
    rearLeft: 101,
    rightHold: 125,
  }),
  status: 'draft',
};

const FORTY_ITEMS = range(40).map(index =>
  buildEquipmentItem({
    id: `item-${index}`,
    name: `Equipment item ${index + 1}`,
    weightKg: 0.3,
    armLongM: 3 + index / 40,
  }),
);

export const SAMPLE_MANIFESTS = {
  metric: buildManifest(SURVEY_HELICOPTER, NAMED_FLIGHT),
  imperial: buildManifest(
    { ...TOUR_HELICOPTER, equipment: SURVEY_HELICOPTER.equipment },
    { ...TOUR_FLIGHT, leg: buildLeg() },
  ),
  'not-checked': buildManifest(SURVEY_HELICOPTER, { ...OVERLOADED_FLIGHT, oatC: 35 }),
  'hook-load': buildManifest(
    { ...LIFTING_HELICOPTER, hoverReserveKg: 20 },
    { ...LIFTING_FLIGHT, isSandFilterOperating: true, pressureAltitudeFt: 5000 },
  ),
  'forty-items': buildManifest({ ...SURVEY_HELICOPTER, equipment: FORTY_ITEMS }, NAMED_FLIGHT),
};

/** Prints manifest as the Android adapter does, and returns the bytes of the PDF. */
export async function printManifest(page, manifest, outputPath = undefined) {
  const [{ html, pageSize }] = createManifestMessage(manifest).files;
  await page.setContent(html);
  await page.addStyleTag({ content: `@page { margin: ${PAGE_MARGIN_PT}pt; }` });
  return page.pdf({ format: pageSize, path: outputPath });
}
