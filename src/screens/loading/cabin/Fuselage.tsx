import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../../lib/theme/ColorsContext';
import { PLAN_SIZE } from './cabinLayout';

const SKIDS = 'M52 4H262M52 220H262';
const CROSS_TUBES = 'M84 4V220M228 4V220';
const OUTLINE =
  'M362 99L328 92C275 28 215 11 135 11C50 11 8 48 8 112C8 176 50 213 135 213C215 213 275 196 328 132L362 125';
const WINDSCREEN = 'M42 56C26 70 18 90 18 112C18 134 26 154 42 168C37 134 37 90 42 56Z';

/** The helicopter from above, behind the tiles of the cabin plan. */
export const Fuselage = memo(() => {
  const colors = useColors();
  const { width, height } = PLAN_SIZE;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
    >
      <Path d={SKIDS} stroke={colors.outline} strokeWidth={5} strokeLinecap="round" />
      <Path d={CROSS_TUBES} stroke={colors.outline} strokeWidth={4} />
      <Path d={OUTLINE} fill={colors.background} stroke={colors.textSecondary} strokeWidth={1.25} />
      <Path d={WINDSCREEN} fill={colors.brandAccent} fillOpacity={0.3} />
    </Svg>
  );
});
