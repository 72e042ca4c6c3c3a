import { useLayoutEffect, useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../lib/charts/geometry';
import type { Coordinates } from '../../../lib/e6b/coordinates';
import type { LegEnd } from '../../../lib/e6b/legPoints';
import { findMarkerAt } from '../../../lib/map/findMarkerAt';
import {
  addPan,
  addPinch,
  getFrameViewport,
  getGestureLimits,
} from '../../../lib/map/gestureTransform';
import type { RouteMarker } from '../../../lib/map/layOutRoute';
import {
  getWorldFrame,
  unprojectFromFrame,
  type MapView,
  type WorldFrame,
} from '../../../lib/map/projection';
import type { MapViewport } from '../../../lib/records/settings';

/** A touch that moves further is a pan or a drag, not a tap. */
const TOUCH_SLOP_PT = 8;

interface MapGestureOptions {
  view: MapView;
  markers: RouteMarker[];
  onViewportChange: (viewport: MapViewport) => void;
  onTap: (coordinates: Coordinates) => void;
  onMarkerDrop: (end: LegEnd, coordinates: Coordinates) => void;
}

/**
 * Pan, pinch, tap and marker drag. While fingers move, only the returned shared values change. The
 * callbacks run once, on release.
 */
export function useMapGestures({
  view,
  markers,
  onViewportChange,
  onTap,
  onMarkerDrop,
}: MapGestureOptions) {
  const limits = getGestureLimits(view.size);
  const liveFrame = useSharedValue(getWorldFrame(view));
  const touchedMarker = useSharedValue<RouteMarker | null>(null);
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });
  const dragPosition = useSharedValue<Point | null>(null);
  const activeGestureCount = useSharedValue(0);
  const releasedViewportRef = useRef<MapViewport | null>(null);

  // A view that a gesture produced is not copied back: the next gesture may already have begun.
  useLayoutEffect(() => {
    if (view.viewport !== releasedViewportRef.current) {
      releasedViewportRef.current = null;
      liveFrame.set(getWorldFrame(view));
    }
  }, [view, liveFrame]);

  function reportViewport(frame: WorldFrame): void {
    releasedViewportRef.current = getFrameViewport(frame, view.size);
    onViewportChange(releasedViewportRef.current);
  }

  function reportTap(frame: WorldFrame, point: Point): void {
    onTap(unprojectFromFrame(frame, point));
  }

  function reportDrop(frame: WorldFrame, end: LegEnd, point: Point): void {
    onMarkerDrop(end, unprojectFromFrame(frame, point));
  }

  /** A second finger turns a marker drag into a movement of the map. */
  function cancelDrag(): void {
    'worklet';
    touchedMarker.set(null);
    dragPosition.set(null);
  }

  function endGesture({ canceled }: { canceled: boolean }): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const marker = touchedMarker.get();
    const position = dragPosition.get();
    dragPosition.set(null);
    if (marker && position && !canceled) {
      scheduleOnRN(reportDrop, liveFrame.get(), marker.end, position);
    } else if (activeGestureCount.get() === 0) {
      scheduleOnRN(reportViewport, liveFrame.get());
    }
  }

  const { width, height } = view.size;
  const pan = usePanGesture({
    testID: 'map-pan',
    minDistance: TOUCH_SLOP_PT,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      touchStart.set({ x, y });
      touchedMarker.set(findMarkerAt(markers, { x, y }));
    },
    onActivate: () => {
      activeGestureCount.set(activeGestureCount.get() + 1);
    },
    onUpdate: event => {
      const marker = touchedMarker.get();
      if (marker && event.numberOfPointers === 1) {
        dragPosition.set({
          x: clamp(marker.x + event.x - touchStart.get().x, 0, width),
          y: clamp(marker.y + event.y - touchStart.get().y, 0, height),
        });
      } else {
        cancelDrag();
        liveFrame.set(addPan(liveFrame.get(), event, limits));
      }
    },
    onDeactivate: endGesture,
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onActivate: () => {
      activeGestureCount.set(activeGestureCount.get() + 1);
      cancelDrag();
    },
    onUpdate: event => {
      liveFrame.set(addPinch(liveFrame.get(), event, limits));
    },
    onDeactivate: endGesture,
  });

  const tap = useTapGesture({
    testID: 'map-tap',
    maxDistance: TOUCH_SLOP_PT,
    onActivate: ({ x, y }) => {
      scheduleOnRN(reportTap, liveFrame.get(), { x, y });
    },
  });

  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
  return { gesture, liveFrame, dragPosition };
}
