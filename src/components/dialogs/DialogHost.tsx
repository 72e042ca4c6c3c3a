import { noop } from 'es-toolkit';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const DialogCountContext = createContext<(update: (count: number) => number) => void>(noop);

/** Counts the calling dialog as open while it is mounted. */
export function useDialogRegistration(): void {
  const setDialogCount = useContext(DialogCountContext);
  useEffect(() => {
    setDialogCount(count => count + 1);
    return () => setDialogCount(count => count - 1);
  }, [setDialogCount]);
}

/** Hides children from screen readers while a dialog is open, which Paper's Modal does not do. */
export function DialogHost({ children }: PropsWithChildren) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.host}>
      <DialogCountContext value={setDialogCount}>{children}</DialogCountContext>
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
