import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CeilingChart } from '../../components/charts/CeilingChart';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { StatusText } from '../../components/status/StatusText';
import { describeResults } from '../../lib/flight/describeResults';
import type { FlightEvaluation } from '../../lib/flight/evaluateFlight';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import { formatConditions, formatTemperature, formatWeight } from '../../lib/units/format';
import { Footnote, NegativeAltitudeNote } from './Footnote';
import { getResultLabel } from './ResultFigure';
import { ResultHeadline } from './ResultHeadline';
import { useChartHeight } from './useChartHeight';
import { useSetConditions } from './useSetConditions';
import { useSetIsDragging } from './useSetIsDragging';

const CHART_HEIGHT_RANGE = { min: 160, max: 720 };

function listAssumptions({
  helicopter: { units },
  flight,
  performance,
}: FlightEvaluation): string[] {
  const { hoverPointWeightKg, requiredChartWeightKg, fuelToHoverKg } = performance;
  return compact([
    flight.isHeatingOn && 'The chart assumes that heating is off.',
    fuelToHoverKg > 0 && `After burning ${formatWeight(fuelToHoverKg, units)} to the hover point.`,
    requiredChartWeightKg > hoverPointWeightKg &&
      `Read at ${formatWeight(requiredChartWeightKg, units)}, with corrections and reserve.`,
  ]);
}

export function CeilingTab({ viewportHeight }: { viewportHeight: number }) {
  const evaluation = useFlightEvaluation();
  const chartHeight = useChartHeight(viewportHeight, CHART_HEIGHT_RANGE);
  const setConditions = useSetConditions();
  const setIsDragging = useSetIsDragging();
  const { helicopter, flight, performance } = evaluation;
  const { ogeCeilingFt: ceiling, ogeMaxKg: ogeLimit } = describeResults(evaluation);
  const title = `OGE ceiling at ${formatWeight(performance.hoverPointWeightKg, helicopter.units)}, ${formatTemperature(flight.oatC)}`;
  // The ceiling credits burned fuel and ignores the gross weight limit, so it can pass alone.
  const isOverLimitAtTakeoff = ogeLimit.status === 'exceeded' && ceiling.status !== 'exceeded';

  return (
    <Card style={styles.card}>
      <ResultHeadline title={title} description={ceiling} />
      <ChartFrame
        summary={`Graph of the OGE ceiling against OAT, with the sliders at ${formatConditions(flight)}. ${getResultLabel(title, ceiling)}`}
        height={chartHeight}
      >
        {size => (
          <CeilingChart
            {...size}
            evaluation={evaluation}
            onConditionsChange={setConditions}
            onDraggingChange={setIsDragging}
          />
        )}
      </ChartFrame>
      {isOverLimitAtTakeoff && (
        <StatusText status="exceeded" text={`OGE at take-off weight: ${ogeLimit.marginText}`} />
      )}
      {!ceiling.figure && <Footnote text={ceiling.note} />}
      <NegativeAltitudeNote pressureAltitudeFt={flight.pressureAltitudeFt} />
      {listAssumptions(evaluation).map((text, index) => (
        <Footnote key={index} text={text} />
      ))}
      <Footnote icon="gesture-tap" text="Drag on the graph to move the sliders." />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
