import type { Units } from '../../lib/records/fieldSchemas';
import { getArmFormat, getLateralArmFormat } from '../../lib/units/numberFormats';
import { describeSideMismatch } from './describeItems';

/** Returns the props of the two arm fields of an equipment item or a station. */
export function getArmFieldProps(itemName: string, units: Units) {
  return {
    longitudinal: { name: 'armLongM', label: 'Longitudinal arm', format: getArmFormat(units) },
    lateral: {
      name: 'armLatM',
      label: 'Lateral arm',
      hint: 'From the aircraft’s records; 0 on the centreline.',
      format: getLateralArmFormat(units),
      describeCaution: (armLatM: number) => describeSideMismatch(itemName, armLatM),
    },
  } as const;
}
