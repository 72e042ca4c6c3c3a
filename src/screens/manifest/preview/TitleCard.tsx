import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { Manifest } from '../../../lib/manifest/manifest';
import { formatContent, getFlightEntries } from '../../../lib/manifest/manifestText';
import { useColors } from '../../../lib/theme/ColorsContext';
import { SPACING } from '../../../lib/theme/metrics';

export function TitleCard({ manifest }: { manifest: Manifest }) {
  const colors = useColors();
  const [takeoff] = manifest.states;
  return (
    <Card style={{ backgroundColor: colors.brand }}>
      <View>
        <View style={styles.row}>
          <View accessible>
            <AppText preset="caption" color="onBrandSecondary">
              Load manifest
            </AppText>
            <AppText preset="result" color="onBrand">
              {manifest.registration}
            </AppText>
          </View>
          {takeoff && (
            <View accessible style={styles.entry}>
              <AppText preset="caption" color="onBrandSecondary">
                {takeoff.label}
              </AppText>
              <AppText preset="result" color="onBrand">
                {takeoff.weight.actual.text}
                <AppText preset="unit" color="onBrandSecondary">
                  {` ${takeoff.weight.actual.unit}`}
                </AppText>
              </AppText>
            </View>
          )}
        </View>
        <AppText preset="label" color="onBrand">
          {manifest.flightName}
        </AppText>
      </View>
      <View style={[styles.row, styles.entries, { borderColor: colors.brandAccent }]}>
        {getFlightEntries(manifest).map(({ label, content }) => (
          <View key={label} accessible style={styles.entry}>
            <AppText preset="caption" color="onBrandSecondary">
              {label}
            </AppText>
            <AppText preset="label" color="onBrand">
              {formatContent(content)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  entries: { paddingTop: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth },
  entry: { maxWidth: '100%' },
});
