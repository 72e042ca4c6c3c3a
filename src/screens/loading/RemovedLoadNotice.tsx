import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { StatusText } from '../../components/status/StatusText';
import { SPACING } from '../../lib/theme/metrics';

interface RemovedLoadNoticeProps {
  text: string;
  loadLabel: string;
  onClear: () => void;
}

/** Offers to clear a load whose station or hook the helicopter no longer has. */
export function RemovedLoadNotice({ text, loadLabel, onClear }: RemovedLoadNoticeProps) {
  return (
    <View style={styles.row}>
      <StatusText status="exceeded" text={text} style={styles.text} />
      <Button label="Clear" accessibilityLabel={`Clear ${loadLabel}`} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  text: { flex: 1 },
});
