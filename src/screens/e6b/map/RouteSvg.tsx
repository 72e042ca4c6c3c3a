import { Fragment } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ChartLabel } from '../../../components/charts/ChartLabel';
import { estimateTextWidthPt } from '../../../lib/charts/estimateTextWidth';
import type { Point } from '../../../lib/charts/geometry';
import { formatHeadingLabel } from '../../../lib/e6b/formatLegResults';
import {
  HEADING_LABEL_SIZE,
  MARKER_RADIUS_PT,
  ROUTE_FONT_SIZE_PT,
  type RouteLayout,
} from '../../../lib/map/layOutRoute';
import { createRectangle, type Rectangle } from '../../../lib/map/screenGeometry';
import type { LegResult } from '../../../lib/records/leg';
import { useColors } from '../../../lib/theme/ColorsContext';
import { SPACING } from '../../../lib/theme/metrics';
import { formatBearing } from '../../../lib/units/format';
import { MapSvg } from './MapSvg';

const ROUTE_WIDTH_PT = 3.5;

interface RouteSvgProps {
  bounds: Rectangle;
  route: RouteLayout;
  results: LegResult | null;
}

function HeadingLabel({ center, text }: { center: Point; text: string }) {
  const colors = useColors();
  const { height } = HEADING_LABEL_SIZE;
  const width = estimateTextWidthPt(text, ROUTE_FONT_SIZE_PT) + SPACING.sm;
  return (
    <>
      <Rect
        {...createRectangle(center, { width, height })}
        rx={height / 2}
        fill={colors.mapRoute}
      />
      <ChartLabel
        {...center}
        text={text}
        color="onPrimary"
        fontSize={ROUTE_FONT_SIZE_PT}
        isStrong
      />
    </>
  );
}

/** The great circle, its ends and its labels. */
export function RouteSvg({ bounds, route, results }: RouteSvgProps) {
  const colors = useColors();
  const { line, markers, headingLabelCenter, trackLabelCenter } = route;
  return (
    <MapSvg bounds={bounds} testID="route">
      <Path d={route.leaderPath} fill="none" stroke={colors.mapRoute} strokeOpacity={0.6} />
      {line && (
        <Path d={line.path} fill="none" stroke={colors.mapRoute} strokeWidth={ROUTE_WIDTH_PT} />
      )}
      <Path d={route.arrowheadPath} fill={colors.mapRoute} />
      {markers.map(({ end, x, y, name, nameCenter }) => (
        <Fragment key={end}>
          <Circle
            testID={`marker-${end}`}
            cx={x}
            cy={y}
            r={MARKER_RADIUS_PT - ROUTE_WIDTH_PT / 2}
            fill={colors.surface}
            stroke={colors.mapRoute}
            strokeWidth={ROUTE_WIDTH_PT}
          />
          <ChartLabel
            {...nameCenter}
            text={name}
            color="text"
            haloColor="mapLand"
            fontSize={ROUTE_FONT_SIZE_PT}
            isStrong
          />
        </Fragment>
      ))}
      {results && trackLabelCenter && (
        <ChartLabel
          {...trackLabelCenter}
          text={`Track ${formatBearing(results.trueTrackDeg)}T`}
          color="mapRoute"
          haloColor="mapLand"
          isStrong
        />
      )}
      {results && headingLabelCenter && (
        <HeadingLabel center={headingLabelCenter} text={formatHeadingLabel(results)} />
      )}
    </MapSvg>
  );
}
