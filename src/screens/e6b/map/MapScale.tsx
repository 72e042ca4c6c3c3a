import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ChartLabel } from '../../../components/charts/ChartLabel';
import { getScaleBar, MAX_SCALE_BAR_WIDTH_PT } from '../../../lib/map/getScaleBar';
import { MAP_ATTRIBUTION } from '../../../lib/map/mapCredits';
import type { MapViewport } from '../../../lib/records/settings';
import { useColors } from '../../../lib/theme/ColorsContext';
import { formatNumber } from '../../../lib/units/format';

const LEFT_PT = 4;
const MAX_LABEL_WIDTH_PT = 66;
const ATTRIBUTION_FONT_SIZE_PT = 9;

/** The scale bar, above the credit for the map's data. */
export const MapScale = memo(({ viewport }: { viewport: MapViewport }) => {
  const colors = useColors();
  const { distanceNm, widthPt } = getScaleBar(viewport);
  const distance = `${formatNumber(distanceNm, distanceNm < 1 ? 1 : 0)} NM`;
  return (
    <View accessible role="img" aria-label={`Scale bar, ${distance}. ${MAP_ATTRIBUTION}`}>
      <Svg width={MAX_SCALE_BAR_WIDTH_PT + MAX_LABEL_WIDTH_PT} height={32}>
        <Path
          d={`M${LEFT_PT} 6v6h${widthPt}v-6`}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
        />
        <ChartLabel
          x={LEFT_PT + widthPt + 6}
          y={9}
          text={distance}
          anchor="start"
          color="text"
          haloColor="mapLand"
        />
        <ChartLabel
          x={LEFT_PT}
          y={24}
          text={MAP_ATTRIBUTION}
          anchor="start"
          fontSize={ATTRIBUTION_FONT_SIZE_PT}
          haloColor="mapLand"
        />
      </Svg>
    </View>
  );
});
