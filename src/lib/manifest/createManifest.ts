import { uniq } from 'es-toolkit';
import { AIR_INTAKE_LABELS, AIRCRAFT_TYPE, FLIGHT_MANUAL } from '../aircraft/aircraftType';
import { PERFORMANCE_TABLES } from '../aircraft/performanceTables';
import { APP_VERSION, DISCLAIMER } from '../appInfo';
import { createEnvelopeChartData } from '../charts/envelopeChartData';
import type { FlightEvaluation } from '../flight/evaluateFlight';
import { getLimitNotices } from '../flight/limitNotices';
import type { Helicopter } from '../records/helicopter';
import { formatCalendarDate } from '../units/calendarDate';
import { formatNumber } from '../units/format';
import type { WeightBalance } from '../weightBalance/calculateWeightBalance';
import { createLegEntries } from './createLegEntries';
import { createLoadRows } from './createLoadRows';
import { createPerformanceSections } from './createPerformanceSections';
import { createStateRows } from './createStateRows';
import type { Entry, Manifest } from './manifest';

function createCrewEntries({ stations, occupantCount }: WeightBalance): Entry[] {
  const pilotName = stations.find(station => station.kind === 'pilot')?.occupantName?.trim();
  return [
    { label: 'Pilot', content: pilotName || 'Not named' },
    { label: 'Persons on board', content: formatNumber(occupantCount) },
  ];
}

function createHelicopterEntries({ airIntake, weighingDate }: Helicopter): Entry[] {
  return [
    { label: 'Type and engine', content: AIRCRAFT_TYPE },
    { label: 'Air intake', content: AIR_INTAKE_LABELS[airIntake] },
    { label: 'Weighed', content: weighingDate ? formatCalendarDate(weighingDate) : 'Not recorded' },
  ];
}

function groupUnchangedEquipment({ equipment }: WeightBalance): Manifest['equipment'] {
  const listNames = (isFitted: boolean) =>
    equipment
      .filter(entry => entry.weightChangeKg === 0 && entry.isFitted === isFitted)
      .map(entry => entry.item.name);
  return [
    { label: 'Fitted, in the empty weight', names: listNames(true) },
    { label: 'Not fitted', names: listNames(false) },
  ].filter(group => group.names.length > 0);
}

function describeSource({ airIntake }: Helicopter): string {
  const figures = uniq(Object.values(PERFORMANCE_TABLES[airIntake]).map(table => table.source));
  return `${FLIGHT_MANUAL.title}, ${FLIGHT_MANUAL.revision}. Charts: ${figures.join(', ')}.`;
}

export function createManifest(evaluation: FlightEvaluation, preparedAt: Date): Manifest {
  const { helicopter, flight, weightBalance } = evaluation;
  return {
    preparedAt: preparedAt.toISOString(),
    appVersion: APP_VERSION,
    units: helicopter.units,
    registration: helicopter.registration,
    flightName: flight.name,
    flightDate: flight.date,
    isChecked: evaluation.passesCheck,
    notices: getLimitNotices(evaluation).map(({ status, message }) => ({ status, message })),
    crew: createCrewEntries(weightBalance),
    helicopter: createHelicopterEntries(helicopter),
    loads: createLoadRows(evaluation),
    equipment: groupUnchangedEquipment(weightBalance),
    states: createStateRows(evaluation),
    envelopeChart: createEnvelopeChartData(evaluation),
    ...createPerformanceSections(evaluation),
    leg: createLegEntries(evaluation),
    source: describeSource(helicopter),
    disclaimer: DISCLAIMER,
  };
}
