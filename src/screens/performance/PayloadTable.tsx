import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { Section } from '../../components/Section';
import { createPayloadTable } from '../../lib/flight/payloadTable';
import type { HoverLimitType } from '../../lib/records/flight';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import { DISPLAY_UNITS } from '../../lib/units/displayUnits';
import { formatNumber, formatTemperature } from '../../lib/units/format';
import { PayloadTableCell } from './PayloadTableCell';
import { useSetConditions } from './useSetConditions';

/** Fits "20,000" at the normal text size. */
const ROW_LABEL_WIDTH = 38;

function getColumnCount({ isNarrow, isLargeText }: ReturnType<typeof useLayoutClass>): number {
  if (isLargeText) {
    return 3;
  }
  return isNarrow ? 4 : 5;
}

/** The spare weight at altitudes and temperatures around the sliders. */
export function PayloadTable({ limitType }: { limitType: HoverLimitType }) {
  const evaluation = useFlightEvaluation();
  const layoutClass = useLayoutClass();
  const setConditions = useSetConditions();
  const { units } = evaluation.helicopter;
  const { oatsC, rows } = createPayloadTable(evaluation, limitType, getColumnCount(layoutClass));
  const rowLabelStyle = [styles.rowLabel, { width: ROW_LABEL_WIDTH * layoutClass.fontScale }];

  // Keys are indexes, so that a slider step updates the cells in place.
  return (
    <Section
      title={`Spare weight to hover ${limitType.toUpperCase()} (${DISPLAY_UNITS[units].weight.symbol})`}
      footnote="+ is spare and − is over, at take-off weight. A dash is out of chart. Tap a cell to set the sliders."
    >
      <Card style={styles.table}>
        <View aria-hidden style={styles.row}>
          <AppText preset="tick" color="textSecondary" style={rowLabelStyle}>
            ft
          </AppText>
          {oatsC.map((oatC, columnIndex) => (
            <AppText key={columnIndex} preset="tickStrong" style={styles.columnLabel}>
              {formatTemperature(oatC)}
            </AppText>
          ))}
        </View>
        {rows.map(({ pressureAltitudeFt, cells }, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <AppText aria-hidden preset="tickStrong" style={rowLabelStyle}>
              {formatNumber(pressureAltitudeFt)}
            </AppText>
            {cells.map((cell, columnIndex) => (
              <PayloadTableCell
                key={columnIndex}
                cell={cell}
                onPress={() => setConditions(cell.conditions)}
              />
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const CELL_GAP = 3;

const styles = StyleSheet.create({
  table: { gap: CELL_GAP, paddingHorizontal: SPACING.md },
  row: { flexDirection: 'row', gap: CELL_GAP },
  rowLabel: { alignSelf: 'center', textAlign: 'right', marginRight: CELL_GAP },
  columnLabel: { flex: 1, textAlign: 'center' },
});
