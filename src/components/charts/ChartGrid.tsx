import { clamp } from 'es-toolkit';
import { Path } from 'react-native-svg';
import type { Plot, Tick } from '../../lib/charts/plot';
import { estimateTextSize } from '../../lib/charts/positionLabels';
import { useColors } from '../../lib/theme/ColorsContext';
import { TEXT_PRESETS } from '../../lib/theme/typography';
import { ChartLabel } from './ChartLabel';

const LABEL_OFFSET = { x: 5, y: 12 };

interface ChartGridProps {
  plot: Plot;
  xTicks: Tick[];
  yTicks: Tick[];
}

/** The grid lines and the labels of both axes. */
export function ChartGrid({ plot: { area, size }, xTicks, yTicks }: ChartGridProps) {
  const colors = useColors();
  const gridPath = [
    ...xTicks.map(({ position }) => `M${position} ${area.top}V${area.bottom}`),
    ...yTicks.map(({ position }) => `M${area.left} ${position}H${area.right}`),
  ].join('');

  function getLabelX({ position, label }: Tick): number {
    const halfWidth = estimateTextSize(label, TEXT_PRESETS.tick.fontSize).width / 2;
    return clamp(position, halfWidth, size.width - halfWidth);
  }

  return (
    <>
      <Path d={gridPath} stroke={colors.textSecondary} strokeOpacity={0.2} fill="none" />
      {xTicks.map(tick => (
        <ChartLabel
          key={tick.position}
          x={getLabelX(tick)}
          y={area.bottom + LABEL_OFFSET.y}
          text={tick.label}
        />
      ))}
      {yTicks.map(tick => (
        <ChartLabel
          key={tick.position}
          x={area.left - LABEL_OFFSET.x}
          y={tick.position}
          text={tick.label}
          anchor="end"
        />
      ))}
    </>
  );
}
