import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { SPACING } from '../../lib/theme/metrics';
import { AppText } from '../AppText';
import { ChartLine, type LineStyle } from './ChartLine';

const SWATCH = { width: 20, height: 4 };

export function ChartLegend({ entries }: { entries: { label: string; lineStyle: LineStyle }[] }) {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, lineStyle }, index) => (
        <View key={index} style={styles.entry}>
          <Svg {...SWATCH}>
            <ChartLine path={`M0 ${SWATCH.height / 2}H${SWATCH.width}`} {...lineStyle} />
          </Svg>
          <AppText preset="caption" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
