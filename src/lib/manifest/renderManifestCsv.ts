import { compact } from 'es-toolkit';
import { APP_NAME } from '../appInfo';
import { formatCsv, type CsvCell } from '../export/csv';
import type { Units } from '../records/fieldSchemas';
import { DISPLAY_UNITS } from '../units/displayUnits';
import type { Entry, LoadRow, Manifest, ResultRow, StateRow } from './manifest';
import {
  EDITED_ARM_LABEL,
  getVerdict,
  LIMIT_CHECKS,
  SECTION_TITLES,
  STATUS_LABELS,
} from './manifestText';

function getColumnNames(units: Units) {
  const { arm, moment } = DISPLAY_UNITS[units];
  return {
    item: 'Item',
    value: 'Value',
    unit: 'Unit',
    min: 'Minimum',
    max: 'Maximum',
    status: 'Status',
    armLong: `Arm (${arm.symbol})`,
    momentLong: `Moment (${moment.symbol})`,
    armLat: `Lateral arm (${arm.symbol})`,
    momentLat: `Lateral moment (${moment.symbol})`,
    note: 'Note',
  };
}

type Column = keyof ReturnType<typeof getColumnNames>;
type CsvRow = Partial<Record<Column, CsvCell>>;

function convertEntry({ label, content, note }: Entry): CsvRow {
  return typeof content === 'string'
    ? { item: label, value: content, note }
    : { item: label, value: content.value, unit: content.unit, note };
}

function convertLoadRow(row: LoadRow): CsvRow {
  return {
    item: row.label,
    value: row.weight.value,
    unit: row.weight.unit,
    max: row.limit?.max.value,
    status: row.limit?.isExceeded ? STATUS_LABELS.exceeded : null,
    armLong: row.armLong.value,
    momentLong: row.momentLong.value,
    armLat: row.armLat.value,
    momentLat: row.momentLat.value,
    note: compact([row.isTotal && 'Total', row.note, row.hasEditedArms && EDITED_ARM_LABEL]).join(
      ' · ',
    ),
  };
}

function convertStateRow(row: StateRow): CsvRow[] {
  return LIMIT_CHECKS.map(({ name, label }) => {
    const { actual, min, max, status } = row[name];
    return {
      item: `${row.label}: ${label}`,
      value: actual.value,
      unit: actual.unit,
      min: min.value,
      max: max.value,
      status: STATUS_LABELS[status],
    };
  });
}

function convertResultRow({ label, figure, status, marginText, note }: ResultRow): CsvRow {
  return {
    item: label,
    value: figure?.value,
    unit: figure?.unit,
    status: STATUS_LABELS[status],
    note: compact([figure?.isLowerBound && 'At least this value', marginText, note]).join(' · '),
  };
}

function createFlightRows(manifest: Manifest): CsvRow[] {
  const { message, status, detail } = getVerdict(manifest);
  return [
    { item: 'Registration', value: manifest.registration },
    { item: 'Flight', value: manifest.flightName },
    { item: 'Flight date', value: manifest.flightDate },
    { item: 'Check', value: message, status: STATUS_LABELS[status], note: detail },
    ...manifest.crew.map(convertEntry),
  ];
}

function createRowsBySection(manifest: Manifest): Record<string, CsvRow[]> {
  return {
    [SECTION_TITLES.flight]: createFlightRows(manifest),
    [SECTION_TITLES.notices]: manifest.notices.map(({ status, message }) => ({
      item: message,
      status: STATUS_LABELS[status],
    })),
    [SECTION_TITLES.helicopter]: manifest.helicopter.map(convertEntry),
    [SECTION_TITLES.loads]: manifest.loads.map(convertLoadRow),
    [SECTION_TITLES.equipment]: manifest.equipment.flatMap(({ label, names }) =>
      names.map(name => ({ item: name, value: label })),
    ),
    [SECTION_TITLES.states]: manifest.states.flatMap(convertStateRow),
    [SECTION_TITLES.performance]: [
      ...[...manifest.conditions, ...manifest.corrections].map(convertEntry),
      ...manifest.results.map(convertResultRow),
    ],
    [SECTION_TITLES.fuel]: manifest.fuel.map(convertEntry),
    [SECTION_TITLES.leg]: manifest.leg.map(convertEntry),
    Document: [
      { item: 'Prepared', value: manifest.preparedAt, unit: 'UTC' },
      { item: 'App', value: `${APP_NAME} ${manifest.appVersion}` },
      { item: 'Source', value: manifest.source },
      { item: 'Disclaimer', value: manifest.disclaimer },
    ],
  };
}

/** Returns one rectangular table, with a row for each fact of the manifest. */
export function renderManifestCsv(manifest: Manifest): string {
  const columnNames = getColumnNames(manifest.units);
  const columns = Object.keys(columnNames) as Column[];
  const rows = Object.entries(createRowsBySection(manifest)).flatMap(([section, sectionRows]) =>
    sectionRows.map(row => [section, ...columns.map(column => row[column] ?? null)]),
  );
  return formatCsv(['Section', ...Object.values(columnNames)], rows);
}
