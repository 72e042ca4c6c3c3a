import { Path } from 'react-native-svg';
import type { ColorToken } from '../../lib/theme/colors';
import { useColors } from '../../lib/theme/ColorsContext';

export interface LineStyle {
  color: ColorToken;
  width: number;
  dashArray?: string;
}

/** The line along which the flight manual's charts end. */
export const CHART_BOUNDARY_STYLE: LineStyle = {
  color: 'textSecondary',
  width: 1,
  dashArray: '3 3',
};

export function ChartLine({ path, color, width, dashArray }: LineStyle & { path: string }) {
  const colors = useColors();
  return (
    <Path
      d={path}
      stroke={colors[color]}
      strokeWidth={width}
      strokeDasharray={dashArray}
      strokeLinejoin="round"
      fill="none"
    />
  );
}
