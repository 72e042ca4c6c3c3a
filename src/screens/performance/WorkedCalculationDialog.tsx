import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/dialogs/Dialog';
import { describeResults, RESULT_LABELS, type ResultName } from '../../lib/flight/describeResults';
import { explainResult } from '../../lib/flight/workedCalculation/explainResult';
import type { WorkedStep } from '../../lib/flight/workedCalculation/workedStep';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import { formatConditions } from '../../lib/units/format';
import { Footnote, NegativeAltitudeNote } from './Footnote';
import { LookupTable } from './LookupTable';
import { ResultHeadline } from './ResultHeadline';
import { ValueRow } from './ValueRow';

function Step({ stepNumber, step }: { stepNumber: number; step: WorkedStep }) {
  const { title, table, lines = [], notes = [] } = step;
  return (
    <View style={styles.step}>
      <Divider bold style={styles.divider} />
      <AppText role="heading" preset="label">{`${stepNumber}. ${title}`}</AppText>
      {table && <LookupTable table={table} />}
      {lines.map(({ label, value, isOutcome }) => (
        <ValueRow key={label} label={label} value={value} isEmphasized={isOutcome} />
      ))}
      {notes.map(note => (
        <AppText key={note} preset="caption" color="textSecondary">
          {note}
        </AppText>
      ))}
    </View>
  );
}

interface WorkedCalculationDialogProps {
  name: ResultName;
  onClose: () => void;
}

export function WorkedCalculationDialog({ name, onClose }: WorkedCalculationDialogProps) {
  const evaluation = useFlightEvaluation();
  const { flight } = evaluation;
  const description = describeResults(evaluation)[name];
  const { source, chartConditions, steps } = explainResult(evaluation, name);
  return (
    <Dialog
      title={RESULT_LABELS[name]}
      onDismiss={onClose}
      actions={[{ label: 'Close', onPress: onClose }]}
    >
      <ResultHeadline title={`At ${formatConditions(flight)}`} description={description} />
      {steps.length === 0 && (
        <AppText>{`${description.note}. Hoverline does not extrapolate beyond the manual’s charts.`}</AppText>
      )}
      <Footnote icon="book-open-outline" text={`Flight manual ${source}. ${chartConditions}`} />
      <NegativeAltitudeNote pressureAltitudeFt={flight.pressureAltitudeFt} />
      {steps.map((step, index) => (
        <Step key={step.title} stepNumber={index + 1} step={step} />
      ))}
      {steps.length > 0 && (
        <Footnote text="Each step uses unrounded figures, so a sum shown here may differ by 1." />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  step: { gap: 6 },
  divider: { marginBottom: SPACING.xs },
});
