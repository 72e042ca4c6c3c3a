import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../lib/theme/metrics';
import { Button, type ButtonProps } from '../Button';
import { COLUMN_STYLE } from './ScrollContent';
import { useLayoutClass } from './useLayoutClass';

/** A screen's main actions, pinned below its content. */
export function ActionBar({ actions }: { actions: ButtonProps[] }) {
  const { isLargeText, isPhoneLandscape } = useLayoutClass();
  return (
    <View style={styles.bar}>
      {actions.map(action => (
        <Button
          key={action.label}
          size={isPhoneLandscape ? 'regular' : 'large'}
          style={isLargeText ? styles.contentSizedAction : styles.equalAction}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
  },
  equalAction: { flex: 1 },
  contentSizedAction: { flexGrow: 1, maxWidth: '100%' },
});
