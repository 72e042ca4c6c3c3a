import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../lib/theme/metrics';
import { AppText } from '../AppText';
import { Dialog } from '../dialogs/Dialog';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export interface RowAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface RowActionsDialogProps {
  title: string;
  message: string;
  actions: RowAction[];
  onDelete: () => void;
  /** Called before the chosen action, and when none is chosen. */
  onClose: () => void;
}

/** Everything that can be done with one row of a list. Delete comes last. */
export function RowActionsDialog({
  title,
  message,
  actions,
  onDelete,
  onClose,
}: RowActionsDialogProps) {
  const deleteAction: RowAction = { label: 'Delete', icon: 'trash-can-outline', onPress: onDelete };
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      actions={[{ label: 'Cancel', onPress: onClose }]}
    >
      <View>
        {[...actions, deleteAction].map(action => (
          <Touchable
            key={action.label}
            aria-label={action.label}
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.action}
          >
            <Icon name={action.icon} color={action === deleteAction ? 'error' : 'primary'} />
            <AppText
              preset="label"
              color={action === deleteAction ? 'error' : 'text'}
              style={styles.label}
            >
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
});
