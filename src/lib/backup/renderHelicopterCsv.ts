import { AIR_INTAKE_LABELS, AIRCRAFT_TYPE } from '../aircraft/aircraftType';
import { getInternalEnvelope } from '../aircraft/envelopes';
import { getCargoHook, getStations } from '../aircraft/stations';
import { formatCsv, type CsvCell } from '../export/csv';
import type { EquipmentItem, Helicopter } from '../records/helicopter';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatQuantity } from '../units/format';
import { getArmFormat, getEquipmentWeightFormat } from '../units/numberFormats';
import type { NumberFormat } from '../units/numberInput';
import { roundToDecimals } from '../units/rounding';

interface Row {
  section: string;
  label: string;
  detail?: string;
  weightKg?: number;
  maxWeightKg?: number | null;
  armLongM?: number;
  armLatM?: number;
}

const CARGO_HOOK_LABELS = { none: 'None', sling: 'Sling', swing: 'Swing' };

function createHelicopterRows(helicopter: Helicopter): Row[] {
  const hook = getCargoHook(helicopter);
  const densityUnit = DISPLAY_UNITS[helicopter.units].density;
  return [
    { label: 'Registration', detail: helicopter.registration },
    { label: 'Type and engine', detail: AIRCRAFT_TYPE },
    { label: 'Air intake', detail: AIR_INTAKE_LABELS[helicopter.airIntake] },
    { label: 'Weighed', detail: helicopter.weighingDate ?? 'Not recorded' },
    { label: 'Last changed', detail: helicopter.updatedAt },
    { label: 'Fuel density', detail: formatQuantity(helicopter.fuelDensityKgPerL, densityUnit) },
    {
      label: 'Basic empty weight',
      weightKg: helicopter.basicEmptyWeightKg,
      armLongM: helicopter.basicEmptyArmLongM,
      armLatM: helicopter.basicEmptyArmLatM,
    },
    { label: 'Gross weight', maxWeightKg: getInternalEnvelope(helicopter, false).maxWeightKg },
    { label: 'Hover reserve', weightKg: helicopter.hoverReserveKg },
    {
      label: 'Cargo hook',
      detail: CARGO_HOOK_LABELS[helicopter.cargoHook],
      maxWeightKg: hook?.maxWeightKg,
      armLongM: hook?.armLongM,
    },
  ].map(row => ({ ...row, section: 'Helicopter' }));
}

function createEquipmentRow(item: EquipmentItem): Row {
  const fittedText = item.fitted ? 'Fitted' : 'Not fitted';
  const detail = item.isInEmptyWeight ? `${fittedText}, included in the weighing` : fittedText;
  return { ...item, section: 'Equipment', label: item.name, detail };
}

function convertValue(baseValue: number | null | undefined, format: NumberFormat): CsvCell {
  return typeof baseValue === 'number'
    ? roundToDecimals(baseValue / format.unit.factor, format.maxDecimalCount)
    : null;
}

/** Returns the setup, equipment and stations as one table, in the helicopter's units. */
export function renderHelicopterCsv(helicopter: Helicopter): string {
  const weightFormat = getEquipmentWeightFormat(helicopter.units);
  const armFormat = getArmFormat(helicopter.units);
  const rows: Row[] = [
    ...createHelicopterRows(helicopter),
    ...helicopter.equipment.map(createEquipmentRow),
    ...getStations(helicopter).map(station => ({ ...station, section: 'Station' })),
  ];
  return formatCsv(
    [
      'Section',
      'Item',
      'Detail',
      `Weight (${weightFormat.unit.symbol})`,
      `Maximum (${weightFormat.unit.symbol})`,
      `Arm (${armFormat.unit.symbol})`,
      `Lateral arm (${armFormat.unit.symbol}, right positive)`,
    ],
    rows.map(row => [
      row.section,
      row.label,
      row.detail ?? null,
      convertValue(row.weightKg, weightFormat),
      convertValue(row.maxWeightKg, weightFormat),
      convertValue(row.armLongM, armFormat),
      convertValue(row.armLatM, armFormat),
    ]),
  );
}
