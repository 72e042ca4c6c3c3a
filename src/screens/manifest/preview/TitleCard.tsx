import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { Manifest } from '../../../lib/manifest/manifest';
import { formatContent, getFlightEntries } from '../../../lib/manifest/manifestText';
import { useColors } from '../../../lib/theme/ColorsContext';
import { SPACING } from '../../../lib/theme/metrics';

function CaptionedValue({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View accessible style={styles.entry}>
      <AppText preset="caption" color="onBrandSecondary">
        {caption}
      </AppText>
      {children}
    </View>
  );
}

export function TitleCard({ manifest }: { manifest: Manifest }) {
  const colors = useColors();
  const [takeoff] = manifest.states;
  return (
    <Card style={{ backgroundColor: colors.brand }}>
      <View style={styles.row}>
        <CaptionedValue caption="Load manifest">
          <AppText preset="result" color="onBrand">
            {manifest.registration}
          </AppText>
          <AppText preset="label" color="onBrand">
            {manifest.flightName}
          </AppText>
        </CaptionedValue>
        {takeoff && (
          <CaptionedValue caption={takeoff.label}>
            <AppText preset="result" color="onBrand">
              {takeoff.weight.actual.text}
              <AppText
                preset="unit"
                color="onBrandSecondary"
              >{` ${takeoff.weight.actual.unit}`}</AppText>
            </AppText>
          </CaptionedValue>
        )}
      </View>
      <View style={[styles.row, styles.entries, { borderColor: colors.brandAccent }]}>
        {getFlightEntries(manifest).map(({ label, content }) => (
          <CaptionedValue key={label} caption={label}>
            <AppText preset="label" color="onBrand">
              {formatContent(content)}
            </AppText>
          </CaptionedValue>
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
