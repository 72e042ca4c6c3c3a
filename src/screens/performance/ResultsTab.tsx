import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStatusLabel } from '../../components/status/statusAppearance';
import { useAnnouncement } from '../../components/status/useAnnouncement';
import { AIR_INTAKE_LABELS, FLIGHT_MANUAL } from '../../lib/aircraft/aircraftType';
import {
  describeResults,
  RESULT_LABELS,
  RESULT_NAMES,
  type ResultDescription,
  type ResultName,
} from '../../lib/flight/describeResults';
import type { FlightEvaluation } from '../../lib/flight/evaluateFlight';
import { getHoverWeights } from '../../lib/flight/evaluateHover';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import { formatWeight } from '../../lib/units/format';
import { Footnote } from './Footnote';
import { ResultCard } from './ResultCard';
import { ResultNotices } from './ResultNotices';
import { SpeedsCard } from './SpeedsCard';
import { ValueRow } from './ValueRow';
import { WorkedCalculationDialog } from './WorkedCalculationDialog';

const INVALID_ENTRY_DESCRIPTION: ResultDescription = {
  figure: null,
  note: '',
  status: 'unknown',
  marginText: 'No result',
};

/** The weights that the margins are measured from. */
function ComparedWeights() {
  const { helicopter, flight, weightBalance } = useFlightEvaluation();
  const { ige, oge } = getHoverWeights(weightBalance);
  const ogeWeight = formatWeight(oge.weightKg, helicopter.units);
  if (flight.hookLoadKg === 0) {
    return <ValueRow label="Margins against take-off weight" value={ogeWeight} />;
  }
  return (
    <View>
      <ValueRow
        label={`Take-off with ${formatWeight(flight.hookLoadKg, helicopter.units)} on the hook`}
        value={ogeWeight}
      />
      <ValueRow label="Without it, for IGE" value={formatWeight(ige.weightKg, helicopter.units)} />
    </View>
  );
}

/** Names the results that are not green. It omits the amounts, so it changes only with a status. */
function summarizeStatuses(descriptions: Record<ResultName, ResultDescription>): string {
  const labels = RESULT_NAMES.filter(name => descriptions[name].status !== 'within').map(name =>
    getStatusLabel(descriptions[name].status, RESULT_LABELS[name]),
  );
  return labels.length > 0 ? labels.join('. ') : 'All six margins are OK';
}

function describeIntake({ helicopter: { airIntake }, flight }: FlightEvaluation): string {
  const label = AIR_INTAKE_LABELS[airIntake];
  if (airIntake === 'standard') {
    return label;
  }
  return `${label} ${flight.isSandFilterOperating ? 'operating' : 'not operating'}`;
}

export function ResultsTab() {
  const evaluation = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const [openResultName, setOpenResultName] = useState<ResultName | null>(null);
  const descriptions = mapValues(describeResults(evaluation), description =>
    hasInvalidEntry ? INVALID_ENTRY_DESCRIPTION : description,
  );

  useAnnouncement(summarizeStatuses(descriptions));

  return (
    <>
      {!hasInvalidEntry && (
        <>
          <ResultNotices />
          <ComparedWeights />
        </>
      )}
      <View style={styles.grid}>
        {RESULT_NAMES.map(name => (
          <ResultCard
            key={name}
            title={RESULT_LABELS[name]}
            description={descriptions[name]}
            onPress={hasInvalidEntry ? undefined : () => setOpenResultName(name)}
          />
        ))}
      </View>
      <Footnote
        icon="book-open-outline"
        text={`${FLIGHT_MANUAL.title}, ${FLIGHT_MANUAL.shortRevision} · ${describeIntake(evaluation)} · Hover in no wind, heating off`}
      />
      {!hasInvalidEntry && <SpeedsCard />}
      {openResultName && (
        <WorkedCalculationDialog name={openResultName} onClose={() => setOpenResultName(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
