import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { Rectangle } from '../../../lib/map/screenGeometry';

/** A drawing in view coordinates that covers bounds. */
export function MapSvg({
  bounds: { x, y, width, height },
  testID,
  children,
}: PropsWithChildren<{ bounds: Rectangle; testID: string }>) {
  return (
    <Svg
      testID={testID}
      width={width}
      height={height}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={[styles.svg, { left: x, top: y }]}
    >
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({ svg: { position: 'absolute' } });
