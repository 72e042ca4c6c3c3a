import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { ChartLabel } from '../../../components/charts/ChartLabel';
import { getLegDraft } from '../../../lib/flight/legDraft';
import { selectHasInvalidEntry } from '../../../lib/store/selectors';
import { useAppState } from '../../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { useColors } from '../../../lib/theme/ColorsContext';
import { MIN_TOUCH_TARGET } from '../../../lib/theme/metrics';
import { TEXT_PRESETS } from '../../../lib/theme/typography';
import { formatBearing, formatNumber } from '../../../lib/units/format';

export const WIND_INDICATOR_WIDTH_PT = 90;

const CENTER_PT = MIN_TOUCH_TARGET / 2;
const TEXT_X_PT = 43;
/** Points south, as a wind from 360° blows. */
const ARROW_PATH = 'M0 11l-6-9h4.5v-13h3v13h4.5z';

/** An arrow that points the way the wind blows, with the wind in use. */
export function WindIndicator() {
  const colors = useColors();
  const { windFromDeg, windKt } = getLegDraft(useFlightEvaluation().flight);
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const hasArrow = windKt > 0 && !hasInvalidEntry;
  const direction = hasArrow ? `${formatBearing(windFromDeg)}T` : 'Wind';
  const speed = windKt > 0 ? `${formatNumber(windKt)} kt` : 'Calm';

  return (
    <View
      accessible
      role="img"
      aria-hidden={hasInvalidEntry}
      aria-label={hasArrow ? `Wind arrow, from ${direction} at ${speed}` : 'Wind calm'}
    >
      <Svg width={WIND_INDICATOR_WIDTH_PT} height={MIN_TOUCH_TARGET}>
        <Circle cx={CENTER_PT} cy={CENTER_PT} r={15} fill={colors.surfaceVariant} />
        {hasArrow ? (
          <Path
            d={ARROW_PATH}
            fill={colors.text}
            transform={`translate(${CENTER_PT} ${CENTER_PT}) rotate(${windFromDeg})`}
          />
        ) : (
          <Circle
            cx={CENTER_PT}
            cy={CENTER_PT}
            r={5}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.5}
          />
        )}
        <ChartLabel x={TEXT_X_PT} y={14} text={direction} anchor="start" />
        <ChartLabel
          x={TEXT_X_PT}
          y={29}
          text={hasInvalidEntry ? '–' : speed}
          anchor="start"
          color="text"
          fontSize={TEXT_PRESETS.captionStrong.fontSize}
          isStrong
        />
      </Svg>
    </View>
  );
}
