import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import { formatNumber } from '../../lib/units/format';

interface ReadoutProps {
  label: string;
  text: string;
  unit: string;
  caption: string;
}

function Readout({ label, text, unit, caption }: ReadoutProps) {
  return (
    <View accessible aria-label={`${label}, ${text} ${unit}, ${caption}`} style={styles.readout}>
      <AppText preset="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <Figure preset="value" text={text} unit={unit} />
      <AppText preset="tick" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

/** Vy, VNE and endurance. */
export function SpeedsCard() {
  const { flight, performance, fuelPlan } = useFlightEvaluation();
  return (
    <Card style={styles.card}>
      <Readout label="Vy" text={formatNumber(performance.vyKt)} unit="kt" caption="best climb" />
      <Readout
        label={flight.hookLoadKg > 0 ? 'VNE, hook load' : 'VNE'}
        text={formatNumber(performance.vneKt, 0, 'down')}
        unit="kt"
        caption="power on, doors closed"
      />
      <Readout
        label="Endurance"
        text={fuelPlan.kind === 'plan' ? formatNumber(fuelPlan.enduranceMin, 0, 'down') : '—'}
        unit="min"
        caption={fuelPlan.kind === 'plan' ? 'no reserve' : 'out of chart'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  readout: { flexGrow: 1, maxWidth: '100%' },
});
