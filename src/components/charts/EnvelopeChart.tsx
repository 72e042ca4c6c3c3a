import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { describeEnvelopeChart, type EnvelopeChartData } from '../../lib/charts/envelopeChartData';
import {
  createEnvelopeGeometry,
  POINT_LABEL_FONT_SIZE,
  type EnvelopeGeometry,
  type SeriesGeometry,
} from '../../lib/charts/envelopeGeometry';
import { createLinePath } from '../../lib/charts/plot';
import { useColors } from '../../lib/theme/ColorsContext';
import { ChartFrame } from './ChartFrame';
import { ChartGrid } from './ChartGrid';
import { ChartLabel } from './ChartLabel';
import { EnvelopePoint, getMarkerColor } from './EnvelopePoint';

function FuelPath({ series: { markers, burnPath, reservePath } }: { series: SeriesGeometry }) {
  const colors = useColors();
  const stroke = markers.some(marker => getMarkerColor(marker) === 'error')
    ? colors.error
    : colors.primary;
  return (
    <>
      <Path d={reservePath} stroke={stroke} strokeWidth={1.5} strokeDasharray="3 3" fill="none" />
      <Path d={burnPath} stroke={stroke} strokeWidth={2} fill="none" />
      {[...markers].reverse().map(marker => (
        <EnvelopePoint key={marker.fuelState} marker={marker} />
      ))}
    </>
  );
}

function getStaticInputs({ plot, xTicks, yTicks, series }: EnvelopeGeometry) {
  return [plot.size, xTicks, yTicks, series.map(entry => entry.outlinePath)];
}

/** The grid and the envelopes, which render again only when an axis or an envelope changes. */
const StaticLayer = memo(
  ({ plot, xTicks, yTicks, series }: EnvelopeGeometry) => {
    const colors = useColors();
    return (
      <>
        <ChartGrid plot={plot} xTicks={xTicks} yTicks={yTicks} />
        {series.map(({ kind, outlinePath }) => (
          <Path
            key={kind}
            d={outlinePath}
            fill={colors.primary}
            fillOpacity={kind === 'attached' ? 0.04 : 0.09}
            stroke={colors.text}
            strokeWidth={1.5}
            strokeLinejoin="round"
            strokeDasharray={kind === 'attached' ? '5 4' : undefined}
          />
        ))}
      </>
    );
  },
  (previous, next) => isEqual(getStaticInputs(previous), getStaticInputs(next)),
);

function EnvelopeDrawing({ geometry }: { geometry: EnvelopeGeometry }) {
  const colors = useColors();
  const { plot, series, ogeLimit, markerLabels } = geometry;
  return (
    <Svg {...plot.size}>
      <StaticLayer {...geometry} />
      {ogeLimit && (
        <>
          <Path d={createLinePath(ogeLimit.points)} stroke={colors.error} strokeWidth={1.25} />
          <ChartLabel
            {...ogeLimit.label.center}
            text={ogeLimit.label.text}
            color="error"
            haloColor="surface"
          />
        </>
      )}
      {series.map(({ kind, limitLabel }) => (
        <ChartLabel key={kind} {...limitLabel.center} text={limitLabel.text} haloColor="surface" />
      ))}
      {markerLabels.map(
        ({ text, anchor, leaderEnd }) =>
          leaderEnd && (
            <Line
              key={text}
              x1={anchor.x}
              y1={anchor.y}
              x2={leaderEnd.x}
              y2={leaderEnd.y}
              stroke={colors.textSecondary}
              strokeWidth={0.75}
            />
          ),
      )}
      {series.map(entry => (
        <FuelPath key={entry.kind} series={entry} />
      ))}
      {markerLabels.map(({ text, anchor, center }) => (
        <ChartLabel
          key={text}
          {...center}
          text={text}
          color={getMarkerColor(anchor)}
          fontSize={POINT_LABEL_FONT_SIZE}
          isStrong={anchor.fuelState !== 'zeroFuel'}
        />
      ))}
    </Svg>
  );
}

/** Weight against longitudinal CG, with the path from take-off through landing to zero fuel. */
export function EnvelopeChart({ data, height }: { data: EnvelopeChartData; height: number }) {
  return (
    <ChartFrame summary={describeEnvelopeChart(data)} height={height}>
      {size => <EnvelopeDrawing geometry={createEnvelopeGeometry(data, size)} />}
    </ChartFrame>
  );
}
