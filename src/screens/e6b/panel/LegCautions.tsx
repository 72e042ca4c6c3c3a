import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { StatusBanner } from '../../../components/status/StatusBanner';
import { useAnnouncement } from '../../../components/status/useAnnouncement';
import { getLegCautions } from '../../../lib/flight/legNotices';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { useLegFuelAction } from '../../../lib/store/useLegFuelAction';
import { SPACING } from '../../../lib/theme/metrics';

/** The leg's cautions. The one about the planned burn has the button that resolves it. */
export function LegCautions() {
  const { isLargeText } = useLayoutClass();
  const cautions = getLegCautions(useFlightEvaluation());
  const legFuelAction = useLegFuelAction();

  useAnnouncement(cautions.map(({ message }) => message).join('. '));

  return cautions.map(({ kind, message }) => (
    <View key={kind} style={[styles.caution, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.message}>
        <StatusBanner status="caution" message={message} size="compact" isRounded />
      </View>
      {kind === 'legFuelAboveBurn' && legFuelAction && (
        <Button {...legFuelAction} style={!isLargeText && styles.button} />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  caution: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  message: { flex: 1 },
  button: { width: 108, paddingHorizontal: SPACING.xs },
});
