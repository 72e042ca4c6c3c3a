import { StyleSheet, View } from 'react-native';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import { AppText } from '../AppText';
import { useLayoutClass } from '../layout/useLayoutClass';
import { Touchable } from '../Touchable';

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null while no option is selected. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const { isLargeText } = useLayoutClass();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalSegment,
              isSelected && selectedStyle,
            ]}
          >
            <AppText
              preset="label"
              color={isSelected ? 'primary' : 'textSecondary'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.field },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  equalSegment: { flexBasis: 0 },
  label: { textAlign: 'center' },
});
