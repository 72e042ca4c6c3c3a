import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import type { LegPoint, LegPoints } from '../../../lib/e6b/legPoints';
import type { MapView } from '../../../lib/map/projection';
import { getMinZoom, MAX_ZOOM, zoomViewport } from '../../../lib/map/viewport';
import type { MapViewport } from '../../../lib/records/settings';
import { MIN_TOUCH_TARGET, SPACING } from '../../../lib/theme/metrics';
import { isAbove, isBelow } from '../../../lib/units/rounding';
import { CONTROL_MARGIN, MapControl } from './MapControl';
import { MapScale } from './MapScale';
import { PositionButton } from './PositionButton';
import { usePosition } from './usePosition';
import { WIND_INDICATOR_WIDTH_PT, WindIndicator } from './WindIndicator';

/** The wind indicator and three buttons, with their margins. */
const MIN_COLUMN_HEIGHT_PT = 4 * MIN_TOUCH_TARGET + 2.5 * CONTROL_MARGIN;

interface MapControlsProps {
  view: MapView;
  points: LegPoints;
  /** A position request continues while the controls are hidden. */
  isHidden: boolean;
  onViewportChange: (viewport: MapViewport) => void;
  onFit: () => void;
  onPosition: (point: LegPoint) => void;
  onUndo: (() => void) | null;
}

export function MapControls({
  view,
  points,
  isHidden,
  onViewportChange,
  onFit,
  onPosition,
  onUndo,
}: MapControlsProps) {
  const { status, requestPosition } = usePosition(points.from, onPosition);
  const { viewport, size } = view;
  const isShort = size.height < MIN_COLUMN_HEIGHT_PT;
  const zoomButtonsWidth = (isShort ? 3 : 1) * MIN_TOUCH_TARGET;
  const hasPoint = points.from !== null || points.to !== null;
  if (isHidden) {
    return null;
  }

  return (
    <>
      <MapControl
        edge="top"
        side="left"
        style={{ maxWidth: size.width - WIND_INDICATOR_WIDTH_PT - 3 * CONTROL_MARGIN }}
      >
        <PositionButton status={status} onPress={requestPosition} />
      </MapControl>
      <MapControl edge="top" side="right">
        <WindIndicator />
      </MapControl>
      <MapControl edge="bottom" side="right" style={isShort && styles.row}>
        <IconButton
          icon="plus"
          label="Zoom in"
          isDisabled={!isBelow(viewport.zoom, MAX_ZOOM)}
          onPress={() => onViewportChange(zoomViewport(view, 1))}
        />
        <IconButton
          icon="minus"
          label="Zoom out"
          isDisabled={!isAbove(viewport.zoom, getMinZoom(size))}
          onPress={() => onViewportChange(zoomViewport(view, -1))}
        />
        <IconButton
          icon={hasPoint ? 'crop-free' : 'earth'}
          label={hasPoint ? 'Fit to leg' : 'Show the world'}
          onPress={onFit}
        />
      </MapControl>
      <MapControl edge="bottom" side="left" style={styles.scale} hasCard={false}>
        <MapScale viewport={viewport} />
      </MapControl>
      {onUndo && (
        <MapControl edge="bottom" side="right" sideOffset={zoomButtonsWidth + 2 * CONTROL_MARGIN}>
          <Button
            variant="text"
            icon="undo"
            label="Undo"
            onPress={onUndo}
            style={styles.undoButton}
          />
        </MapControl>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  scale: { pointerEvents: 'none' },
  undoButton: { paddingHorizontal: SPACING.md },
});
