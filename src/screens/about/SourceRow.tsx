import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../lib/theme/metrics';

export interface SourceRowProps {
  title: string;
  text: string;
  caption?: string;
}

export function SourceRow({ title, text, caption }: SourceRowProps) {
  return (
    <View style={styles.row}>
      <AppText preset="label">{title}</AppText>
      <AppText color="textSecondary">{text}</AppText>
      {caption !== undefined && (
        <AppText selectable preset="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: SPACING.md } });
