import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { Touchable } from '../../../components/Touchable';
import { describeLegPoint } from '../../../lib/e6b/describeMap';
import { formatCoordinates } from '../../../lib/e6b/formatCoordinates';
import { LEG_END_LABELS, type LegEnd, type LegPoint } from '../../../lib/e6b/legPoints';
import { useColors } from '../../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../../lib/theme/metrics';
import type { PointEditor } from '../usePointEditor';
import { PointDialog } from './PointDialog';

interface PointButtonProps {
  end: LegEnd;
  point: LegPoint | null;
  onPress: () => void;
}

function PointButton({ end, point, onPress }: PointButtonProps) {
  const colors = useColors();
  const { isLargeText } = useLayoutClass();
  return (
    <Touchable
      aria-label={describeLegPoint(end, point)}
      accessibilityHint="Enter coordinates"
      onPress={onPress}
      style={[
        styles.point,
        isLargeText && styles.fullRowPoint,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {point && point.name === undefined ? (
        <AppText preset="captionStrong" style={styles.text}>
          {formatCoordinates(point).replace(' ', '\n')}
        </AppText>
      ) : (
        <AppText
          preset="label"
          color={point ? 'text' : 'primary'}
          numberOfLines={2}
          style={styles.text}
        >
          {point?.name ?? LEG_END_LABELS[end]}
        </AppText>
      )}
    </Touchable>
  );
}

interface RouteBarProps {
  pointEditor: PointEditor;
  onEnterPoint: (end: LegEnd, point: LegPoint) => void;
}

/** The two points, each of which opens coordinate entry, and the buttons that reverse and clear. */
export function RouteBar({ pointEditor: { points, changePoints }, onEnterPoint }: RouteBarProps) {
  const [editedEnd, setEditedEnd] = useState<LegEnd | null>(null);
  const { from, to } = points;
  const isEmpty = !from && !to;
  return (
    <View style={styles.bar}>
      <PointButton end="from" point={from} onPress={() => setEditedEnd('from')} />
      <IconButton
        icon="swap-horizontal"
        label="Reverse the leg"
        isDisabled={isEmpty}
        onPress={() => changePoints({ from: to, to: from })}
      />
      <PointButton end="to" point={to} onPress={() => setEditedEnd('to')} />
      <IconButton
        icon="trash-can-outline"
        label="Clear the leg"
        isDisabled={isEmpty}
        onPress={() => changePoints({ from: null, to: null })}
      />
      {editedEnd && (
        <PointDialog
          title={LEG_END_LABELS[editedEnd]}
          point={points[editedEnd]}
          onCancel={() => setEditedEnd(null)}
          onSubmit={point => {
            setEditedEnd(null);
            onEnterPoint(editedEnd, point);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginRight: -SPACING.sm },
  point: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  fullRowPoint: { flexBasis: '75%' },
  text: { textAlign: 'center' },
});
