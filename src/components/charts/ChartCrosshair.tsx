import { Circle, Path } from 'react-native-svg';
import { getCrosshairLines } from '../../lib/charts/crosshair';
import type { Box, Point } from '../../lib/charts/geometry';
import { createLinePath } from '../../lib/charts/plot';
import { useColors } from '../../lib/theme/ColorsContext';

export function ChartCrosshair({ area, point }: { area: Box; point: Point }) {
  const colors = useColors();
  const center = { cx: point.x, cy: point.y };
  return (
    <>
      <Path
        d={getCrosshairLines(area, point).map(createLinePath).join('')}
        stroke={colors.primary}
        fill="none"
      />
      <Circle {...center} r={15} fill={colors.primary} fillOpacity={0.2} />
      <Circle {...center} r={6} fill={colors.primary} stroke={colors.surface} strokeWidth={1.5} />
    </>
  );
}
