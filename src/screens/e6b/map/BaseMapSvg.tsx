import { memo } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import type { MapScene } from '../../../lib/map/buildMapScene';
import type { LabeledLandmark } from '../../../lib/map/layOutLabels';
import { useColors } from '../../../lib/theme/ColorsContext';
import { TEXT_PRESETS } from '../../../lib/theme/typography';
import { MapSvg } from './MapSvg';

const LINE_WIDTH_PT = 0.75;
const FAINT_LINE_OPACITY = 0.45;
const HALO_WIDTH_PT = 2.5;
const { fontFamily, fontSize } = TEXT_PRESETS.tick;

function LandmarkNames({ landmarks }: { landmarks: LabeledLandmark[] }) {
  return landmarks.map(({ name, labelOrigin }, index) => (
    <Text key={index} {...labelOrigin} fontFamily={fontFamily} fontSize={fontSize}>
      {name}
    </Text>
  ));
}

/** Land, water, the graticule and landmarks. */
export const BaseMapSvg = memo(({ scene }: { scene: MapScene }) => {
  const colors = useColors();
  const { bounds, baseMap, towns, airfields } = scene;
  return (
    <MapSvg bounds={bounds} testID="base-map">
      <Rect {...bounds} fill={colors.mapWater} />
      <G
        transform={baseMap.transform}
        strokeWidth={LINE_WIDTH_PT * baseMap.unitsPerPt}
        strokeLinejoin="round"
      >
        <Path d={baseMap.landPath} fill={colors.mapLand} />
        <Path d={baseMap.lakePath} fill={colors.mapWater} />
        <Path d={baseMap.coastlinePath} fill="none" stroke={colors.mapCoastline} />
        <Path
          d={baseMap.borderPath}
          fill="none"
          stroke={colors.textSecondary}
          strokeOpacity={FAINT_LINE_OPACITY}
        />
      </G>
      <Path
        d={scene.graticulePath}
        fill="none"
        stroke={colors.mapCoastline}
        strokeWidth={LINE_WIDTH_PT}
        strokeOpacity={FAINT_LINE_OPACITY}
      />
      <Path d={scene.townSymbolPath} fill={colors.textSecondary} />
      <Path d={scene.airfieldSymbolPath} fill="none" stroke={colors.primary} strokeWidth={1.25} />
      <G
        fill={colors.mapLand}
        stroke={colors.mapLand}
        strokeWidth={HALO_WIDTH_PT}
        strokeLinejoin="round"
      >
        <LandmarkNames landmarks={[...towns, ...airfields]} />
      </G>
      <G fill={colors.textSecondary}>
        <LandmarkNames landmarks={towns} />
      </G>
      <G fill={colors.primary}>
        <LandmarkNames landmarks={airfields} />
      </G>
    </MapSvg>
  );
});
