import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { getStatusLabel, STATUS_APPEARANCES } from '../../../components/status/statusAppearance';
import { StatusText } from '../../../components/status/StatusText';
import type { LimitCheck, StateRow } from '../../../lib/manifest/manifest';
import { formatLimits, LIMIT_CHECKS } from '../../../lib/manifest/manifestText';
import { SPACING } from '../../../lib/theme/metrics';
import { SplitLine } from './SplitLine';

function LimitCell({ label, check }: { label: string; check: LimitCheck }) {
  const { isNarrow } = useLayoutClass();
  const { text, unit } = check.actual;
  const { icon, color } = STATUS_APPEARANCES[check.status];
  const isWithin = check.status === 'within';
  const summary = `${label} ${text} ${unit}, limits ${formatLimits(check)}`;
  return (
    <View accessible aria-label={getStatusLabel(check.status, summary)}>
      <AppText preset="caption" color="textSecondary">{`${label}, ${unit}`}</AppText>
      <View style={styles.value}>
        <AppText preset="value" color={isWithin ? 'text' : color}>
          {text}
        </AppText>
        {!isWithin && <Icon name={icon} size={16} color={color} />}
      </View>
      <AppText preset={isNarrow ? 'tick' : 'caption'} color="textSecondary">
        {formatLimits(check)}
      </AppText>
    </View>
  );
}

/** Weight and both CGs at one fuel level, each above its limits. */
export function StateItem({ row }: { row: StateRow }) {
  return (
    <View style={styles.item}>
      <SplitLine
        leading={<AppText preset="label">{row.label}</AppText>}
        trailing={<StatusText status={row.status} text={row.statusText} />}
      />
      <View style={styles.cells}>
        {LIMIT_CHECKS.map(({ name, label }) => (
          <LimitCell key={name} label={label} check={row[name]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
