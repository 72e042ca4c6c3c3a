import { Circle } from 'react-native-svg';
import type { EnvelopeMarker } from '../../lib/charts/envelopeGeometry';
import { MARKER_RADII } from '../../lib/charts/envelopeGeometry';
import type { ColorToken } from '../../lib/theme/colors';
import { useColors } from '../../lib/theme/ColorsContext';

/** Zero fuel outside the envelope is a caution, because no flight is planned to reach it. */
export function getMarkerColor({ isInside, fuelState }: EnvelopeMarker): ColorToken {
  if (isInside) {
    return 'primary';
  }
  return fuelState === 'zeroFuel' ? 'warning' : 'error';
}

/** A disc at take-off, a ring at landing and a dot at zero fuel. */
export function EnvelopePoint({ marker }: { marker: EnvelopeMarker }) {
  const colors = useColors();
  const color = colors[getMarkerColor(marker)];
  return (
    <Circle
      cx={marker.x}
      cy={marker.y}
      r={MARKER_RADII[marker.fuelState]}
      fill={marker.fuelState === 'landing' ? colors.surface : color}
      stroke={color}
      strokeWidth={2}
    />
  );
}
