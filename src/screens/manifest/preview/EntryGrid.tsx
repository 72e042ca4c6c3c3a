import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import type { Entry } from '../../../lib/manifest/manifest';
import { formatContent } from '../../../lib/manifest/manifestText';
import { SPACING } from '../../../lib/theme/metrics';

export function EntryGrid({ entries }: { entries: Entry[] }) {
  const { isLargeText } = useLayoutClass();
  return (
    <View style={styles.grid}>
      {entries.map(({ label, content, note }) => (
        <View key={label} accessible style={isLargeText ? styles.fullCell : styles.halfCell}>
          <AppText preset="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText preset="label">{formatContent(content)}</AppText>
          {note !== undefined && (
            <AppText preset="caption" color="textSecondary">
              {note}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  halfCell: { width: '50%', paddingRight: SPACING.sm },
  fullCell: { width: '100%' },
});
