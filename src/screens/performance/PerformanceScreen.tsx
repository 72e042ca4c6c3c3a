import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { BottomPanel } from '../../components/layout/BottomPanel';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useElementSize } from '../../components/layout/useElementSize';
import { useKeyboardHeight } from '../../components/layout/useKeyboardHeight';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { LimitSummaryBanner } from '../../components/status/LimitSummaryBanner';
import { TabBar } from '../../components/TabBar';
import { summarizeInvalidEntries } from '../../lib/flight/limitSummary';
import { summarizeLoadingViolations } from '../../lib/flight/summarizeLoadingViolations';
import type { ConditionName } from '../../lib/performance/snapConditions';
import { useAppState } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import { CeilingTab } from './CeilingTab';
import { ChartBasis } from './ChartBasis';
import { ConditionSliders } from './ConditionSliders';
import { ConditionSources } from './ConditionSources';
import { ConditionValueDialog } from './ConditionValueDialog';
import { ElevationDialog } from './ElevationDialog';
import { FlightOptions } from './FlightOptions';
import { HoverTab } from './HoverTab';
import { NoGraphState } from './NoGraphState';
import { ResultsTab } from './ResultsTab';
import { useForecastFill } from './useForecastFill';

const TAB_NAMES = ['Results', 'OGE ceiling', 'Hover chart'] as const;
const SIDE_COLUMN_WIDTH = 364;

export function PerformanceScreen() {
  const evaluation = useFlightEvaluation();
  const { flight, helicopter } = evaluation;
  const invalidEntries = useAppState(state => state.workingCopy.invalidEntries);
  const { isWide, isPhoneLandscape, isNarrow, isLargeText } = useLayoutClass();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const forecastFill = useForecastFill(flight);
  const [viewportSize, handleViewportLayout] = useElementSize();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('Results');
  const [dialogName, setDialogName] = useState<ConditionName | 'elevation' | null>(null);
  const closeDialog = () => setDialogName(null);

  // Neither summary depends on the sliders, so the banner cannot move a graph during a drag.
  const invalidEntrySummary = summarizeInvalidEntries(invalidEntries);
  const pinnedSummary = invalidEntrySummary ?? summarizeLoadingViolations(evaluation);
  const hasCompactPanel = isNarrow || isLargeText;
  const sliders = <ConditionSliders onEditValue={setDialogName} />;
  const sources = (
    <ConditionSources
      forecastFill={forecastFill}
      onEditElevation={() => setDialogName('elevation')}
    />
  );

  function renderTab() {
    if (tabName === 'Results') {
      return (
        <>
          <ResultsTab />
          {!isWide && hasCompactPanel && sources}
          {!isWide && <FlightOptions />}
          <ChartBasis airIntake={helicopter.airIntake} />
        </>
      );
    }
    if (invalidEntrySummary) {
      return <NoGraphState notices={invalidEntrySummary.notices} />;
    }
    const GraphTab = tabName === 'OGE ceiling' ? CeilingTab : HoverTab;
    return <GraphTab viewportHeight={viewportSize?.height ?? 0} />;
  }

  return (
    <View style={styles.fill}>
      {!(isPhoneLandscape && isKeyboardOpen) && (
        <TabBar names={TAB_NAMES} selectedName={tabName} onSelect={setTabName} />
      )}
      {pinnedSummary && <LimitSummaryBanner summary={pinnedSummary} />}
      <View style={styles.columns} onLayout={handleViewportLayout}>
        <ScrollContent key={tabName} contentStyle={styles.content}>
          {renderTab()}
        </ScrollContent>
        {isWide && (
          <View style={styles.sideColumn}>
            <ScrollContent contentStyle={[styles.content, styles.sideContent]}>
              <Card style={styles.sliderCard}>{sliders}</Card>
              {sources}
              <FlightOptions />
            </ScrollContent>
          </View>
        )}
      </View>
      {!isWide && !isKeyboardOpen && (
        <BottomPanel>
          {!hasCompactPanel && sources}
          {sliders}
        </BottomPanel>
      )}
      {dialogName === 'elevation' && (
        <ElevationDialog units={helicopter.units} onClose={closeDialog} />
      )}
      {dialogName && dialogName !== 'elevation' && (
        <ConditionValueDialog
          name={dialogName}
          initialValue={flight[dialogName]}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  content: { paddingVertical: SPACING.sm, gap: SPACING.sm },
  sideColumn: { width: SIDE_COLUMN_WIDTH, maxWidth: '48%' },
  sideContent: { paddingLeft: 0 },
  sliderCard: { paddingHorizontal: SPACING.md },
});
