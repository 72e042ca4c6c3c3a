import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SPACING } from '../../lib/theme/metrics';

/** One item of a list in a dialog. children go below the title. */
export function IconRow({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="textSecondary" />
      <View style={styles.texts}>
        <AppText preset="label">{title}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
