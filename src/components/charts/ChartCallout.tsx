import { clamp } from 'es-toolkit';
import { Circle, Line, Rect } from 'react-native-svg';
import { CALLOUT_FONT_SIZE, type Callout } from '../../lib/charts/callout';
import { useColors } from '../../lib/theme/ColorsContext';
import { ChartLabel } from './ChartLabel';

const CORNER_RADIUS = 6;

/** A marker, joined to its filled label. */
export function ChartCallout({ callout: { text, anchor, center, box } }: { callout: Callout }) {
  const colors = useColors();
  return (
    <>
      <Line
        x1={anchor.x}
        y1={anchor.y}
        x2={clamp(anchor.x, box.left + CORNER_RADIUS, box.right - CORNER_RADIUS)}
        y2={clamp(anchor.y, box.top + CORNER_RADIUS, box.bottom - CORNER_RADIUS)}
        stroke={colors.text}
        strokeWidth={1.5}
      />
      <Circle
        cx={anchor.x}
        cy={anchor.y}
        r={3.5}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={2}
      />
      <Rect
        x={box.left}
        y={box.top}
        width={box.right - box.left}
        height={box.bottom - box.top}
        rx={CORNER_RADIUS}
        fill={colors.text}
      />
      <ChartLabel {...center} text={text} color="surface" fontSize={CALLOUT_FONT_SIZE} isStrong />
    </>
  );
}
