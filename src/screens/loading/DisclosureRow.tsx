import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../lib/theme/metrics';

interface DisclosureRowProps {
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** A row of a RowGroup that folds and unfolds the rows below it. */
export function DisclosureRow({ label, isExpanded, onChange }: DisclosureRowProps) {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.row}
    >
      <AppText preset="label" color="primary" style={styles.label}>
        {label}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingVertical: SPACING.sm },
  label: { flex: 1 },
});
