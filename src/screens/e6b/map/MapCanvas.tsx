import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Coordinates } from '../../../lib/e6b/coordinates';
import { describeMap } from '../../../lib/e6b/describeMap';
import type { LegEnd, LegPoint, LegPoints } from '../../../lib/e6b/legPoints';
import { buildMapScene, OVERSCAN_PT } from '../../../lib/map/buildMapScene';
import { findAirfieldAt } from '../../../lib/map/findAirfieldAt';
import { findMarkerAt } from '../../../lib/map/findMarkerAt';
import { layOutRoute } from '../../../lib/map/layOutRoute';
import type { MapData } from '../../../lib/map/mapData';
import { projectToScreen, type MapView } from '../../../lib/map/projection';
import type { Rectangle } from '../../../lib/map/screenGeometry';
import type { LegResult } from '../../../lib/records/leg';
import type { MapViewport } from '../../../lib/records/settings';
import { BaseMapSvg } from './BaseMapSvg';
import { DragCrosshair } from './DragCrosshair';
import { MapLayer } from './MapLayer';
import { RouteSvg } from './RouteSvg';
import { useMapGestures } from './useMapGestures';

interface MapCanvasProps {
  mapData: MapData;
  /** A new view, points or controlRectangles object redraws the base map. */
  view: MapView;
  points: LegPoints;
  controlRectangles: Rectangle[];
  results: LegResult | null;
  onViewportChange: (viewport: MapViewport) => void;
  /** point is null for a tap on a marker. */
  onTap: (point: LegPoint | null) => void;
  onMarkerDrop: (end: LegEnd, point: LegPoint) => void;
}

/** The drawn map and its gestures. */
export function MapCanvas({
  mapData,
  view,
  points,
  controlRectangles,
  results,
  onViewportChange,
  onTap,
  onMarkerDrop,
}: MapCanvasProps) {
  const route = useMemo(
    () => layOutRoute({ view, points, controlRectangles, overscanPt: OVERSCAN_PT }),
    [view, points, controlRectangles],
  );
  const scene = useMemo(
    () =>
      buildMapScene({
        mapData,
        view,
        overscanPt: OVERSCAN_PT,
        reservedRectangles: route.occupiedRectangles,
        route: route.line,
      }),
    [mapData, view, route],
  );

  function snapToAirfield(coordinates: Coordinates): LegPoint {
    return findAirfieldAt(scene, projectToScreen(view, coordinates)) ?? coordinates;
  }

  const { gesture, liveFrame, dragPosition } = useMapGestures({
    view,
    markers: route.markers,
    onViewportChange,
    onTap: coordinates => {
      const isOnMarker = findMarkerAt(route.markers, projectToScreen(view, coordinates)) !== null;
      onTap(isOnMarker ? null : snapToAirfield(coordinates));
    },
    onMarkerDrop: (end, coordinates) => onMarkerDrop(end, snapToAirfield(coordinates)),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={describeMap(points, results)}
        collapsable={false}
        style={styles.canvas}
      >
        <MapLayer view={view} liveFrame={liveFrame}>
          <BaseMapSvg scene={scene} />
          <RouteSvg bounds={scene.bounds} route={route} results={results} />
        </MapLayer>
        <DragCrosshair position={dragPosition} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
