import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import type { LegEnd, LegPoint } from '../../lib/e6b/legPoints';
import { getOpeningTarget } from '../../lib/map/mapTarget';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS } from '../../lib/theme/metrics';
import { LegMap } from './map/LegMap';
import { LegPanel } from './panel/LegPanel';
import { usePointEditor } from './usePointEditor';

export function E6bScreen() {
  const colors = useColors();
  const store = useAppStore();
  const { leg } = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const { width, height } = useWindowDimensions();
  const isPanelBesideMap = useLayoutClass().isWide && width > height;
  const pointEditor = usePointEditor();
  const [mapTarget, setMapTarget] = useState(() =>
    getOpeningTarget(pointEditor.points, store.getState().settings.mapViewport),
  );
  const results = leg?.kind === 'solved' && !hasInvalidEntry ? leg.results : null;

  /** Sets a point that may lie outside the view, and brings it into view. */
  function enterPoint(end: LegEnd, point: LegPoint): void {
    setMapTarget({ kind: 'points', ...pointEditor.changePoints({ [end]: point }) });
  }

  return (
    <View style={[styles.screen, isPanelBesideMap && styles.row]}>
      <View
        style={[
          styles.mapFrame,
          !isPanelBesideMap && styles.behindPanelCorners,
          { backgroundColor: colors.surfaceVariant },
        ]}
      >
        <LegMap
          pointEditor={pointEditor}
          results={results}
          target={mapTarget}
          onTargetChange={setMapTarget}
          onPosition={position => enterPoint('from', position)}
        />
      </View>
      <LegPanel
        pointEditor={pointEditor}
        results={results}
        isBesideMap={isPanelBesideMap}
        onEnterPoint={enterPoint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: { flexDirection: 'row' },
  mapFrame: { flex: 1, overflow: 'hidden' },
  behindPanelCorners: { marginBottom: -RADIUS.panel, paddingBottom: RADIUS.panel },
});
