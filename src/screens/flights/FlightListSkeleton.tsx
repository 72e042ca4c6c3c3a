import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';

const NAME_WIDTHS = ['55%', '40%', '62%', '47%'] as const;

export function FlightListSkeleton() {
  const colors = useColors();
  const barStyle = [styles.bar, { backgroundColor: colors.surfaceVariant }];
  return (
    <Section title="Reading your flights…">
      <RowGroup>
        {NAME_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={[barStyle, { width }]} />
            <View style={barStyle} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingVertical: SPACING.lg },
  bar: { width: '22%', height: 16, borderRadius: RADIUS.chip },
});
