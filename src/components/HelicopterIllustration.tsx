import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../lib/theme/ColorsContext';

const VIEW_BOX = { width: 240, height: 86 };

/** A side view of the AS350, for use on the brand colour. */
export function HelicopterIllustration({ width }: { width: number }) {
  const { brandIllustration, brandAccent } = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Circle
          cx={218}
          cy={41}
          r={17}
          fill="none"
          stroke={brandIllustration}
          strokeOpacity={0.35}
        />
        <G fill={brandIllustration}>
          {/* Main rotor and mast */}
          <Path d="M2 9.6 80 7v2.6L2 11.2ZM178 9.6 100 7v2.6l78 1.6ZM79 6.4h22v3.6H79ZM85 6.6q0-4.6 5-4.6t5 4.6ZM88 9h4v11h-4Z" />
          {/* Engine cowling and exhaust */}
          <Path d="M68 29q5-11 17-11h32q7 0 10 3l11-1 1 7-8 2 3 10Z" />
          {/* Cabin and tail boom */}
          <Path d="M17 57c2-9 20-29 46-30h42c12 0 22 8 36 11l85 1v5l-86 8c-14 3-24 16-44 16H40c-14 0-24-4-23-11Z" />
          {/* Fins */}
          <Path d="m219 40 13-27h6l-7 29 5 17h-5l-11-16Z" />
        </G>
        <G fill={brandAccent}>
          {/* Windows and stabiliser */}
          <Path d="M25 50c5-8 15-16 26-18.5L46 50ZM55 31h15v19H50ZM74 31h12q5 0 5 5v10q0 4-4 4H74ZM22 54h12l-1 8c-7-1-12-4-11-8Z" />
          <Path d="M181 42.2h18q1.4 1 0 2h-18q-1.4-1 0-2Z" />
        </G>
        {/* Skids */}
        <Path
          d="M26 77q4 6 12 6h78M55 67l-3 16M97 67l3 16"
          fill="none"
          stroke={brandIllustration}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
