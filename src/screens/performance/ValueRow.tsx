import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../lib/theme/metrics';

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** A label with its value at the trailing edge. The value moves below a label that needs the width. */
export function ValueRow({ label, value, isEmphasized = false }: ValueRowProps) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText
        preset={isEmphasized ? 'label' : 'caption'}
        color={isEmphasized ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText preset={isEmphasized ? 'value' : 'label'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
