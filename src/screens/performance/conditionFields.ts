import type { ConditionName } from '../../lib/performance/snapConditions';
import { OAT_RANGE_C } from '../../lib/records/ranges';
import { formatNumber, formatSignedNumber } from '../../lib/units/format';
import { ALTITUDE_FORMAT } from '../../lib/units/numberFormats';
import type { NumberFormat } from '../../lib/units/numberInput';

interface ConditionField {
  label: string;
  format: NumberFormat;
  /** Returns the value without its unit. */
  formatValue: (value: number) => string;
}

export const CONDITION_FIELDS: Record<ConditionName, ConditionField> = {
  pressureAltitudeFt: {
    label: 'Pressure altitude',
    format: ALTITUDE_FORMAT,
    formatValue: formatNumber,
  },
  oatC: {
    label: 'OAT',
    format: {
      unit: { symbol: '°C', factor: 1 },
      range: OAT_RANGE_C,
      maxDecimalCount: 1,
      ambiguousMark: 'decimal',
    },
    formatValue: formatSignedNumber,
  },
};

/** Returns "10,300 ft" or "+14 °C". */
export function formatCondition(name: ConditionName, value: number): string {
  const { format, formatValue } = CONDITION_FIELDS[name];
  return `${formatValue(value)} ${format.unit.symbol}`;
}
