import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { BottomPanel } from '../../../components/layout/BottomPanel';
import { FieldScrollView } from '../../../components/layout/FieldScrollView';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { LimitSummaryBanner } from '../../../components/status/LimitSummaryBanner';
import { getNextLegEnd, type LegEnd, type LegPoint } from '../../../lib/e6b/legPoints';
import { summarizeLegLimits } from '../../../lib/flight/legNotices';
import type { LegResult } from '../../../lib/records/leg';
import { useFlightEvaluation, useLimitSummary } from '../../../lib/store/useFlightEvaluation';
import { useColors } from '../../../lib/theme/ColorsContext';
import { SPACING } from '../../../lib/theme/metrics';
import type { PointEditor } from '../usePointEditor';
import { DetailButtons } from './DetailButtons';
import { FuelInputs } from './FuelInputs';
import { LegCautions } from './LegCautions';
import { LegResults } from './LegResults';
import { PointPrompt } from './PointPrompt';
import { RouteBar } from './RouteBar';
import { WindInputs } from './WindInputs';
import { WindTriangle } from './WindTriangle';

interface LegPanelProps {
  pointEditor: PointEditor;
  /** Null while the leg has no solution or an entry is invalid. */
  results: LegResult | null;
  isBesideMap: boolean;
  onEnterPoint: (end: LegEnd, point: LegPoint) => void;
}

/** The leg's points, results and inputs. */
export function LegPanel({ pointEditor, results, isBesideMap, onEnterPoint }: LegPanelProps) {
  const colors = useColors();
  const { isWide, isLargeText } = useLayoutClass();
  const evaluation = useFlightEvaluation();
  const summary = summarizeLegLimits(useLimitSummary(evaluation), evaluation);
  const nextEnd = getNextLegEnd(pointEditor.points);

  const banner = summary && <LimitSummaryBanner summary={summary} />;
  const mainSection = (
    <>
      <RouteBar pointEditor={pointEditor} onEnterPoint={onEnterPoint} />
      {nextEnd ? <PointPrompt end={nextEnd} /> : <LegResults results={results} />}
      {results && <LegCautions />}
      <WindInputs />
    </>
  );

  if (isBesideMap) {
    return (
      <View style={[styles.sidePanel, { backgroundColor: colors.surface }]}>
        {banner}
        <FieldScrollView contentStyle={styles.sideContent}>
          {mainSection}
          <Divider bold />
          <FuelInputs />
          <Divider bold />
          <WindTriangle results={results} />
        </FieldScrollView>
      </View>
    );
  }

  return (
    <BottomPanel header={banner}>
      {isWide && !isLargeText ? (
        <View style={styles.columns}>
          <View style={styles.column}>{mainSection}</View>
          <View style={styles.column}>
            <WindTriangle results={results} />
            <FuelInputs />
          </View>
        </View>
      ) : (
        <>
          {mainSection}
          <DetailButtons results={results} />
        </>
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  sidePanel: { width: 390, maxWidth: '52%' },
  sideContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1, gap: SPACING.md },
});
