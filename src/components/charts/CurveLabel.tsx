import { G } from 'react-native-svg';
import type { CurvePosition } from '../../lib/charts/hoverGeometry';
import { estimateTextSize } from '../../lib/charts/positionLabels';
import { TEXT_PRESETS } from '../../lib/theme/typography';
import { ChartLabel } from './ChartLabel';
import { ChartLine } from './ChartLine';

const GAP_MARGIN = 4;

/** A label along a curve. It erases a gap in the curve, which would otherwise hide a minus sign. */
export function CurveLabel({ text, center }: { text: string; center: CurvePosition }) {
  const halfGap = estimateTextSize(text, TEXT_PRESETS.tick.fontSize).width / 2 + GAP_MARGIN;
  return (
    <G transform={`translate(${center.x} ${center.y}) rotate(${center.angleDeg})`}>
      <ChartLine path={`M${-halfGap} 0H${halfGap}`} color="surface" width={5} />
      <ChartLabel x={0} y={0} text={text} color="text" haloColor="surface" isStrong />
    </G>
  );
}
