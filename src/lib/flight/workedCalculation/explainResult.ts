import { PERFORMANCE_TABLES, type TableName } from '../../aircraft/performanceTables';
import { describeChartConditions } from '../../performance/describeChartConditions';
import type { ResultName } from '../describeResults';
import type { FlightEvaluation } from '../evaluateFlight';
import { explainCeiling } from './explainCeiling';
import { explainClimb } from './explainClimb';
import { explainCorrectedWeight } from './explainCorrectedWeight';
import { explainFuel } from './explainFuel';
import { explainHover } from './explainHover';
import type { WorkedStep } from './workedStep';

const OGE_CONDITIONS = 'Hover out of ground effect at take-off power, no wind';

interface WorkedCalculation {
  /** The flight manual's section, figure and page date code. */
  source: string;
  chartConditions: string;
  /** Empty when the result is out of chart. */
  steps: WorkedStep[];
}

/** Words the intermediate values of evaluation that led to the result called name. */
export function explainResult(evaluation: FlightEvaluation, name: ResultName): WorkedCalculation {
  const { helicopter, flight } = evaluation;
  const createCalculation = (tableName: TableName, conditions: string, steps: WorkedStep[]) => ({
    source: PERFORMANCE_TABLES[helicopter.airIntake][tableName].source,
    chartConditions: `${conditions}, ${describeChartConditions(helicopter.airIntake)}.`,
    steps,
  });

  switch (name) {
    case 'igeMaxKg':
      return createCalculation(
        'ige',
        'Hover at 5 ft at take-off power, no wind',
        explainHover(evaluation, 'ige'),
      );
    case 'ogeMaxKg':
      return createCalculation('oge', OGE_CONDITIONS, explainHover(evaluation, 'oge'));
    case 'ogeCeilingFt':
      return createCalculation('oge', OGE_CONDITIONS, explainCeiling(evaluation));
    case 'correctedWeightKg':
      return createCalculation('oge', OGE_CONDITIONS, explainCorrectedWeight(evaluation));
    case 'rocFpm':
      return createCalculation(
        'climbRate',
        'Climb at Vy and maximum continuous power',
        explainClimb(evaluation),
      );
    case 'fuelKgPerH':
      return flight.cruiseMode === 'fast'
        ? createCalculation('fuelFastCruise', 'Fast cruise', explainFuel(evaluation))
        : createCalculation('fuelRecommendedCruise', 'Recommended cruise', explainFuel(evaluation));
  }
}
