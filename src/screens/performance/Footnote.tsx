import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SPACING } from '../../lib/theme/metrics';

export function Footnote({
  icon = 'information-outline',
  text,
}: {
  icon?: IconName;
  text: string;
}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText preset="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Renders nothing at or above 0 ft. */
export function NegativeAltitudeNote({ pressureAltitudeFt }: { pressureAltitudeFt: number }) {
  return pressureAltitudeFt < 0 && <Footnote text="Read at 0 ft, where the charts start." />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
