import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from './Card';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2, gap: 0 } });
