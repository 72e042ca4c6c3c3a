import { StyleSheet, View } from 'react-native';
import { DISCLAIMER } from '../lib/appInfo';
import { SPACING } from '../lib/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowGroup } from './RowGroup';

const STATEMENTS: { icon: IconName; title: string; text: string }[] = [
  { icon: 'information-outline', title: 'General information only', text: DISCLAIMER },
  {
    icon: 'engine-outline',
    title: 'For the Arriel 2B1',
    text: 'The figures are not verified for the Arriel 2B or for the B3e/H125.',
  },
  {
    icon: 'book-open-outline',
    title: 'Check your supplements',
    text: 'Only the sand filter, the cargo hooks and the 2,370 kg gross weight are covered. Others, such as floats, add their own limits.',
  },
];

export function DisclaimerCard() {
  return (
    <RowGroup>
      {STATEMENTS.map(({ icon, title, text }) => (
        <View key={title} style={styles.statement}>
          <Icon name={icon} color="textSecondary" />
          <View style={styles.texts}>
            <AppText preset="label">{title}</AppText>
            <AppText color="textSecondary">{text}</AppText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  statement: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
