import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LEG_END_LABELS, type LegEnd } from '../../../lib/e6b/legPoints';
import { SPACING } from '../../../lib/theme/metrics';

/** Takes the place of the results until both points are set. */
export function PointPrompt({ end }: { end: LegEnd }) {
  const label = LEG_END_LABELS[end];
  return (
    <View style={styles.prompt}>
      <Icon name="gesture-tap" size={36} color="mapRoute" />
      <View style={styles.texts}>
        <AppText preset="title">{`Tap the map to set the ${label.toLowerCase()}`}</AppText>
        <AppText preset="caption" color="textSecondary">
          {`Zoom in to pick an airfield, or tap ${label} to enter coordinates.`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of LegResults, so that the map keeps its size when they appear.
  prompt: { minHeight: 110, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
