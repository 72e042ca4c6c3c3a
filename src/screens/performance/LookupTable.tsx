import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import type { WorkedTable } from '../../lib/flight/workedCalculation/workedStep';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';

/** Fits "10,500 ft" at the normal text size. */
const MIN_COLUMN_WIDTH = 60;

/** The chart values around a reading. It scrolls sideways when large text does not fit. */
export function LookupTable({ table }: { table: WorkedTable }) {
  const colors = useColors();
  const { fontScale } = useLayoutClass();
  const { unitSymbol, columnLabels, rows, inputRowIndex, inputColumnIndex } = table;
  const cellStyle = [styles.cell, { minWidth: MIN_COLUMN_WIDTH * fontScale }];

  const renderHeader = (label: string, isInput: boolean, key?: number) => (
    <View key={key} aria-hidden style={cellStyle}>
      <AppText
        preset={isInput ? 'captionStrong' : 'caption'}
        color={isInput ? 'text' : 'textSecondary'}
      >
        {label}
      </AppText>
    </View>
  );

  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <View style={[styles.table, { backgroundColor: colors.background }]}>
        <View style={styles.row}>
          {renderHeader(unitSymbol, false)}
          {columnLabels.map((label, index) =>
            renderHeader(label, index === inputColumnIndex, index),
          )}
        </View>
        {rows.map(({ label, cells }, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {renderHeader(label, rowIndex === inputRowIndex)}
            {cells.map((text, columnIndex) => {
              const isReading = rowIndex === inputRowIndex && columnIndex === inputColumnIndex;
              return (
                <View
                  key={columnIndex}
                  accessible
                  aria-hidden={text === ''}
                  aria-label={`${label}, ${columnLabels[columnIndex]}: ${text}`}
                  style={[cellStyle, isReading && { backgroundColor: colors.text }]}
                >
                  <AppText
                    preset={isReading ? 'captionStrong' : 'caption'}
                    color={isReading ? 'surface' : 'text'}
                  >
                    {text}
                  </AppText>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  table: { flexGrow: 1, padding: SPACING.xs, borderRadius: RADIUS.field },
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.chip },
});
