import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A row's label and caption, filling the width that its other children leave. */
export function RowLabel({ label, caption }: { label: string; caption?: string }) {
  return (
    <View style={styles.labels}>
      <AppText preset="label">{label}</AppText>
      {caption !== undefined && (
        <AppText preset="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
