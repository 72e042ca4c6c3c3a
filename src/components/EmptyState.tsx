import { StyleSheet, View } from 'react-native';
import { useColors } from '../lib/theme/ColorsContext';
import { SPACING } from '../lib/theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next steps. The first is the main one. */
  actions: ButtonProps[];
}

/** An empty or failed state. It centres itself in the free space of a ScrollContent or list. */
export function EmptyState({ icon, title, message, actions }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name={icon} size={40} color="textSecondary" />
      </View>
      <AppText role="heading" preset="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            size="large"
            variant={index === 0 ? 'primary' : 'text'}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  iconCircle: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  text: { textAlign: 'center', maxWidth: 360 },
  actions: { gap: SPACING.xs, marginTop: SPACING.lg, minWidth: 220, maxWidth: '100%' },
});
