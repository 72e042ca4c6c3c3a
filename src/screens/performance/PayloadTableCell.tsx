import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { getStatusLabel, STATUS_APPEARANCES } from '../../components/status/statusAppearance';
import { Touchable } from '../../components/Touchable';
import type { PayloadCell } from '../../lib/flight/payloadTable';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS } from '../../lib/theme/metrics';
import { formatConditions } from '../../lib/units/format';

interface PayloadTableCellProps {
  cell: PayloadCell;
  onPress: () => void;
}

export function PayloadTableCell({ cell, onPress }: PayloadTableCellProps) {
  const colors = useColors();
  const { isLargeText } = useLayoutClass();
  const { conditions, isCurrent, status, signedMarginText, marginText } = cell;
  const { icon, color, fill } = STATUS_APPEARANCES[status];
  return (
    <Touchable
      aria-label={`${formatConditions(conditions)}, ${getStatusLabel(status, marginText)}`}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: colors[fill], borderColor: colors[isCurrent ? 'primary' : fill] },
      ]}
    >
      <AppText preset={isLargeText ? 'tickStrong' : 'captionStrong'} color={color}>
        {signedMarginText}
      </AppText>
      {status !== 'unknown' && <Icon name={icon} size={13} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.chip,
  },
});
