import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { RowGroup } from '../../components/RowGroup';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import { DISPLAY_UNITS } from '../../lib/units/displayUnits';
import { formatValue } from '../../lib/units/format';
import { listMomentRows } from '../../lib/weightBalance/momentTable';
import { DisclosureRow } from './DisclosureRow';

const AXES = [
  {
    label: 'Longitudinal',
    armKey: 'armLongM',
    momentKey: 'momentLongKgM',
    note: 'Arms are measured aft from the datum.',
  },
  {
    label: 'Lateral',
    armKey: 'armLatM',
    momentKey: 'momentLatKgM',
    note: 'Left is negative.',
  },
] as const;

interface TableRowProps extends Pick<AppTextProps, 'color'> {
  label: string;
  cells: string[];
  isTotal?: boolean;
}

/** Where the four columns do not fit, the label takes a line of its own. */
function TableRow({ label, cells, color, isTotal = false }: TableRowProps) {
  const colors = useColors();
  const { isNarrow, isLargeText } = useLayoutClass();
  const isStacked = isNarrow || isLargeText;
  const regularPreset = isLargeText ? 'tick' : 'caption';
  const preset = isTotal ? (`${regularPreset}Strong` as const) : regularPreset;
  return (
    <View
      accessible
      role="row"
      style={[
        styles.row,
        !isStacked && styles.columns,
        isTotal && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <AppText preset={preset} color={color} style={!isStacked && styles.label}>
        {label}
      </AppText>
      <View style={[styles.columns, !isStacked && styles.cells]}>
        {cells.map((text, index) => (
          <AppText key={index} preset={preset} color={color} style={styles.cell}>
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function MomentRows() {
  const { helicopter, weightBalance } = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const [axis, setAxis] = useState<(typeof AXES)[number]>(AXES[0]);
  const { weight, arm, moment } = DISPLAY_UNITS[helicopter.units];

  if (hasInvalidEntry) {
    return (
      <AppText color="textSecondary" style={styles.content}>
        Correct the entry that needs attention to see the moments.
      </AppText>
    );
  }
  return (
    <View style={styles.content}>
      <SegmentedControl
        label="Axis"
        options={AXES.map(value => ({ value, label: value.label }))}
        value={axis}
        onChange={setAxis}
      />
      <View role="table">
        <TableRow
          label="Item"
          color="textSecondary"
          cells={[`Weight\n${weight.symbol}`, `Arm\n${arm.symbol}`, `Moment\n${moment.symbol}`]}
        />
        {listMomentRows(weightBalance).map((row, index) => (
          <TableRow
            key={index}
            label={row.label}
            isTotal={row.isTotal}
            cells={[
              formatValue(row.weightKg, { ...weight, decimalCount: 1 }),
              formatValue(row[axis.armKey], arm),
              formatValue(row[axis.momentKey], moment),
            ]}
          />
        ))}
      </View>
      <AppText preset="caption" color="textSecondary">
        {`Moment = weight × arm. CG = total moment ÷ total weight. ${axis.note}`}
      </AppText>
    </View>
  );
}

/** Weight, arm and moment of every item, so that the totals can be checked by hand. */
export function MomentTable() {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowGroup>
      <DisclosureRow label="Moment table" isExpanded={isExpanded} onChange={setIsExpanded} />
      {isExpanded && <MomentRows />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.chip,
  },
  columns: { flexDirection: 'row' },
  label: { flex: 2 },
  cells: { flex: 3 },
  cell: { flex: 1, textAlign: 'right' },
});
