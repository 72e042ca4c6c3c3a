import { noop } from 'es-toolkit';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../lib/theme/ColorsContext';
import { Dialog } from './Dialog';

/** Blocks the screen while a task runs. It cannot be dismissed. */
export function BusyDialog({ title }: { title: string }) {
  const colors = useColors();
  return (
    <Dialog title={title} actions={[]} onDismiss={noop}>
      <ActivityIndicator size="large" color={colors.primary} />
    </Dialog>
  );
}
