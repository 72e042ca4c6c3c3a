import { clamp } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CeilingChart } from '../../components/charts/CeilingChart';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { StatusText } from '../../components/status/StatusText';
import { describeResults } from '../../lib/flight/describeResults';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import { formatConditions, formatTemperature, formatWeight } from '../../lib/units/format';
import { Footnote, NegativeAltitudeNote } from './Footnote';
import { getResultLabel } from './ResultFigure';
import { ResultHeadline } from './ResultHeadline';
import { useSetConditions } from './useSetConditions';
import { useSetIsDragging } from './useSetIsDragging';

/** The padding, the headline and one footnote. The graph takes the rest, so that nothing scrolls. */
const RESERVED_HEIGHT = 118;
const CHART_HEIGHT_RANGE = { min: 170, max: 620 };

export function CeilingTab({ viewportHeight }: { viewportHeight: number }) {
  const evaluation = useFlightEvaluation();
  const setConditions = useSetConditions();
  const setIsDragging = useSetIsDragging();
  const { helicopter, flight, performance } = evaluation;
  const { hoverPointWeightKg, requiredChartWeightKg, fuelToHoverKg } = performance;
  const { ogeCeilingFt: ceiling, ogeMaxKg: ogeLimit } = describeResults(evaluation);
  const title = `OGE ceiling at ${formatWeight(hoverPointWeightKg, helicopter.units)}, ${formatTemperature(flight.oatC)}`;
  // The ceiling credits burned fuel and ignores the gross weight limit, so it can pass alone.
  const isOverLimitAtTakeoff = ogeLimit.status === 'exceeded' && ceiling.status !== 'exceeded';

  return (
    <Card style={styles.card}>
      <ResultHeadline title={title} description={ceiling} />
      <ChartFrame
        summary={`Graph of the OGE ceiling against OAT, with the sliders at ${formatConditions(flight)}. ${getResultLabel(title, ceiling)}`}
        height={clamp(
          viewportHeight - RESERVED_HEIGHT,
          CHART_HEIGHT_RANGE.min,
          CHART_HEIGHT_RANGE.max,
        )}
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
      {fuelToHoverKg > 0 && (
        <Footnote
          text={`After burning ${formatWeight(fuelToHoverKg, helicopter.units)} to the hover point.`}
        />
      )}
      {requiredChartWeightKg > hoverPointWeightKg && (
        <Footnote
          text={`Read at ${formatWeight(requiredChartWeightKg, helicopter.units)}, with corrections and reserve.`}
        />
      )}
      <Footnote icon="gesture-tap" text="Drag on the graph to move the sliders." />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
