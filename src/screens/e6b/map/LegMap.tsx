import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardHeight } from '../../../components/layout/useKeyboardHeight';
import { useShowMessage } from '../../../components/MessageProvider';
import { getNextLegEnd, type LegEnd, type LegPoint } from '../../../lib/e6b/legPoints';
import { loadMapData } from '../../../lib/map/loadMapData';
import type { MapData } from '../../../lib/map/mapData';
import { getTargetView, type MapTarget } from '../../../lib/map/mapTarget';
import type { LegResult } from '../../../lib/records/leg';
import type { MapViewport } from '../../../lib/records/settings';
import { useColors } from '../../../lib/theme/ColorsContext';
import type { PointEditor } from '../usePointEditor';
import { MapCanvas } from './MapCanvas';
import { ControlLayoutContext, useControlRectangles } from './MapControl';
import { MapControls } from './MapControls';
import { useMapSize } from './useMapSize';
import { useRememberedViewport } from './useRememberedViewport';

interface LegMapProps {
  pointEditor: PointEditor;
  results: LegResult | null;
  target: MapTarget;
  onTargetChange: (target: MapTarget) => void;
  onPosition: (point: LegPoint) => void;
}

export function LegMap({ pointEditor, results, target, onTargetChange, onPosition }: LegMapProps) {
  const colors = useColors();
  const showMessage = useShowMessage();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [mapData, setMapData] = useState<MapData | null>(null);
  const [size, handleLayout] = useMapSize(isKeyboardOpen);
  const [controlRectangles, setControlLayout] = useControlRectangles(size);
  const { points, changePoints, undoChange } = pointEditor;
  const view = useMemo(() => (size.width > 0 ? getTargetView(target, size) : null), [target, size]);

  useEffect(() => {
    loadMapData().then(setMapData);
  }, []);
  useRememberedViewport(view?.viewport);

  function changeViewport(viewport: MapViewport): void {
    onTargetChange({ kind: 'viewport', viewport, size });
  }

  /** Also fixes the viewport, so that the point stays under the finger if the panel resizes. */
  function setMapPoint(end: LegEnd, point: LegPoint): void {
    changePoints({ [end]: point });
    if (view) {
      changeViewport(view.viewport);
    }
  }

  function handleTap(point: LegPoint | null): void {
    const nextEnd = getNextLegEnd(points);
    if (isKeyboardOpen) {
      Keyboard.dismiss();
    } else if (point && nextEnd) {
      setMapPoint(nextEnd, point);
    } else {
      showMessage('Drag a point to move it, or clear the leg to start again');
    }
  }

  return (
    <View testID="leg-map" style={styles.map} onLayout={handleLayout}>
      {view && mapData ? (
        <MapCanvas
          mapData={mapData}
          view={view}
          points={points}
          controlRectangles={controlRectangles}
          results={results}
          onViewportChange={changeViewport}
          onTap={handleTap}
          onMarkerDrop={setMapPoint}
        />
      ) : (
        <ActivityIndicator aria-label="Loading the map" color={colors.textSecondary} />
      )}
      {view && (
        <ControlLayoutContext value={setControlLayout}>
          <MapControls
            view={view}
            points={points}
            isHidden={isKeyboardOpen}
            onViewportChange={changeViewport}
            onFit={() => onTargetChange({ kind: 'points', ...points })}
            onPosition={onPosition}
            onUndo={undoChange}
          />
        </ControlLayoutContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, justifyContent: 'center' } });
